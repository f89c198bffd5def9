import { gamesOfDay, headInjuredIn } from '@gainline/shared/match/festival';
import { minutesNeeded } from '@gainline/shared/match/half-game';
import { playerLines } from '@gainline/shared/match/player-lines';
import { programDay } from '@gainline/shared/people/player';
import { statusOn } from '@gainline/shared/welfare/status';
import { welfareLabels } from '@gainline/shared/welfare/welfare-record';
import { welfareTones } from '@/components/welfare/status-badge';
import type { MatchDay } from '@/hooks/match/use-match-day';
import { needsText } from '../play-words';
import { absencesOf } from './absences';
import type { Shirt } from './shirt-grid';

/** Each player with their card, injury or minutes. Those who need minutes lead the bench. */
export function shirtsOf(day: MatchDay, now: number): { lineup: Shirt[]; bench: Shirt[] } {
  const { rows, match, state } = day;
  const games = gamesOfDay(rows, match.id);
  const needs = state.format.halfGameRule ? minutesNeeded(games, now) : undefined;
  const headInjured = headInjuredIn(games);
  const today = programDay(rows, now);
  const absences = absencesOf(day, now);

  const shirts = playerLines(state, now).map(({ playerId, shirt, inLineup, minutes, injury }) => {
    const needed = needs?.get(playerId) ?? 0;
    const absence = absences.find((each) => each.playerId === playerId);
    const kind = statusOn(rows, playerId, today)?.kind;
    const mark = (): Pick<Shirt, 'note' | 'tone'> => {
      if (headInjured.includes(playerId)) return { note: 'Head injury', tone: 'danger' };
      if (absence) return { note: absence.status, tone: absence.tone };
      if (kind) return { note: welfareLabels[kind], tone: welfareTones[kind] };
      if (injury)
        return { note: injury === 'blood' ? 'Blood time over' : 'Injured', tone: 'warning' };
      if (needed === 0) return { note: `${minutes} min` };
      return { note: needsText(needed), tone: inLineup ? 'neutral' : 'success' };
    };
    return { playerId, shirt, inLineup, needed, ...mark() };
  });
  return {
    lineup: shirts.filter(({ inLineup }) => inLineup),
    bench: shirts.filter(({ inLineup }) => !inLineup).sort((a, b) => b.needed - a.needed),
  };
}
