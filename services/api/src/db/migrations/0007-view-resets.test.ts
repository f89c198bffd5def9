import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { readLedgerFor } from '../../ledger/ledger-state';
import { connectSqlite, migrated } from '../open-database';

test('a view that version 0.1.0 reset is still reset, so an erased player leaves old phones', async () => {
  const database = connectSqlite(':memory:');
  onTestFinished(() => database.db.destroy());
  const dump = new URL('../../releases/0.1.0/server.sql', import.meta.url);
  database.sqlite.exec(readFileSync(dump, 'utf8'));
  const { viewResets, ...ledger } = database.sqlite.prepare('select * from ledgers').get();
  const [[userId, viewResetAt]] = Object.entries(JSON.parse(viewResets));

  const { db } = await migrated(database);

  expect(await readLedgerFor(db, { programId: ledger.programId, userId })).toMatchObject({
    ...ledger,
    tableSeqs: JSON.parse(ledger.tableSeqs),
    viewResetAt,
  });
});
