import { NOT_OBSERVED } from '@gainline/shared/evaluation/score-sheet';
import type { Mark } from '@gainline/shared/evaluation/sheet-edits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/primitives';
import { space, target } from '@/constants/metrics';

interface LinkProps {
  label: string;
  /** What it acts on, for screen readers. */
  subject: string;
  onPress: () => void;
}

export function SmallLink({ label, subject, onPress }: LinkProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${subject}`} onPress={onPress} style={styles.action}>
      <Text variant="label" color="brand">
        {label}
      </Text>
    </Touchable>
  );
}

interface ToggleProps {
  subject: string;
  mark: Mark | undefined;
  onChange: (mark: Mark | undefined) => void;
}

export function NotObservedToggle({ subject, mark, onChange }: ToggleProps): ReactElement {
  const on = mark === NOT_OBSERVED;
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      aria-label={`Not observed: ${subject}`}
      onPress={() => onChange(on ? undefined : NOT_OBSERVED)}
      style={styles.action}
    >
      <Icon name={on ? 'checkbox' : 'square-outline'} size={18} color={on ? 'brand' : 'muted'} />
      <Text variant={on ? 'label' : 'caption'}>Not observed</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.min,
    minWidth: target.min,
  },
});
