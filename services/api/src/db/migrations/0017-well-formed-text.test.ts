import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { Workspace } from '../../ledger/workspace';
import { connectSqlite, migrated } from '../open-database';

test('half an emoji that version 0.2.0 stored is mended, in a seal too', async () => {
  const database = connectSqlite(':memory:');
  const { db, sqlite } = database;
  onTestFinished(() => db.destroy());
  const dump = readFileSync(new URL('../../releases/0.2.0/server.sql', import.meta.url), 'utf8');
  sqlite.exec(dump.replace("'Noor leads well.'", "'힘 ' || cast(x'eda0bc' as text)"));
  sqlite.prepare('update players set name = ?').run(`${'x'.repeat(79)}\ud83c`);
  const { programId, name } = sqlite.prepare('select * from players').get();
  expect(name).toHaveLength(82);

  await migrated(database);

  const workspace = new Workspace(db, programId);
  expect((await workspace.read((rows) => rows.all('players')))[0].name).toBe(
    `${'x'.repeat(79)}\ufffd`,
  );
  expect((await workspace.read((rows) => rows.all('seals')))[0].summary).toBe('힘 \ufffd');
  expect(() => sqlite.exec("update seals set summary = ''")).toThrow('cannot be changed');
});
