import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, target } from '@/constants/metrics';
import { typography } from '@/constants/typography';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './primitives';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of a row equally with its neighbours. */
  grow?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  grow,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <View style={[styles.field, grow && styles.grow]}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {note || counter ? (
        <View style={styles.notes}>
          <Text
            role={error ? 'alert' : undefined}
            variant={error ? 'label' : 'caption'}
            color={error ? 'danger' : 'secondary'}
            style={styles.grow}
          >
            {note}
          </Text>
          {counter ? <Text variant="caption">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  shown: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is picked somewhere else, which a tap opens. */
export function PickerField({
  shown,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        onPress={onPress}
        style={[inputStyles.box, styles.picker, Boolean(field.error) && inputStyles.invalid]}
      >
        <Text color={shown ? 'text' : 'muted'} style={styles.grow}>
          {shown ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: target.regular,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  disabled: { borderColor: colors.hairline, backgroundColor: colors.quiet },
});

const styles = StyleSheet.create({
  field: { gap: space.xs },
  grow: { flex: 1 },
  notes: { flexDirection: 'row', gap: space.sm },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
