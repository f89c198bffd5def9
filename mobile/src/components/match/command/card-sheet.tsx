import { recordCard } from '@gainline/shared/match/live-commands';
import { minutesPlayed } from '@gainline/shared/match/minutes';
import type { CardType, Side } from '@gainline/shared/match/scoring';
import { actionNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import type { PanelProps } from './panel';
import { ShirtGrid } from './shirt-grid';

export function CardSheet({ day, type, onClose }: PanelProps & { type: CardType }): ReactElement {
  const tap = useTap();
  const now = useMatchNow(day.state.clock);
  const players = minutesPlayed(day.state, now);
  const show = (side: Side, playerId?: string) =>
    tap(recordCard(day.match.id, type, side, playerId), onClose);

  const grid = (title: string, inLineup: boolean) => {
    const listed = players.filter((player) => player.inLineup === inLineup);
    if (listed.length === 0) return null;
    return (
      <ShirtGrid
        day={day}
        now={now}
        title={title}
        players={listed}
        onPick={(id) => show('us', id)}
      />
    );
  };

  return (
    <Sheet large title={`${actionNames[type]} for whom?`} onClose={onClose}>
      <HStack align="stretch">
        <Button
          grow
          size="large"
          variant="outline"
          label="One of ours"
          onPress={() => show('us')}
        />
        <Button
          grow
          size="large"
          variant="outline"
          label="One of theirs"
          onPress={() => show('them')}
        />
      </HStack>
      {grid('In the lineup', true)}
      {grid('On the bench', false)}
    </Sheet>
  );
}
