import { createSyncedTable, type Migration } from './migration';

export const createLibraryDrills: Migration = (db) =>
  createSyncedTable(db, 'libraryDrills', {
    name: 'text',
    minutes: 'integer',
    points: 'text',
    equipment: 'text?',
    pillars: 'text?',
    removed: 'integer',
    updatedAt: 'bigint',
  });
