import type { Migration } from './migration';

export const addJournalTime: Migration = async (db) => {
  await db.schema
    .alterTable('ledgers')
    .addColumn('journalledAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
};
