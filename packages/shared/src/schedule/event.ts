import { z } from 'zod';
import { id, instant, requiredText, text } from '../protocol/fields';
import { apply, refuse, supersede, type Outcome } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { basedOnField, editedBy, editedFields, isLater } from './latest-wins';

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

export const events = {
  row: eventSchema,
  history: { dateOf: (event) => event.end },
  parent: { table: 'teams', key: 'teamId' },
  insert: rule(newEventSchema, (event, context) => save({ ...event, ...editedBy(context) })),
  update: rule(
    eventDetailsSchema.extend({ id, ...basedOnField }),
    ({ basedOn, ...details }, context, current: CalendarEvent) =>
      isLater(editedBy(context), current)
        ? save({ ...current, ...details, ...editedBy(context) })
        : supersede('A later change to this event replaced yours.'),
  ),
  restore: rule(eventSchema, (event, { now }, current: CalendarEvent | undefined) => {
    if (!current) return save(event);
    const isNewer = event.updatedAt > current.updatedAt && event.updatedAt <= now;
    return isNewer ? save({ ...event, teamId: current.teamId, type: current.type }) : apply();
  }),
} satisfies Table<CalendarEvent>;
