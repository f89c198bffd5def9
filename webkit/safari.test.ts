import { fileURLToPath } from 'node:url';
import { hashPassword } from '@gainline/api/accounts/passwords';
import { createServer } from '@gainline/api/http/server';
import { PASSWORD } from '@gainline/api/testing/api-client';
import { openClub } from '@gainline/api/testing/open-club';
import { addMatch } from '@gainline/api/testing/stock-club';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { expect, test } from 'vitest';
import { WebKit } from './browser';

const webFolder = fileURLToPath(new URL('../mobile/dist', import.meta.url));

/** Leaves the page in the middle of the next write of rows, which a coach does only by chance. */
const leaveDuringWrite = `
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    if (value.includes('Kit Rao')) location.assign('/players');
    return put.call(this, value, key);
  };`;

/** The app's files are cached, and the first download is stored: rows are shown before that. */
const isReadyForOffline = `return (async () => {
  const resultOf = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
  const db = await resultOf(indexedDB.open('gainline'));
  const values = await resultOf(db.transaction('values').objectStore('values').getAll());
  db.close();
  const registration = await navigator.serviceWorker.getRegistration();
  return Boolean(registration?.active) && values.some((value) => JSON.parse(value)?.cursor);
})()`;

test('a coach signs in, leaves during the first download, and scores with the server stopped', async () => {
  const club = await openClub({ webFolder, startAt: Date.now() });
  club.services.now = Date.now;
  await club.services.db
    .updateTable('accounts')
    .set({ passwordHash: await hashPassword(PASSWORD) })
    .execute();
  await club.addPlayer('Kit Rao');
  const matchId = await addMatch(club);
  const url = await club.listen();
  const safari = await WebKit.open();

  await safari.go(`${url}/sign-in`);
  await safari.type('E-mail', club.admin.email);
  await safari.type('Password', PASSWORD);
  await safari.run(leaveDuringWrite);
  await safari.press('Sign in');
  await expect.poll(() => safari.run('return location.pathname')).toBe('/players');
  await expect.poll(() => safari.text()).toContain('Kit Rao');

  const score = () =>
    Promise.all(['us', 'them'].map((side) => safari.text(`[data-testid=score-${side}]`)));
  await expect.poll(() => safari.run(isReadyForOffline)).toBe(true);
  await club.app.close();
  await safari.go(`${url}/match/${matchId}`);
  await safari.press('Try for us');
  await expect.poll(score).toEqual(['5', '0']);
  await safari.go(`${url}/match/${matchId}`);
  await expect.poll(score).toEqual(['5', '0']);
  await safari.press('Penalty for Oakmere');
  await expect.poll(score).toEqual(['5', '3']);

  club.app = await createServer(club.services, webFolder);
  await club.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
  await expect
    .poll(() => club.read((rows) => matchStateOf(rows, matchId).score), { timeout: 60_000 })
    .toEqual({ us: 5, them: 3 });
  expect(club.faults).toEqual([]);
});
