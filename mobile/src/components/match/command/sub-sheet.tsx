import { recordSub } from '@gainline/shared/match/live-commands';
import { minutesPlayed } from '@gainline/shared/match/minutes';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { openMatchPage } from '../match-links';
import { shirtLabel } from '../play-words';
import type { PanelProps } from './panel';
import { ShirtGrid } from './shirt-grid';

/** Both lists stay in place, so a double tap on the player coming off cannot bring anyone on. */
export function SubSheet({ day, onClose }: PanelProps): ReactElement {
  const { match, state } = day;
  const tap = useTap();
  const now = useMatchNow(state.clock);
  const [offId, setOffId] = useState<string>();
  const players = minutesPlayed(state, now);
  const onPitch = players.filter((player) => player.inLineup);
  const bench = players.filter((player) => !player.inLineup);

  if (onPitch.length === 0 || bench.length === 0) {
    const pickTeam = () => {
      onClose();
      openMatchPage(match.id, 'team-sheet');
    };
    return (
      <Sheet large title="Sub" onClose={onClose}>
        <Text color="secondary">A sub needs starters and a bench on the team sheet.</Text>
        <Button size="large" icon="shirt-outline" label="Open the team sheet" onPress={pickTeam} />
      </Sheet>
    );
  }

  const bringOn = (onId: string) => {
    if (offId) return tap(recordSub(match.id, offId, onId), onClose);
    const notOn = `${shirtLabel(day, onId)} is not in the lineup.`;
    showToast(`${notOn} Tap the player coming off first.`, 'warning');
  };

  const title = offId ? `Who replaces ${shirtLabel(day, offId)}?` : 'Who comes off?';
  return (
    <Sheet large title={title} onClose={onClose}>
      <ShirtGrid
        day={day}
        now={now}
        title="In the lineup"
        players={onPitch}
        chosenId={offId}
        onPick={setOffId}
      />
      <ShirtGrid day={day} now={now} title="On the bench" players={bench} onPick={bringOn} />
      <HStack gap="xs">
        <Icon name="contrast" size={14} />
        <Text variant="caption">Under half the match ({state.format.halfMinutes} min)</Text>
      </HStack>
    </Sheet>
  );
}
