import { z } from 'zod';
import { day, email, id } from '../protocol/fields';

export const CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email });

export const codeAnswerSchema = z.object({
  code: z
    .string()
    .max(40)
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.'),
});

/** Proof that the code was right. It is good for the date of birth step only. */
export const ticketSchema = z.object({ ticket: z.string().max(100) });

export const dobAnswerSchema = z.object({ dob: day });

export const playerSignedInSchema = z.object({ playerId: id, token: z.string().optional() });
export type PlayerSignedIn = z.infer<typeof playerSignedInSchema>;
