import { z } from 'zod';
import { pillarsSchema } from './pillar';

/** An admin's edited Standard, with the version that the editing started from. */
export const publicationSchema = z.object({ basedOn: z.int().min(1), pillars: pillarsSchema });

export const publishedSchema = z.object({ version: z.int() });
