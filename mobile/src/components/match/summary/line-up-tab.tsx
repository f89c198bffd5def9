import { gamesOfDay } from '@gainline/shared/match/festival';
import { minutesNeeded } from '@gainline/shared/match/half-game';
import { playerLines, type PlayerLine } from '@gainline/shared/match/player-lines';
import { slotsOf } from '@gainline/shared/match/positions';
import { reasonNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import { Row } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Tile } from '@/components/ui/tile';
import { useServerNow } from '@/hooks/store/use-server-now';
import { openMatchPage } from '../match-links';
import type { MatchProps } from '../match-route';
import { needsText, playerName } from '../play-words';

export function LineUpTab({ day }: MatchProps): ReactElement {
  const { rows, match, state } = day;
  const now = useServerNow(5000);
  const lines = playerLines(state, now).sort((a, b) => Number(b.starts) - Number(a.starts));
  const needs = state.format.halfGameRule
    ? minutesNeeded(gamesOfDay(rows, match.id), now)
    : undefined;
  const slots = slotsOf(state.sheet, state.format.playersASide);
  const isTimed = state.periods.length > 0;

  const row = (line: PlayerLine) => {
    const { playerId, shirt, starts, appeared, minutes, points, yellowCards, sentOff, injury } =
      line;
    const needed = needs?.get(playerId);
    const notes = dotted(
      slots.find(({ place }) => place?.playerId === playerId)?.position,
      isTimed && !appeared && 'Not used',
      points > 0 && `${points} pts`,
      sentOff ? 'Sent off' : yellowCards > 0 && 'Yellow card',
      injury && reasonNames[injury],
      needed !== undefined && needsText(needed),
    );
    return (
      <Row
        testID="minutes-row"
        leading={<Tile size="sm" value={shirt ?? '–'} tone={starts ? 'dark' : 'quiet'} />}
        title={playerName(day, playerId)}
        caption={notes}
        captionColor={needed ? 'warning' : undefined}
        value={isTimed && appeared ? `${minutes} min` : undefined}
      />
    );
  };

  return (
    <CardList
      items={lines}
      keyOf={({ playerId }) => playerId}
      sectionOf={({ starts }) => (starts ? 'Starters' : 'Bench')}
      renderItem={row}
      empty={
        <EmptyState
          icon="shirt-outline"
          title="No minutes yet"
          message="Minutes played come from the team sheet, which you can fill in even after the match."
          action={{ label: 'Pick the team', onPress: () => openMatchPage(match.id, 'team-sheet') }}
        />
      }
    />
  );
}
