import { z } from 'zod';
import { opponentSchema } from '../match/match';
import { day } from '../protocol/fields';
import { END_BEFORE_START, eventDetailsSchema, eventTypeSchema, MOST_MEET_MINUTES } from './event';
import { repeatProblem, type NewEvent } from './event-commands';
import { dayAfter, dayOf, daysBetween, instantAt, MINUTE_MS, timeOf } from './local-time';
import type { Slot } from './local-time';

export const eventDaySchema = day.refine(
  (value) => value >= '2000' && value < '2100',
  'Choose a date from 2000 to 2099.',
);

const time = z.iso.time({ precision: -1, error: 'Choose a time.' });
const { title, location, venue, notes } = eventDetailsSchema.shape;

const fieldsSchema = z.object({
  type: eventTypeSchema,
  teamId: z.uuid('Choose a team.'),
  /** Left empty, a training or a match takes its usual title. */
  title: z.string().trim(),
  opponent: z.string(),
  venue,
  day: eventDaySchema,
  startTime: time,
  endTime: time,
  /** How many days after `day` it ends. */
  extraDays: z.int(),
  meetTime: z.string(),
  location: location.unwrap(),
  notes,
  repeats: z.boolean(),
  repeatUntil: z.string(),
});
export type EventFields = z.input<typeof fieldsSchema>;

const DAY_MINUTES = 24 * 60;

const isTime = (value: string): boolean => time.safeParse(value).success;
const minutesOf = (value: string): number =>
  60 * Number(value.slice(0, 2)) + Number(value.slice(3));
const withinDay = (minutes: number): number => (minutes + DAY_MINUTES) % DAY_MINUTES;
const timeAt = (minutes: number): string =>
  new Date(withinDay(minutes) * MINUTE_MS).toISOString().slice(11, 16);

function slotOf({ day, startTime, endTime, extraDays }: EventFields): Slot {
  return { start: instantAt(day, startTime), end: instantAt(dayAfter(day, extraDays), endTime) };
}

function meetMinutesOf({ startTime, meetTime }: EventFields): number | null {
  return isTime(meetTime) ? withinDay(minutesOf(startTime) - minutesOf(meetTime)) : null;
}

/** Ends the title of a fixture that was imported without a kick-off. */
export const UNTIMED = ' (time TBC)';

/** The end and the meet time keep their distance from a new start, which settles an open one. */
export function withStart(fields: EventFields, startTime: string): Partial<EventFields> {
  const { endTime, extraDays, meetTime } = fields;
  if (![startTime, fields.startTime].every(isTime)) return { startTime };
  const shift = minutesOf(startTime) - minutesOf(fields.startTime);
  const end = minutesOf(endTime) + extraDays * DAY_MINUTES + shift;
  return {
    startTime,
    ...(fields.title.endsWith(UNTIMED) && { title: fields.title.slice(0, -UNTIMED.length) }),
    ...(isTime(endTime) &&
      end > minutesOf(startTime) && {
        endTime: timeAt(end),
        extraDays: Math.floor(end / DAY_MINUTES),
      }),
    ...(isTime(meetTime) && { meetTime: timeAt(minutesOf(meetTime) + shift) }),
  };
}

/** An overnight event whose end is put after its start again ends the same day. */
export function withEnd(
  { startTime, extraDays }: EventFields,
  endTime: string,
): Partial<EventFields> {
  return { endTime, extraDays: extraDays === 1 && endTime > startTime ? 0 : extraDays };
}

/** The title that a training or a match has unless the coach types another. */
export function usualTitle(
  { type, opponent = '' }: Pick<NewEvent, 'type' | 'opponent'>,
  teamName: string,
): string {
  const titles = {
    training: `${teamName} training`,
    match: `${teamName} v ${opponent}`,
    event: '',
  };
  return titles[type].slice(0, title.maxLength ?? undefined).trim();
}

function problemsOf(fields: EventFields): Partial<Record<keyof EventFields, string>> {
  const problemIn = (schema: z.ZodType, value: string) =>
    schema.safeParse(value).error?.issues[0]?.message;
  const problems = {
    title: fields.title || fields.type === 'event' ? problemIn(title, fields.title) : undefined,
    opponent: fields.type === 'match' ? problemIn(opponentSchema, fields.opponent) : undefined,
    meetTime:
      (meetMinutesOf(fields) ?? 0) > MOST_MEET_MINUTES ? 'Meet before the start.' : undefined,
  };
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
    const { type, teamId, title, location, notes, opponent, repeats, repeatUntil } = fields;
    return {
      type,
      teamId,
      title,
      ...slotOf(fields),
      location: location || null,
      meetMinutes: meetMinutesOf(fields),
      notes,
      ...(type === 'match' && { opponent: opponent.trim(), venue: fields.venue }),
      ...(repeats && { repeatUntil }),
    };
  });

export function fieldsOf(event: Omit<NewEvent, 'id'>, teamName = ''): EventFields {
  const { type, teamId, title, start, end, location, meetMinutes = null } = event;
  return {
    type,
    teamId,
    title: title === usualTitle(event, teamName) ? '' : title,
    opponent: event.opponent ?? '',
    venue: event.venue ?? null,
    day: dayOf(start),
    startTime: timeOf(start),
    endTime: timeOf(end),
    extraDays: daysBetween(dayOf(start), dayOf(end)),
    meetTime: meetMinutes === null ? '' : timeAt(minutesOf(timeOf(start)) - meetMinutes),
    location: location ?? '',
    notes: event.notes ?? '',
    repeats: false,
    repeatUntil: '',
  };
}

/** An hour: from the next full hour today, but no later than 23:00, and at 18:00 on another day. */
export function blankFields(
  kind: Pick<NewEvent, 'teamId' | 'type'>,
  now: number,
  day = dayOf(now),
): EventFields {
  const nextHour = Math.min(new Date(now).setMinutes(60, 0, 0), instantAt(day, '23:00'));
  const start = day === dayOf(now) ? nextHour : instantAt(day, '18:00');
  return fieldsOf({ ...kind, title: '', start, end: start + 60 * MINUTE_MS, location: null });
}
