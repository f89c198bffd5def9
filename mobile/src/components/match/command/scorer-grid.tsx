import { playerLines } from '@gainline/shared/match/player-lines';
import { isKick } from '@gainline/shared/match/scoring';
import type { TimelineEntry } from '@gainline/shared/match/timeline';
import { namePlayer } from '@gainline/shared/match/timeline-commands';
import type { ReactElement } from 'react';
import { useTap } from '@/hooks/match/use-tap';
import type { MatchProps } from '../match-route';
import { ShirtGrid, type Shirt } from './shirt-grid';

const isAtGoal = ({ action }: TimelineEntry): boolean => isKick(action.kick ?? action.type);

export function namingQuestion(entry: TimelineEntry): string {
  return isAtGoal(entry) ? 'Who kicked?' : 'Who scored?';
}

/** The players on the pitch, to name the one who has just scored. For a kick, the last kicker leads. */
export function ScorerGrid({ day, entry }: MatchProps & { entry: TimelineEntry }): ReactElement {
  const { state, match } = day;
  const tap = useTap('select');
  const kicks = isAtGoal(entry)
    ? state.timeline.filter((e) => isAtGoal(e) && e.playerId && !e.fault)
    : [];
  const kickerId = kicks.pop()?.playerId;
  const shirts = playerLines(state, 0)
    .filter(({ inLineup }) => inLineup)
    .sort((a, b) => Number(b.playerId === kickerId) - Number(a.playerId === kickerId))
    .map(({ playerId, shirt }): Shirt => ({
      playerId,
      shirt,
      tone: playerId === kickerId ? 'success' : 'neutral',
    }));
  return (
    <ShirtGrid
      dense
      day={day}
      title={namingQuestion(entry)}
      shirts={shirts}
      onPick={(playerId) => tap(namePlayer(match.id, entry.action.id, playerId))}
    />
  );
}
