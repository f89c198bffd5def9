import type { MatchAction } from '../match/action';
import { matchStateOf, type MatchStatus } from '../match/match-state';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from '../schedule/event';
import { isOn } from '../schedule/team-events';

export function statusOf(rows: RowReader, { id, type }: CalendarEvent): MatchStatus | undefined {
  return type === 'match' ? matchStateOf(rows, id)?.status : undefined;
}

type Log = readonly MatchAction[];

const plainlyOver = new WeakMap<Log, boolean>();

/** Spares working out every match of past seasons: most logs have nothing after full time. */
function isPlainlyOver(log: Log): boolean {
  let isOver = plainlyOver.get(log);
  if (isOver === undefined) {
    const end = log.find(({ clockKind }) => clockKind === 'end');
    const mayReopen = ({ type, createdAt }: Log[number]): boolean =>
      (type === 'clock' || type === 'undo') && createdAt >= (end?.createdAt ?? 0);
    isOver = end !== undefined && !log.some((action) => action !== end && mayReopen(action));
    plainlyOver.set(log, isOver);
  }
  return isOver;
}

/** Whether it is a match that has started and not ended. */
export function isInPlay(rows: RowReader, event: CalendarEvent): boolean {
  if (event.type !== 'match') return false;
  const log = rows.where('matchActions', 'matchId', event.id);
  if (log.length === 0 || isPlainlyOver(log)) return false;
  const status = statusOf(rows, event);
  return status !== 'scheduled' && status !== 'finished';
}

function fixturesIn(rows: RowReader): CalendarEvent[] {
  return rows.all('events').filter((event) => event.type === 'match' && isOn(rows, event));
}

/** The earliest match still to be played, other than those in `shownIds`. */
export function nextFixture(
  rows: RowReader,
  now: number,
  shownIds: readonly string[],
): CalendarEvent | undefined {
  return fixturesIn(rows)
    .filter(({ id, end }) => end > now && !shownIds.includes(id))
    .sort((a, b) => a.start - b.start)
    .find((event) => statusOf(rows, event) === 'scheduled');
}

export function lastResult(rows: RowReader): CalendarEvent | undefined {
  return fixturesIn(rows)
    .sort((a, b) => b.start - a.start)
    .find((event) => statusOf(rows, event) === 'finished');
}
