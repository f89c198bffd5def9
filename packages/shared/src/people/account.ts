import { z } from 'zod';
import { email, id, text } from '../protocol/fields';
import { programSchema } from './program';
import { teamSchema } from './team';
import { userSchema } from './user';

export const newPassword = text(200).min(10, 'Use at least 10 characters.');

/** The web version gets an HttpOnly cookie; a phone gets a token for its keychain. */
export const clientKind = z.enum(['web', 'phone']);
export type ClientKind = z.infer<typeof clientKind>;

export const credentialsSchema = z.object({
  email,
  password: text(200).min(1, 'Enter your password.'),
});

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const setupSchema = z.object({
  programName: programSchema.shape.name,
  timeZone: programSchema.shape.timeZone.refine(isTimeZone, 'Enter a zone like Europe/London.'),
  teamName: teamSchema.shape.name,
  name: userSchema.shape.name,
  email,
  password: newPassword,
});
export type Setup = z.infer<typeof setupSchema>;

export const linkToken = z.string().max(100);

export const issuedLinkSchema = z.object({
  link: z.string().max(500),
  mailed: z.boolean(),
});
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

/** It speaks of the server, never of the address that was asked about. */
export const recoverySchema = z.object({ sendsMail: z.boolean() });

export const signedInSchema = z.object({
  userId: id,
  name: z.string(),
  email: z.string(),
  token: z.string().optional(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const MOST_COACHES_ON_DEVICE = 100;

export const coachIdsSchema = z.object({ userIds: z.array(id).max(MOST_COACHES_ON_DEVICE) });

/** A script cannot delete the sign-in cookie, so it sets this one. The server then ends that sign-in. */
export const SIGNED_OUT_COOKIE = 'gainline-signed-out';
