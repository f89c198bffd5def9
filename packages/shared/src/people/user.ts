import { z } from 'zod';
import { id, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import type { Table } from '../protocol/table';

/** What colleagues see of an account. A removed one stays, so old scores keep their author. */
export const userSchema = z.object({
  id,
  name: requiredText(80, 'Enter a name.'),
  role: z.enum(['coach', 'admin']),
  removed: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const users = {
  row: userSchema,
  version: 1,
  references: {},
  scope: { program: true },
  merge: [byField('name')],
  wording: { noun: 'Coach' },
  // Only the name comes back, for the work that it is on.
  restore: (user, { current }) =>
    apply({
      table: 'users',
      row: { ...user, role: current?.role ?? 'coach', removed: current?.removed ?? true },
    }),
} satisfies Table<User>;

declare module '../protocol/rows' {
  interface RowTypes {
    users: User;
  }
}
