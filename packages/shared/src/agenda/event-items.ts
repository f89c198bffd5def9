import { millisecondsInHour } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { teamsCoachedBy } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import type { CalendarEvent } from '../schedule/event';
import { isOn } from '../schedule/team-events';
import { priorities, type AgendaItem } from './agenda-item';
import { isInPlay, statusOf } from './fixtures';
import { timeLeft } from './when';

const SOON_MS = 3 * millisecondsInHour;

const screens = { match: 'match', training: 'session', event: 'event' };

function timing({ type, start }: CalendarEvent, now: number): string {
  if (start <= now) return type === 'match' ? 'Due to kick off' : 'Under way';
  return `${type === 'match' ? 'Kicks off' : 'Starts'} in ${timeLeft(start, now)}`;
}

function reasonFor(rows: RowReader, event: CalendarEvent, userId: string, now: number): string {
  const { id, teamId, title, location } = event;
  const team = teamsCoachedBy(rows, userId).length > 1 && rows.get('teams', teamId)?.name;
  const theme = rows.get('sessions', id)?.title;
  return [
    timing(event, now),
    team && !title.includes(team) && team,
    theme !== title && theme,
    location,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Matches in play, whatever their dates, and what is still to come today or within three hours. */
export function eventItems(rows: RowReader, userId: string, now: number): AgendaItem[] {
  const midnight = endOfDay(now).getTime();
  const isSoon = ({ type, start }: CalendarEvent): boolean =>
    type !== 'event' && start <= now + SOON_MS;
  const isDue = (event: CalendarEvent): boolean =>
    event.end > now &&
    (event.start <= midnight || isSoon(event)) &&
    isOn(rows, event) &&
    statusOf(rows, event) !== 'finished';

  return rows
    .all('events')
    .filter((event) => isDue(event) || isInPlay(rows, event))
    .map((event): AgendaItem => {
      const { id, type, title, start } = event;
      const row = { refId: id, title, dueAt: start, path: `/${screens[type]}/${id}` };
      if (isInPlay(rows, event)) {
        return { ...row, type: 'liveMatch', priority: priorities.liveMatch, reason: 'Live now' };
      }
      const priority = isSoon(event) ? priorities.startingSoon : priorities.today;
      return { ...row, type, priority, reason: reasonFor(rows, event, userId, now) };
    });
}
