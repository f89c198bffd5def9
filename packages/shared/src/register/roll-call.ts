import { byName } from '../people/player-search';
import { playerName } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from '../schedule/event';
import { activeSquadOf, answerOf, presenceIn } from './attendance';

export interface RegisterLine {
  playerId: string;
  name: string;
  inSquad: boolean;
  here: boolean | undefined;
  available: boolean | undefined;
}

/** The squad as it is today, and anyone who has since left it but is on this register. */
export function registerLines(rows: RowReader, { id, teamId }: CalendarEvent): RegisterLine[] {
  const register = rows.get('registers', id);
  const presence = presenceIn(register);
  const squad = new Set(activeSquadOf(rows, teamId).map((player) => player.id));
  return [...new Set([...squad, ...presence.keys()])]
    .map((playerId) => ({
      playerId,
      name: playerName(rows, playerId) ?? 'Former player',
      inSquad: squad.has(playerId),
      here: presence.get(playerId),
      available: squad.has(playerId) ? answerOf(register, playerId) : undefined,
    }))
    .sort(byName);
}

function tally(values: (boolean | undefined)[], words: [string, string, string]): string {
  return [true, false, undefined]
    .map((value, index) => [values.filter((each) => each === value).length, words[index]])
    .flatMap(([count, word]) => (count ? `${count} ${word}` : []))
    .join(' · ');
}

export function presenceInWords(lines: readonly RegisterLine[]): string {
  const marks = lines.map(({ here }) => here);
  const isTaken = marks.some((here) => here !== undefined);
  return isTaken ? tally(marks, ['here', 'absent', 'not marked']) : 'Not taken yet';
}

export function answersInWords(lines: readonly RegisterLine[]): string {
  const answers = lines.filter(({ inSquad }) => inSquad).map(({ available }) => available);
  const anyAnswered = answers.some((available) => available !== undefined);
  return anyAnswered ? tally(answers, ['in', 'out', 'to answer']) : 'No answers yet';
}
