import { z } from 'zod';
import { id, requiredText } from '../protocol/fields';
import type { Table } from '../protocol/table';

/** What colleagues see of an account. A removed one stays, so old scores keep their author. */
export const userSchema = z.object({
  id,
  name: requiredText(80, 'Enter a name.'),
  role: z.enum(['coach', 'admin']),
  removed: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const users = { row: userSchema } satisfies Table<User>;
