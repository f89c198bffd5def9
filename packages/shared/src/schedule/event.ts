import { format } from 'date-fns/format';
import { z } from 'zod';
import { id, instant, requiredText, text } from '../protocol/fields';
import { byField, whole } from '../protocol/merge';
import { apply, refuse, type Outcome } from '../protocol/outcome';
import { ancestry, MOST_PARTS } from '../protocol/revision';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { editedFields, lastEdit, withFirstRevision } from './last-edit';
import { hasRecord } from './team-events';

export const MOST_MEET_MINUTES = 12 * 60;

export const eventDetailsSchema = z.object({
  title: requiredText(80, 'Enter a title.'),
  start: instant,
  end: instant,
  location: text(120).trim().nullable(),
  venue: z.enum(['home', 'away']).nullable(),
  /** How long before the start the team meets, so that it moves with the event. */
  meetMinutes: z.int().min(0).max(MOST_MEET_MINUTES).nullable(),
  /** For the team's coaches alone. */
  notes: text(1000).trim(),
  cancelled: z.boolean(),
  /** Read it through `isDeleted`. */
  deleted: z.boolean(),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const eventTypeSchema = z.enum(['training', 'match', 'event']);

const { venue, meetMinutes, notes, deleted } = eventDetailsSchema.shape;

const newEventSchema = eventDetailsSchema.extend({
  id,
  teamId: id,
  type: eventTypeSchema,
  venue: venue.default(null),
  meetMinutes: meetMinutes.default(null),
  notes: notes.default(''),
  deleted: deleted.default(false),
  /** Shared by the events of one weekly repeat. */
  seriesId: id.nullable().default(null),
});

/** The ids of the edits to its plan and team sheet that whoever deleted the event had seen. */
const deletedPlanning = z.array(ancestry.element).max(MOST_PARTS).optional();

const eventSchema = newEventSchema.extend({ ...editedFields, deletedPlanning });
export type CalendarEvent = z.infer<typeof eventSchema>;

export const END_BEFORE_START = 'The end must be after the start.';

function save(row: CalendarEvent): Outcome {
  return row.end > row.start
    ? apply({ table: 'events', row })
    : refuse('invalid', END_BEFORE_START);
}

/** Cancelling and deleting are changes of their own, so a stale edit undoes neither. */
export const wholeEventFields = [
  'title',
  'start',
  'end',
  'location',
  'venue',
  'meetMinutes',
  'notes',
] as const;

const eventChangeSchema = eventDetailsSchema.partial().extend({ id, deletedPlanning });

/** Two coaches may delete one event, each in sight of other work. */
function withChange(
  event: CalendarEvent,
  change: z.infer<typeof eventChangeSchema>,
): CalendarEvent {
  const { deletedPlanning: seen, ...details } = change;
  if (!seen?.length) return { ...event, ...details };
  const ids = [...new Set([...seen, ...(event.deletedPlanning ?? [])])];
  return { ...event, ...details, deletedPlanning: ids.slice(0, MOST_PARTS) };
}

function nameOfChange({ start, cancelled, deleted }: z.input<typeof eventChangeSchema>): string {
  if (deleted !== undefined) return deleted ? 'Delete event' : 'Restore event';
  return cancelled ? 'Cancel event' : start ? 'Event' : 'Reinstate event';
}

export const events = {
  row: eventSchema,
  version: 2,
  // Only version 1 lacks `deleted`. A later event has no revision until it is edited.
  upgrade: (event: CalendarEvent) =>
    event.deleted === undefined ? withFirstRevision(event) : event,
  references: { teamId: { table: 'teams', onErase: 'cascade' } },
  scope: { through: ['teamId'] },
  merge: [whole(...wholeEventFields), byField('cancelled', 'deleted')],
  wording: {
    noun: 'Event',
    describe(event: z.input<typeof eventChangeSchema>, rows, op) {
      const { id, title = rows.get('events', id)?.title, start, location, notes } = event;
      return words(
        [op === 'insert' ? 'New event' : nameOfChange(event), title],
        [!!start && format(start, 'EEE d MMM yyyy, HH:mm'), location, notes],
      );
    },
  },
  history: { dateOf: (event) => event.end },
  insert: rule(newEventSchema, (event, context) => save({ ...event, ...lastEdit(context) })),
  update: rule(eventChangeSchema, (change, context, current: CalendarEvent) =>
    change.deleted && hasRecord(context.rows, current)
      ? refuse('invalid', 'Something has been recorded at this event. Cancel it instead.')
      : save({ ...withChange(current, change), ...lastEdit(context, current) }),
  ),
} satisfies Table<CalendarEvent>;

declare module '../protocol/rows' {
  interface RowTypes {
    events: CalendarEvent;
  }
}
