import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/primitives';
import { filled } from '@/components/ui/style-for';
import { Text } from '@/components/ui/text';
import { radius, target } from '@/constants/metrics';

const choices = [
  { label: 'In', available: true, fill: 'brand' },
  { label: 'Out', available: false, fill: 'danger' },
] as const;

interface Props {
  /** The player or event that it is about, for screen readers. */
  label: string;
  value: boolean | null | undefined;
  /** A tap on the answer that stands takes it back, and gives null. */
  onChange: (available: boolean | null) => void;
}

export function InOrOut({ label, value, onChange }: Props): ReactElement {
  return (
    <HStack gap="xs" role="radiogroup" aria-label={label}>
      {choices.map(({ label: word, available, fill }) => {
        const chosen = value === available;
        return (
          <Touchable
            key={word}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : available)}
            style={[styles.choice, filled(chosen ? fill : 'quiet')]}
          >
            <Text variant="strong" color={chosen ? 'inverse' : 'secondary'}>
              {word}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  choice: {
    minWidth: target.regular,
    minHeight: target.min,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
