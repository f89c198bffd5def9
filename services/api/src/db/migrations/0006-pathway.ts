import { createSyncedTable, tableWith, type Migration } from './migration';

export const createPathway: Migration = async (db) => {
  const ofPlayer = { playerId: 'players' };
  await createSyncedTable(
    db,
    'goals',
    {
      playerId: 'text',
      text: 'text',
      dueDate: 'text?',
      status: 'text',
      proposedBy: 'text',
      createdAt: 'bigint',
    },
    ofPlayer,
  );
  await createSyncedTable(
    db,
    'requests',
    { playerId: 'text', note: 'text?', status: 'text', createdAt: 'bigint' },
    ofPlayer,
  );
  await createSyncedTable(
    db,
    'testResults',
    { playerId: 'text', name: 'text', value: 'double precision', unit: 'text', date: 'text' },
    ofPlayer,
  );
  await createSyncedTable(
    db,
    'takes',
    { playerId: 'text', evaluationId: 'text', text: 'text', createdAt: 'bigint' },
    { ...ofPlayer, evaluationId: 'seals' },
  );

  await tableWith(db, 'playerCodes', {
    keyHash: 'text',
    codeHash: 'text?',
    ticketHash: 'text?',
    expiresAt: 'bigint',
  })
    .addPrimaryKeyConstraint('playerCodes_key', ['keyHash'])
    .execute();
};
