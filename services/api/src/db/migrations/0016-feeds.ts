import { createSyncedTable, type Migration } from './migration';

export const createFeeds: Migration = (db) =>
  createSyncedTable(db, 'feeds', { teamId: 'text', slug: 'text?' }, { teamId: 'teams' });
