import { createIndex, createSyncedTable, type Migration } from './migration';

export const createMatches: Migration = async (db) => {
  await createSyncedTable(
    db,
    'matches',
    {
      eventId: 'text',
      opponent: 'text',
      liveSlug: 'text',
      sheet: 'text',
      sheetUpdatedAt: 'bigint',
      format: 'text?',
      updatedAt: 'bigint',
    },
    { eventId: 'events' },
  );
  await createIndex(db, 'matches', ['liveSlug']);

  await createSyncedTable(
    db,
    'matchActions',
    {
      matchId: 'text',
      type: 'text',
      side: 'text',
      playerOffId: 'text?',
      playerOnId: 'text?',
      targetActionId: 'text?',
      twinIds: 'text?',
      clockKind: 'text?',
      half: 'integer?',
      atSec: 'integer',
      deviceId: 'text',
      coachId: 'text',
      createdAt: 'bigint',
    },
    { matchId: 'matches', coachId: 'users' },
  );
};
