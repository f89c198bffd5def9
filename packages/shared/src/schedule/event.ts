import { format } from 'date-fns/format';
import { z } from 'zod';
import { id, instant, requiredText, text } from '../protocol/fields';
import { byField, whole } from '../protocol/merge';
import { apply, refuse, type Outcome } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { editedFields, lastEdit, withFirstRevision } from './last-edit';

export const eventDetailsSchema = z.object({
  title: requiredText(80, 'Enter a title.'),
  start: instant,
  end: instant,
  location: text(120).trim().nullable(),
  cancelled: z.boolean(),
});
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const eventTypeSchema = z.enum(['training', 'match', 'event']);

const newEventSchema = eventDetailsSchema.extend({
  id,
  teamId: id,
  type: eventTypeSchema,
});

const eventSchema = newEventSchema.extend(editedFields);
export type CalendarEvent = z.infer<typeof eventSchema>;

export const END_BEFORE_START = 'The end must be after the start.';

function save(row: CalendarEvent): Outcome {
  return row.end > row.start
    ? apply({ table: 'events', row })
    : refuse('invalid', END_BEFORE_START);
}

/** Cancelling and reinstating are changes of their own, so a stale edit undoes neither. */
export const wholeEventFields = ['title', 'start', 'end', 'location'] as const;

const eventChangeSchema = eventDetailsSchema.partial().extend({ id });

export const events = {
  row: eventSchema,
  version: 2,
  upgrade: withFirstRevision,
  references: { teamId: { table: 'teams', onErase: 'cascade' } },
  scope: { through: ['teamId'] },
  merge: [whole(...wholeEventFields), byField('cancelled')],
  wording: {
    noun: 'Event',
    describe(event: z.input<typeof eventChangeSchema>, rows, op) {
      const { id, title = rows.get('events', id)?.title, start, location, cancelled } = event;
      const change = cancelled ? 'Cancel event' : start ? 'Event' : 'Reinstate event';
      return words(
        [op === 'insert' ? 'New event' : change, title],
        [!!start && format(start, 'EEE d MMM yyyy, HH:mm'), location],
      );
    },
  },
  history: { dateOf: (event) => event.end },
  insert: rule(newEventSchema, (event, context) => save({ ...event, ...lastEdit(context) })),
  update: rule(eventChangeSchema, (change, context, current: CalendarEvent) =>
    save({ ...current, ...change, ...lastEdit(context, current) }),
  ),
} satisfies Table<CalendarEvent>;

declare module '../protocol/rows' {
  interface RowTypes {
    events: CalendarEvent;
  }
}
