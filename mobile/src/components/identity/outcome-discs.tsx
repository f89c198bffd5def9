import type { Outcome } from '@gainline/shared/season/team-season';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from '@/components/ui/layout';
import { Box } from '@/components/ui/primitives';
import { filled } from '@/components/ui/style-for';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/metrics';

const fills = { won: 'brand', drawn: 'muted', lost: 'danger' } as const;

/** A lettered circle for each result, oldest first. */
export function OutcomeDiscs({ outcomes }: { outcomes: readonly Outcome[] }): ReactElement {
  return (
    <HStack gap="xs" accessible role="img" aria-label={outcomes.join(', ')}>
      {outcomes.map((outcome, index) => (
        <Box key={index} style={[styles.circle, filled(fills[outcome])]}>
          <Text variant="value" color="inverse" allowFontScaling={false}>
            {outcome[0]}
          </Text>
        </Box>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
