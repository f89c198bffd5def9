import { tableWith, type Migration } from './migration';

export const createAwaitedMoves: Migration = async (db) => {
  await tableWith(db, 'awaitedMoves', { programId: 'text', playerId: 'text', teamId: 'text' })
    .addPrimaryKeyConstraint('awaitedMoves_key', ['programId', 'playerId'])
    .addForeignKeyConstraint('awaitedMoves_team', ['programId', 'teamId'], 'teams', [
      'programId',
      'id',
    ])
    .execute();
};
