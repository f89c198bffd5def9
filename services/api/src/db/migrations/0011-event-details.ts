import { createIndex, type Migration } from './migration';

export const addEventDetails: Migration = async (db) => {
  const events = db.schema.alterTable('events');
  await events.addColumn('venue', 'text').execute();
  await events.addColumn('meetMinutes', 'integer').execute();
  await events.addColumn('seriesId', 'text').execute();
  await events.addColumn('notes', 'text', (column) => column.notNull().defaultTo('')).execute();
  await events.addColumn('deleted', 'integer', (column) => column.notNull().defaultTo(0)).execute();
  await createIndex(db, 'notifications', ['programId', 'refId']);
};
