import { createIndex, createSyncedTable, type Migration } from './migration';

export const createSchedule: Migration = async (db) => {
  await createSyncedTable(
    db,
    'events',
    {
      teamId: 'text',
      type: 'text',
      title: 'text',
      start: 'bigint',
      end: 'bigint',
      location: 'text?',
      cancelled: 'integer',
      updatedAt: 'bigint',
      updatedBy: 'text',
    },
    { teamId: 'teams' },
  );
  await createIndex(db, 'events', ['programId', 'start']);

  await createSyncedTable(
    db,
    'sessions',
    { eventId: 'text', title: 'text', blocks: 'text', updatedAt: 'bigint', updatedBy: 'text' },
    { eventId: 'events' },
  );
};
