import { z } from 'zod';
import { id, requiredText } from '../protocol/fields';
import { dayAfter, dayOf, instantAt } from '../schedule/local-time';

const closing = {
  day: z.iso.date('Choose a closing day.'),
  time: z.iso.time('Choose a closing time.'),
};

const terms = {
  ...closing,
  leadCoachId: id,
  raterIds: z.array(id).min(1, 'Choose at least one coach to score.'),
};

export interface Closing {
  day: string;
  time: string;
}

/** Swaps a form's day and time for `closesAt`, which must lie after `earliest`. */
function closingAfter<Values extends Closing>(
  form: z.ZodType<Values>,
  earliest: number,
  message: string,
): z.ZodType<Omit<Values, keyof Closing> & { closesAt: number }> {
  return form
    .transform(({ day, time, ...rest }) => ({ ...rest, closesAt: instantAt(day, time) }))
    .refine(({ closesAt }) => closesAt > earliest, { path: ['day'], message });
}

const IN_THE_FUTURE = 'Choose a closing time in the future.';

type Terms = { closesAt: number; leadCoachId: string; raterIds: string[] };

export function windowForm(now: number): z.ZodType<Terms> {
  return closingAfter(z.object(terms), now, IN_THE_FUTURE);
}

export function roundForm(now: number): z.ZodType<Terms & { name: string; playerIds: string[] }> {
  const name = requiredText(60, 'Name the round.');
  const playerIds = z.array(id).min(1, 'Choose at least one player.');
  return closingAfter(z.object({ ...terms, name, playerIds }), now, IN_THE_FUTURE);
}

export function extensionForm(closesAt: number): z.ZodType<{ closesAt: number }> {
  return closingAfter(z.object(closing), closesAt, 'Choose a later closing time.');
}

/** A week covers two trainings and a match. */
export function usualClosing(now: number): Closing {
  return { day: dayAfter(dayOf(now), 7), time: '21:00' };
}
