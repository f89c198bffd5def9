import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';

/**
 * The accounts that an admin removed. A user whom phones handed back after a restore is shown as
 * removed too, but has no account yet and can be issued again, so is not among them.
 */
export function removedAmong(db: Db, userIds: string[]): Promise<string[]> {
  return inBatches(userIds, async (ids) => {
    const removed = await db
      .selectFrom('users')
      .select('id')
      .where('id', 'in', ids)
      .where('removed', '=', 1)
      .where(({ or, exists, selectFrom }) =>
        or([
          exists(selectFrom('accounts').select('userId').whereRef('userId', '=', 'users.id')),
          exists(
            selectFrom('absentRows')
              .select('absentRows.id')
              .whereRef('absentRows.programId', '=', 'users.programId')
              .where('tableName', '=', 'users')
              .whereRef('absentRows.id', '=', 'users.id'),
          ),
        ]),
      )
      .execute();
    return removed.map(({ id }) => id);
  });
}
