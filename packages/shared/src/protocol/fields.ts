import { z } from 'zod';
import { wellFormed } from '../text/well-formed';

export const id = z.uuid();

const YEAR_2200 = 7_258_118_400_000;

/** Milliseconds since 1970, UTC. */
export const instant = z.int().min(0).max(YEAR_2200);

/** A calendar day, YYYY-MM-DD. */
export const day = z.iso.date('Choose a date.');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter an e-mail address, like name@example.org.'));

export function text(max: number): z.ZodString {
  return z
    .string()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !value.includes('\0'), 'Remove the invisible NUL character.')
    .overwrite(wellFormed);
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return text(max).trim().min(1, whenEmpty);
}

/** Zod has no bound on a record's size, so this checks one, and states it for the API's description. */
export function record<Value extends z.ZodType>(
  key: z.ZodString,
  value: Value,
  most: number,
): z.ZodRecord<z.ZodString, Value> {
  return z
    .record(key, value)
    .refine((entries) => Object.keys(entries).length <= most, `Give at most ${most} entries.`)
    .meta({ maxProperties: most });
}
