import { newMatchWrite } from '../match/setup-commands';
import { Refusal, type Command, type Write } from '../protocol/command';
import type { CalendarEvent, EventDetails } from './event';
import { dayOf, daysBetween, slotAfter } from './local-time';

export interface NewEvent extends Pick<
  CalendarEvent,
  'id' | 'teamId' | 'type' | 'title' | 'start' | 'end' | 'location'
> {
  /** A match needs one. */
  opponent?: string;
  /** Adds a separate event each week up to and including this day. The first has `id`. */
  repeatUntil?: string;
}

export const MOST_REPEATS = 52;

/** How many events fall a week apart from one day to another, the first included. */
export function weeklyCount(firstDay: string, until: string): number {
  return Math.floor(daysBetween(firstDay, until) / 7) + 1;
}

export function repeatProblem(firstDay: string, until: string): string | undefined {
  const count = weeklyCount(firstDay, until);
  if (count > MOST_REPEATS) return `Repeat for at most ${MOST_REPEATS} weeks.`;
  return count >= 2 ? undefined : 'Choose a date at least a week after the first.';
}

export function createEvent({ opponent = '', repeatUntil, ...first }: NewEvent): Command {
  return (context) => {
    const firstDay = dayOf(first.start);
    const problem = repeatUntil && repeatProblem(firstDay, repeatUntil);
    if (problem) throw new Refusal(problem);

    const length = repeatUntil ? weeklyCount(firstDay, repeatUntil) : 1;
    return Array.from({ length }, (_, week): Write[] => {
      const repeat = week > 0 && { id: context.newId(), ...slotAfter(first, 7 * week) };
      const payload = { ...first, ...repeat, cancelled: false };
      const match = first.type === 'match' ? [newMatchWrite(context, payload.id, opponent)] : [];
      return [{ table: 'events', op: 'insert', payload }, ...match];
    });
  };
}

/** `seen` is the event as the coach had it in view. An edit that changes nothing writes nothing. */
export function editEvent(
  seen: CalendarEvent,
  { opponent, ...changes }: Partial<EventDetails> & { opponent?: string },
): Command {
  return ({ rows }) => {
    const { id, title, start, end, location, cancelled, updatedAt: basedOn } = seen;
    const writes: Write[] = [];
    if (Object.entries(changes).some(([key, value]) => seen[key as keyof EventDetails] !== value)) {
      const payload = { id, title, start, end, location, cancelled, ...changes, basedOn };
      writes.push({ table: 'events', op: 'update', payload });
    }
    if (opponent !== undefined && opponent !== rows.get('matches', id)?.opponent) {
      writes.push({ table: 'matches', op: 'update', payload: { id, opponent } });
    }
    // Separate groups, so that the opponent stands even where a colleague's later move wins.
    return writes.map((write) => [write]);
  };
}

export function moveEventBy(seen: CalendarEvent, days: number): Command {
  return editEvent(seen, slotAfter(seen, days));
}

export function moveEventToDay(seen: CalendarEvent, day: string): Command {
  return moveEventBy(seen, daysBetween(dayOf(seen.start), day));
}

export function moveEventToStart(seen: CalendarEvent, start: number): Command {
  return editEvent(seen, { start, end: start + seen.end - seen.start });
}

export function cancelEvent(seen: CalendarEvent): Command {
  return editEvent(seen, { cancelled: true });
}

export function reinstateEvent(seen: CalendarEvent): Command {
  return editEvent(seen, { cancelled: false });
}
