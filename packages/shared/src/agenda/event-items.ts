import { millisecondsInHour } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { matchStateOf } from '../match/match-state';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from '../schedule/event';
import { priorities, type AgendaItem } from './agenda-item';
import { timeLeft } from './when';

const SOON_MS = 3 * millisecondsInHour;

const screens = { match: 'match', training: 'session', event: 'event' };

function timing({ type, start }: CalendarEvent, now: number): string {
  if (start <= now) return type === 'match' ? 'Due to kick off' : 'Under way';
  return `${type === 'match' ? 'Kicks off' : 'Starts'} in ${timeLeft(start, now)}`;
}

function itemOf(
  rows: RowReader,
  event: CalendarEvent,
  now: number,
  midnight: number,
): AgendaItem[] {
  const { id: refId, type, title, start: dueAt } = event;
  const item = { refId, title, dueAt, path: `/${screens[type]}/${refId}` };

  const status = type === 'match' ? matchStateOf(rows, refId)?.status : undefined;
  if (status === 'live' || status === 'halftime') {
    return [{ ...item, type: 'liveMatch', priority: priorities.liveMatch, reason: 'Live now' }];
  }

  const isSoon = type !== 'event' && dueAt <= now + SOON_MS;
  if (status === 'finished' || event.end <= now || (!isSoon && dueAt > midnight)) return [];
  const team = rows.all('teams').length > 1 && rows.get('teams', event.teamId)?.name;
  const reason = [timing(event, now), team && !title.includes(team) && team, event.location]
    .filter(Boolean)
    .join(' · ');
  return [{ ...item, type, priority: isSoon ? priorities.startingSoon : priorities.today, reason }];
}

/** Only today's events, and those within three hours either side of now, are looked into. */
export function eventItems(rows: RowReader, now: number): AgendaItem[] {
  const midnight = endOfDay(now).getTime();
  const from = Math.min(startOfDay(now).getTime(), now - SOON_MS);
  const until = Math.max(midnight, now + SOON_MS);
  return rows
    .all('events')
    .filter(({ cancelled, start, end }) => !cancelled && start <= until && end > from)
    .flatMap((event) => itemOf(rows, event, now, midnight));
}
