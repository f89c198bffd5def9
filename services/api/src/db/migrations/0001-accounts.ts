import { sql } from 'kysely';
import { createIndex, createSyncedTable, tableWith, type Migration } from './migration';

export const createAccounts: Migration = async (db, dialect) => {
  await tableWith(db, 'ledgers', {
    programId: 'text',
    epoch: 'text',
    restoredAt: 'bigint?',
    counter: 'bigint',
    latestStamp: 'bigint',
    tableSeqs: 'text',
    viewResets: 'text',
  })
    .addPrimaryKeyConstraint('ledgers_key', ['programId'])
    .execute();

  await createSyncedTable(db, 'programs', {
    name: 'text',
    timeZone: 'text',
    standardVersion: 'integer',
    demo: 'integer',
  });
  await createSyncedTable(db, 'users', { name: 'text', role: 'text', removed: 'integer' });

  await tableWith(db, 'accounts', {
    userId: 'text',
    programId: 'text',
    email: 'text',
    passwordHash: 'text?',
  })
    .addPrimaryKeyConstraint('accounts_key', ['userId'])
    .addUniqueConstraint('accounts_email', ['email'])
    .addForeignKeyConstraint('accounts_user', ['programId', 'userId'], 'users', ['programId', 'id'])
    .execute();

  await tableWith(db, 'signIns', {
    tokenHash: 'text',
    programId: 'text',
    subjectId: 'text',
    kind: 'text',
    expiresAt: 'bigint',
  })
    .addPrimaryKeyConstraint('signIns_key', ['tokenHash'])
    .addForeignKeyConstraint('signIns_program', ['programId'], 'ledgers', ['programId'])
    .execute();
  await createIndex(db, 'signIns', ['subjectId']);

  await tableWith(db, 'oneTimeLinks', { tokenHash: 'text', userId: 'text?', expiresAt: 'bigint' })
    .addPrimaryKeyConstraint('oneTimeLinks_key', ['tokenHash'])
    .addForeignKeyConstraint('oneTimeLinks_account', ['userId'], 'accounts', ['userId'])
    .execute();

  await tableWith(db, 'attempts', { key: 'text', count: 'integer', resetsAt: 'bigint' })
    .addPrimaryKeyConstraint('attempts_key', ['key'])
    .execute();

  await tableWith(db, 'receipts', {
    userId: 'text',
    entryId: 'text',
    status: 'text',
    code: 'text?',
    message: 'text?',
  })
    .addPrimaryKeyConstraint('receipts_key', ['userId', 'entryId'])
    .execute();

  await tableWith(db, 'absentRows', {
    programId: 'text',
    tableName: 'text',
    id: 'text',
    code: 'text',
  })
    .addPrimaryKeyConstraint('absentRows_key', ['programId', 'tableName', 'id'])
    .execute();

  await tableWith(db, 'replacedLinks', {
    programId: 'text',
    matchId: 'text',
    slug: 'text',
    replacedBy: 'text',
  })
    .addPrimaryKeyConstraint('replacedLinks_key', ['programId', 'matchId', 'slug'])
    .execute();

  // Socket.IO's adapter passes messages that are too long for NOTIFY through this table.
  if (dialect === 'postgres') {
    await sql`create table broadcasts
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
};
