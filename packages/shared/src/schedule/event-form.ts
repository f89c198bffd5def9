import { z } from 'zod';
import { opponentSchema } from '../match/match';
import { day } from '../protocol/fields';
import { END_BEFORE_START, eventDetailsSchema, eventTypeSchema, type CalendarEvent } from './event';
import { repeatProblem, type NewEvent } from './event-commands';
import { dayAfter, dayOf, instantAt, MINUTE_MS, timeOf, type Slot } from './local-time';

export const eventDaySchema = day.refine(
  (value) => value >= '2000' && value < '2100',
  'Choose a date from 2000 to 2099.',
);

const time = z.iso.time({ precision: -1, error: 'Choose a time.' });

const fieldsSchema = z.object({
  type: eventTypeSchema,
  teamId: z.uuid('Choose a team.'),
  title: eventDetailsSchema.shape.title,
  opponent: z.string(),
  day: eventDaySchema,
  startTime: time,
  endTime: time,
  endsNextDay: z.boolean(),
  location: eventDetailsSchema.shape.location.unwrap(),
  repeats: z.boolean(),
  repeatUntil: z.string(),
});
export type EventFields = z.input<typeof fieldsSchema>;

function slotOf({ day, startTime, endTime, endsNextDay }: EventFields): Slot {
  const endDay = endsNextDay ? dayAfter(day, 1) : day;
  return { start: instantAt(day, startTime), end: instantAt(endDay, endTime) };
}

function problemsOf(fields: EventFields): Partial<Record<keyof EventFields, string>> {
  const opponent = opponentSchema.safeParse(fields.opponent).error?.issues[0]?.message;
  const problems = { opponent: fields.type === 'match' ? opponent : undefined };
  if (!eventDaySchema.safeParse(fields.day).success) return problems;
  const { start, end } = slotOf(fields);
  return {
    ...problems,
    endTime: end <= start ? END_BEFORE_START : undefined,
    repeatUntil: fields.repeats ? repeatProblem(fields.day, fields.repeatUntil) : undefined,
  };
}

export const eventFormSchema = fieldsSchema
  .superRefine((fields, context) => {
    for (const [name, message] of Object.entries(problemsOf(fields))) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  })
  .transform((fields): Omit<NewEvent, 'id'> => {
    const { type, teamId, title, location, opponent, repeats, repeatUntil } = fields;
    return {
      type,
      teamId,
      title,
      ...slotOf(fields),
      location: location || null,
      ...(type === 'match' && { opponent: opponent.trim() }),
      ...(repeats && { repeatUntil }),
    };
  });

export function fieldsOf(
  event: Pick<CalendarEvent, 'type' | 'teamId' | 'title' | 'start' | 'end' | 'location'>,
  opponent = '',
): EventFields {
  const { type, teamId, title, start, end, location } = event;
  return {
    type,
    teamId,
    title,
    opponent,
    day: dayOf(start),
    startTime: timeOf(start),
    endTime: timeOf(end),
    endsNextDay: dayOf(end) > dayOf(start),
    location: location ?? '',
    repeats: false,
    repeatUntil: '',
  };
}

const HOUR_MS = 60 * MINUTE_MS;

/** An hour's training: from the next full hour today, and at 18:00 on any other day. */
export function blankFields(teamId: string, now: number, day = dayOf(now)): EventFields {
  const isToday = day === dayOf(now);
  const start = isToday ? new Date(now).setMinutes(60, 0, 0) : instantAt(day, '18:00');
  const end = start + HOUR_MS;
  return fieldsOf({ type: 'training', teamId, title: '', start, end, location: null });
}
