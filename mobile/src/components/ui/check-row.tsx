import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { opacity, radius, space } from '@/constants/metrics';
import { Icon } from './icon';
import { RowBody, rowStyles } from './row';
import { Touchable } from './primitives';

interface Props {
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  leading?: ReactNode;
}

const marks = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

/** A row that is ticked or not: one of many, or with `radio` the only one. */
export function CheckRow({ radio, ...row }: Props & { radio?: boolean }): ReactElement {
  const role = radio ? 'radio' : 'checkbox';
  return (
    <CheckableRow {...row} role={role}>
      <Icon
        name={marks[role][row.value ? 'on' : 'off']}
        size={26}
        color={row.value ? 'brand' : 'muted'}
      />
    </CheckableRow>
  );
}

/** A setting that takes effect at once. The whole row is the switch. */
export function ToggleRow(row: Props): ReactElement {
  return (
    <CheckableRow {...row} role="switch">
      <View style={[styles.track, row.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </CheckableRow>
  );
}

function CheckableRow({
  role,
  value,
  onChange,
  disabled,
  children,
  ...content
}: Props & { role: 'checkbox' | 'radio' | 'switch'; children: ReactNode }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowBody {...content} />
      <View style={disabled && styles.disabled}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled },
  track: {
    width: 52,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 28, height: 28, borderRadius: radius.round, backgroundColor: colors.surface },
});
