import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { backUpDaily } from '../backup/backups';
import { sqliteFileIn } from '../db/open-database';
import { readSettings } from '../settings';
import { newPlayerEntry, post, setUp, signInAsAdmin, syncOver } from '../testing/api-client';
import { buildCommandFirst, Gainline } from '../testing/gainline-process';

buildCommandFirst();

async function clubWithBackup() {
  const gainline = await Gainline.install();
  const server = await gainline.serve();
  const admin = await setUp(server);
  await syncOver(server.url, admin, [newPlayerEntry(admin.teamId, 'Friday')]);
  const backup = (await gainline.run('backup')).output.trim();
  const { epoch } = await syncOver(server.url, admin, [newPlayerEntry(admin.teamId, 'Saturday')]);
  return { gainline, server, admin, backup, epoch };
}

async function playersIn(gainline: Gainline): Promise<string[]> {
  const server = await gainline.serve();
  const { rows } = await syncOver(server.url, await signInAsAdmin(server.url));
  await server.stop();
  return rows.players.map(({ name }) => name).sort();
}

test('a backup of a running server is restored once it stops, in a new epoch', async () => {
  const { gainline, server, admin, backup, epoch } = await clubWithBackup();
  expect((await gainline.run('restore', backup)).output).toContain('already running');
  expect((await gainline.run('backup', backup)).output).toContain('already exists');
  await server.stop();

  expect((await gainline.run('restore', backup)).status).toBe(0);

  const { url } = await gainline.serve();
  expect((await post(`${url}/api/sync`, {}, admin.token)).status).toBe(401);
  const reply = await syncOver(url, await signInAsAdmin(url));
  expect(reply.rows.players).toMatchObject([{ name: 'Friday' }]);
  expect(reply.epoch).not.toBe(epoch);
});

test('a restore can be undone from what it kept, even after a crash', async () => {
  const { gainline, server, backup } = await clubWithBackup();
  await server.stop('SIGKILL');
  const [, kept] = /kept at (.+)/.exec((await gainline.run('restore', backup)).output);
  expect(await playersIn(gainline)).toEqual(['Friday']);

  await gainline.run('restore', kept);

  expect(await playersIn(gainline)).toEqual(['Friday', 'Saturday']);
});

test('a backup replaces a database that no longer opens', async () => {
  const { gainline, server, backup } = await clubWithBackup();
  await server.stop();
  writeFileSync(sqliteFileIn(gainline.folder), 'x'.repeat(8192));
  expect((await gainline.run('serve')).output).toMatch(/Cannot open .*gainline\.db/);

  await gainline.run('restore', backup);

  expect(await playersIn(gainline)).toEqual(['Friday']);
});

test('a missing, foreign, damaged or newer file is refused, and nothing changes', async () => {
  const { gainline, server, backup } = await clubWithBackup();
  await server.stop();
  const sound = readFileSync(backup);
  const before = readFileSync(sqliteFileIn(gainline.folder));
  const files = {
    'squad.csv': 'Name,DOB\n'.repeat(100),
    'empty.db': '',
    'cut-short.db': sound.subarray(0, sound.length / 2),
    'overwritten.db': Buffer.from(sound).fill(7, 8192, 16_384),
    'newer.db': sound,
  };
  for (const [name, bytes] of Object.entries(files))
    writeFileSync(join(gainline.folder, name), bytes);
  new Sqlite(join(gainline.folder, 'newer.db'))
    .exec('insert into formatVersions values (999)')
    .close();

  for (const [name, reason] of [
    ['missing.db', /There is no database at/],
    ['squad.csv', /not a database/],
    ['empty.db', /not a Gainline database/],
    ['cut-short.db', /damaged|malformed/],
    ['overwritten.db', /damaged|malformed/],
    ['newer.db', /Run a newer Gainline/],
  ] as const) {
    expect(await gainline.run('restore', name)).toEqual({
      status: 1,
      output: expect.stringMatching(reason),
    });
  }
  expect(readFileSync(sqliteFileIn(gainline.folder)).equals(before)).toBe(true);
  expect(readdirSync(gainline.folder).filter((name) => name.includes('restoring'))).toEqual([]);
});

test('one backup is made a day, a week of them is kept, and those made by hand stay', async () => {
  const { gainline } = await clubWithBackup();
  const settings = readSettings(gainline.environment);

  for (let halfDay = 0; halfDay < 20; halfDay++) {
    await backUpDaily(settings, Date.UTC(2027, 0, 1, halfDay * 12));
  }

  expect(readdirSync(join(gainline.folder, 'backups')).sort()).toEqual([
    ...['04', '05', '06', '07', '08', '09', '10'].map((day) => `daily-2027-01-${day}.db`),
    expect.stringMatching(/^manual-/),
  ]);
});
