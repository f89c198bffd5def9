import { inBatches } from '../batches';
import { tableWith, type Migration } from './migration';

/** The ledger's row is read and written by every sync, so it must not grow with the staff. */
export const moveViewResets: Migration = async (db) => {
  await tableWith(db, 'viewResets', { programId: 'text', userId: 'text', counter: 'bigint' })
    .addPrimaryKeyConstraint('viewResets_key', ['programId', 'userId'])
    .addForeignKeyConstraint('viewResets_program', ['programId'], 'ledgers', ['programId'])
    .execute();

  const ledgers = await db.selectFrom('ledgers').select(['programId', 'viewResets']).execute();
  const resets = ledgers.flatMap(({ programId, viewResets }) =>
    Object.entries(JSON.parse(String(viewResets))).map(([userId, counter]) => ({
      programId,
      userId,
      counter,
    })),
  );
  await inBatches(resets, (batch) => db.insertInto('viewResets').values(batch).execute());
  await db.schema.alterTable('ledgers').dropColumn('viewResets').execute();
};
