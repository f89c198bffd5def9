import { newMatchWrite } from '../match/setup-commands';
import { changedFields } from '../protocol/changed-fields';
import { Refusal, type Command, type Write } from '../protocol/command';
import { pick } from '../protocol/merge';
import type { RowReader } from '../protocol/rows';
import { wholeEventFields, type CalendarEvent, type EventDetails } from './event';
import { dayOf, daysBetween, slotAfter } from './local-time';
import { isDeleted, planningEdits } from './team-events';

export interface NewEvent
  extends
    Pick<CalendarEvent, 'id' | 'teamId' | 'type' | 'title' | 'start' | 'end' | 'location'>,
    Partial<Pick<CalendarEvent, 'venue' | 'meetMinutes' | 'notes' | 'seriesId'>> {
  /** A match needs one. */
  opponent?: string;
  /** Makes a series, with an event each week up to and including this day. The first has `id`. */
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
      const seriesId = repeatUntil ? first.id : first.seriesId;
      const payload = { ...first, ...repeat, seriesId, cancelled: false };
      const match = first.type === 'match' ? [newMatchWrite(context, payload.id, opponent)] : [];
      return [{ table: 'events', op: 'insert', payload }, ...match];
    });
  };
}

export type EventFlag = 'cancelled' | 'deleted';
export type EventChanges = Partial<Omit<EventDetails, EventFlag>> & { opponent?: string };

/**
 * `seen` is the event as the coach had it in view. What they changed is laid over the event as it
 * stands on this device, and the result travels whole, with the opponent.
 */
export function editEvent(
  seen: CalendarEvent & { opponent?: string },
  edited: EventChanges,
): Command {
  return ({ rows }) => {
    const { id } = seen;
    const [current = seen, match] = [rows.get('events', id), rows.get('matches', id)];
    const changes = changedFields({ opponent: match?.opponent, ...seen } as EventChanges, edited);
    if (!changes) return [];
    // A start of one coach's with an end of another's would be a slot that nobody chose.
    const slot = (changes.start ?? changes.end) && pick({ ...seen, ...changes }, ['start', 'end']);
    const details = { ...pick({ ...current, ...changes }, wholeEventFields), ...(slot || {}) };
    const replacesUnseen = wholeEventFields.some(
      (field) => current[field] !== seen[field] && current[field] !== details[field],
    );
    const opened = replacesUnseen ? seen : current;
    const writes: Write[] = [
      { table: 'events', op: 'update', payload: { ...details, id }, opened },
    ];
    if (match) {
      const opponent = changes.opponent ?? match.opponent;
      const hadSeenIt = !changes.opponent || (seen.opponent ?? match.opponent) === match.opponent;
      const payload = { id, opponent };
      writes.push({ table: 'matches', op: 'update', payload, opened: hadSeenIt ? match : null });
    }
    return [writes];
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

/** Undoes a move. Only the times go back, so that whatever else has changed since stays. */
export function moveBack(before: readonly CalendarEvent[]): Command {
  return (context) =>
    before.flatMap((event) => {
      const current = context.rows.get('events', event.id) ?? event;
      return editEvent(current, pick(event, ['start', 'end']))(context);
    });
}

type Named = Pick<CalendarEvent, 'id'>;

/** It names the planning that goes with the event, so that any other brings the event back. */
function deletion(rows: RowReader, { id }: Named): Write[][] {
  const event = rows.get('events', id);
  if (event && isDeleted(rows, event)) return [];
  const deletedPlanning = [...new Set(planningEdits(rows, id).flatMap(({ ids }) => ids))];
  return [[{ table: 'events', op: 'update', payload: { id, deleted: true, deletedPlanning } }]];
}

/** Cancels or deletes the events, or takes that back. Each stands or falls alone. */
export function setFlag(events: readonly Named[], flag: EventFlag, value: boolean): Command {
  if (flag === 'deleted' && value) return ({ rows }) => events.flatMap((it) => deletion(rows, it));
  return ({ rows }) =>
    events
      .filter(({ id }) => rows.get('events', id)?.[flag] !== value)
      .map(({ id }) => [{ table: 'events', op: 'update', payload: { id, [flag]: value } }]);
}

export function cancelEvent(event: Named): Command {
  return setFlag([event], 'cancelled', true);
}

export function reinstateEvent(event: Named): Command {
  return setFlag([event], 'cancelled', false);
}
