import type { CSSProperties, ReactElement } from 'react';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import type { MomentFieldProps } from './date-field';
import { Field } from './field';

/** Without a limit, browsers let a year run to six digits. */
const LAST_DAY = '9999-12-31';

export function MomentInput({
  mode,
  value,
  onChange,
  optional,
  yearFirst,
  max,
  ...field
}: MomentFieldProps & { mode: 'date' | 'time' }): ReactElement {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        max={mode === 'date' ? (max ?? LAST_DAY) : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          border: field.error ? `2px solid ${colors.danger}` : `1px solid ${colors.fieldBorder}`,
        }}
      />
    </Field>
  );
}

const box: CSSProperties = {
  appearance: 'none',
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: target.regular,
  padding: `0 ${space.ms}px`,
  borderRadius: radius.md,
  background: colors.surface,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
