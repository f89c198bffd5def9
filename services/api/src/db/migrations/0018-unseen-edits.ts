import type { Migration } from './migration';

export const addUnseenEdits: Migration = async (db) => {
  await db.schema.alterTable('players').addColumn('lostDobEdit', 'text').execute();
  await db.schema.alterTable('events').addColumn('deletedPlanning', 'text').execute();
};
