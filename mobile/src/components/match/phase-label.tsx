import type { Clock } from '@gainline/shared/match/clock';
import { phaseName } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** Where the match stands, in red with a dot while it is under way. */
export function PhaseLabel({ clock, prefix }: { clock: Clock; prefix?: string }): ReactElement {
  const underWay = clock.phase !== 'scheduled' && clock.phase !== 'finished';
  return (
    <HStack gap="xs" justify="center">
      {underWay && <Icon name="ellipse" size={9} color="danger" />}
      <Text variant="overline" color={underWay ? 'danger' : 'secondary'} testID="match-phase">
        {underWay && prefix ? `${prefix} · ${phaseName(clock)}` : phaseName(clock)}
      </Text>
    </HStack>
  );
}
