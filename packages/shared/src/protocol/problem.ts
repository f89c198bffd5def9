import { z } from 'zod';

/** The body of every error reply. The message is fit to show. */
export const problemSchema = z.object({ code: z.string(), message: z.string() });
