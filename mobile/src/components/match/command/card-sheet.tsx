import { recordCard } from '@gainline/shared/match/live-commands';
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
import { shirtsOf } from './shirts';

export function CardSheet({ day, type, onClose }: PanelProps & { type: CardType }): ReactElement {
  const tap = useTap();
  const now = useMatchNow(day.state.clock);
  const { lineup, bench } = shirtsOf(day, now);
  const show = (side: Side, playerId?: string) =>
    tap(recordCard(day.match.id, type, side, playerId), onClose);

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
      <ShirtGrid day={day} title="In the lineup" shirts={lineup} onPick={(id) => show('us', id)} />
      <ShirtGrid day={day} title="On the bench" shirts={bench} onPick={(id) => show('us', id)} />
    </Sheet>
  );
}
