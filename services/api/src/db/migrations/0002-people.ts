import { createIndex, createSyncedTable, type Migration } from './migration';

export const createPeople: Migration = async (db) => {
  await createSyncedTable(db, 'teams', { name: 'text', coachIds: 'text', format: 'text' });
  await createSyncedTable(
    db,
    'players',
    {
      teamId: 'text',
      name: 'text',
      dob: 'text',
      email: 'text?',
      position: 'text?',
      archived: 'integer',
      pathwayShared: 'integer',
      unsharedAt: 'bigint',
    },
    { teamId: 'teams' },
  );
  await createIndex(db, 'players', ['email']);

  await createSyncedTable(db, 'notifications', {
    recipientId: 'text',
    kind: 'text',
    refId: 'text',
    title: 'text',
    aboutPlayerId: 'text?',
    read: 'integer',
    createdAt: 'bigint',
  });
  await createIndex(db, 'notifications', ['programId', 'recipientId']);
};
