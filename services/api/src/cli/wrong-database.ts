// A server that starts empty beside an existing club offers its set-up link, and signs everyone out.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../db/open-database';
import { allProgramIds } from '../ledger/ledger-state';
import type { Services } from '../services';
import type { Settings } from '../settings';

export const movedMarker = ({ dataFolder }: Settings): string =>
  join(dataFolder, 'moved-to-postgres');

export function sqliteHoldsClub(file: string): boolean {
  if (!existsSync(file)) return false;
  const sqlite = new Sqlite(file);
  try {
    const finds = (query: string): boolean => sqlite.prepare(query).get() !== undefined;
    return (
      finds("select 1 from sqlite_schema where name = 'ledgers'") && finds('select 1 from ledgers')
    );
  } finally {
    sqlite.close();
  }
}

export async function refuseWrongDatabase({ db, settings }: Services): Promise<void> {
  if ((await allProgramIds(db)).length > 0) return;
  const file = sqliteFileIn(settings.dataFolder);
  if (settings.databaseUrl && sqliteHoldsClub(file)) {
    throw new Error(
      `The database at DATABASE_URL is empty, and your club is in ${file}. ` +
        'Run `gainline move-to-postgres` to move it, or unset DATABASE_URL.',
    );
  }
  if (existsSync(movedMarker(settings))) {
    throw new Error(
      'This club was moved to PostgreSQL. Set DATABASE_URL to the database that holds it, ' +
        `or delete ${movedMarker(settings)} to start a new club.`,
    );
  }
}
