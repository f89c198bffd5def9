import { tableNames } from '@gainline/shared/protocol/tables';
import { onTestFinished } from 'vitest';
import { afterRestore } from '../backup/after-restore';
import { untyped, type Db } from '../db/schema';
import { createServer } from '../http/server';
import type { TestClub } from './test-club';
import { openTestDatabase } from './test-database';

const NOT_COPIED = ['formatVersions', 'broadcasts'];

/** Each comes after those that it refers to. */
async function tablesOf(db: Db): Promise<Set<string>> {
  const all = (await db.introspection.getTables()).map(({ name }) => name);
  const copied = all.filter((name) => !NOT_COPIED.includes(name));
  return new Set(['ledgers', ...tableNames, 'accounts', ...copied]);
}

/** Copies the database row by row, which works on both kinds. Returns what restores that copy. */
export async function backUp(
  club: TestClub,
  makeSafe = afterRestore,
): Promise<() => ReturnType<typeof afterRestore>> {
  const { drop, ...copy } = await openTestDatabase();
  for (const table of await tablesOf(club.services.db)) {
    const records = await untyped(club.services.db).selectFrom(table).selectAll().execute();
    if (records.length > 0) await untyped(copy.db).insertInto(table).values(records).execute();
  }
  onTestFinished(() => club.app.close().then(drop));
  return async () => {
    await club.app.close();
    const advice = await makeSafe(Object.assign(club.services, copy));
    club.app = await createServer(club.services);
    return advice;
  };
}
