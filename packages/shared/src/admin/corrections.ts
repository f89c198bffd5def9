import type { z } from 'zod';
import { setupSchema } from '../people/account';
import { programSchema } from '../people/program';

export const accountDetailsSchema = setupSchema.pick({ name: true, email: true });

export const programDetailsSchema = setupSchema
  .pick({ timeZone: true })
  .extend({ name: setupSchema.shape.programName });

// A change holds only what its author changed, so that two admins do not undo each other.
export const accountChangeSchema = accountDetailsSchema.partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const programChangeSchema = programDetailsSchema
  .extend(programSchema.pick({ colour: true, standDownDays: true }).shape)
  .partial();
export type ProgramChange = z.infer<typeof programChangeSchema>;
