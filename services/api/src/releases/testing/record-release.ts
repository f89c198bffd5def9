// Records what this version stores on a server and on a phone, for every later one to open.
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { recordScore } from '@gainline/shared/match/live-commands';
import { replaceLiveLink } from '@gainline/shared/match/setup-commands';
import { addPlayer, setArchived } from '@gainline/shared/people/player-commands';
import { currentStandard } from '@gainline/shared/standard/standard';
import { losingReplies, TestPhone } from '@gainline/sync/testing/test-phone';
import type Sqlite from 'better-sqlite3';
import { setPasswordHash } from '../../accounts/credentials';
import { hashPassword } from '../../accounts/passwords';
import { write } from '../../ledger/ledger';
import { PASSWORD } from '../../testing/api-client';
import { submitting } from '../../testing/evaluation-steps';
import { addWindow } from '../../testing/player-record';
import { stockClub } from '../../testing/stock-club';
import { TestClub } from '../../testing/test-club';

function dump(sqlite: Sqlite.Database): string {
  const column = (query: string): string[] => sqlite.prepare<[], string>(query).pluck().all();
  const inserts = column("select name from sqlite_schema where type = 'table'").flatMap((table) => {
    const names = column(`select name from pragma_table_info('${table}')`);
    const values = names.map((name) => `quote("${name}")`).join(" || ',' || ");
    return column(`select 'insert into "${table}" values (' || ${values} || ')' from "${table}"`);
  });
  const schema = column('select sql from sqlite_schema where sql is not null');
  return ['begin', 'pragma defer_foreign_keys = on', ...schema, ...inserts, 'commit']
    .map((statement) => `${statement};\n`)
    .join('');
}

/** The default Standard's sub-attributes would be most of the recording. */
function shortenStandard({ services, programId }: TestClub): Promise<void> {
  return write(services, programId, async (tx) => {
    const standard = await tx.read(currentStandard);
    if (!standard) return;
    const pillars = standard.pillars.map((pillar, index) => ({
      ...pillar,
      subAttributes: pillar.subAttributes.slice(0, index === 0 ? 1 : 0),
    }));
    tx.put({ table: 'standards', row: { ...standard, pillars } });
  });
}

const [version] = process.argv.slice(2);
if (!version) throw new Error('Name the version that is being released.');
const folder = fileURLToPath(new URL(`../${version}`, import.meta.url));
mkdirSync(folder);

const club = await TestClub.open();
await shortenStandard(club);
await setPasswordHash(club.services.db, club.admin, await hashPassword(PASSWORD));
const coach = (club.admin = await club.signIn(club.admin));
const { player, matchId } = await stockClub(club);
await club.run(coach, replaceLiveLink(matchId));
const windowId = await addWindow(club, player.id);
const erasedId = await club.addPlayer('Robin Vale');

// One tap is refused, one arrives but its reply is lost, and three never leave the phone.
const phone = await TestPhone.of(club, coach);
await phone.tap(setArchived(erasedId, true));
await club.call('DELETE', `/api/admin/players/${erasedId}`, coach.token);
await phone.sync();
await phone.tap(recordScore(matchId, 'penalty', 'us'));
phone.network = losingReplies;
await phone.sync();
await phone.tap(recordScore(matchId, 'try', 'them'));
await phone.tap(submitting(windowId, [4], { comment: 'Scored with no signal' }));
const kit = { name: 'Kit Rao', dob: '2010-05-02', email: null, position: null };
await phone.tap(addPlayer({ ...kit, id: randomUUID(), teamId: club.teamId }));
await phone.engine.notes.set('comment', 'Half typed');
await phone.engine.stop();

const storage = Object.fromEntries(phone.storage.values);
const held = { coach, deviceId: phone.deviceId, playerToken: player.token, storage };
writeFileSync(join(folder, 'phone.json'), `${JSON.stringify(held, null, 2)}\n`);
writeFileSync(join(folder, 'server.sql'), dump(club.database.sqlite!));
const journal = 'journal.jsonl';
copyFileSync(join(club.services.settings.dataFolder, journal), join(folder, journal));
await club.close();
