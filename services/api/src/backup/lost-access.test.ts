import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { beforeEach, expect, test } from 'vitest';
import { issueLink } from '../accounts/one-time-links';
import { openWindow } from '../pathway/testing/pathway-club';
import { PASSWORD, tokenIn } from '../testing/api-client';
import { backUp } from '../testing/back-up';
import { openClub } from '../testing/open-club';
import type { TestClub, TestCoach } from '../testing/test-club';

let club: TestClub;
let jo: TestCoach;
let kit: string;

beforeEach(async () => {
  club = await openClub();
  jo = await club.addCoach('Jo Marsh');
  kit = await club.addPlayer('Kit Rao');
  await openWindow(club, kit, [club.admin, jo]);
});

const journal = (): string => join(club.services.settings.dataFolder, 'journal.jsonl');

async function send(method: string, path: string, by: TestCoach, body = {}): Promise<void> {
  const { token } = await club.signIn(by);
  expect((await club.call(method, `/api/${path}`, token, body)).status).toBe(200);
}

const setStaff = (coaches: TestCoach[]): Promise<void> =>
  send('PATCH', `admin/teams/${club.teamId}`, club.admin, {
    [coaches.includes(jo) ? 'add' : 'remove']: [jo.userId],
  });

const setRole = ({ userId }: TestCoach, role: string, by = club.admin): Promise<void> =>
  send('PUT', `admin/accounts/${userId}/role`, by, { role });

async function choosePassword(coach: TestCoach): Promise<void> {
  const token = tokenIn(await issueLink(club.services, coach.userId));
  await send('POST', 'choose-password', coach, { token, password: PASSWORD, client: 'phone' });
}

const changePassword = (coach: TestCoach): Promise<void> =>
  send('POST', 'change-password', coach, {
    current: PASSWORD,
    password: 'nobody else knows this',
    client: 'phone',
  });

async function signsIn({ email }: TestCoach): Promise<boolean> {
  const credentials = { email, password: PASSWORD, client: 'phone' };
  return (await club.call('POST', '/api/sign-in', undefined, credentials)).status === 200;
}

async function isAdmin(coach: TestCoach): Promise<boolean> {
  const { token } = await club.signIn(coach);
  return (await club.call('GET', '/api/admin/overview', token)).status === 200;
}

async function hearsOfKit(coach: TestCoach): Promise<boolean> {
  const { rows } = await TestPhone.of(club, await club.signIn(coach));
  return JSON.stringify([rows.all('players'), rows.all('notifications')]).includes('Kit Rao');
}

test('a coach who was taken off a team after the backup stays off it', async () => {
  const restore = await backUp(club);
  await setStaff([club.admin]);

  await restore();

  expect([await hearsOfKit(jo), await hearsOfKit(club.admin)]).toEqual([false, true]);
});

test('an admin who was made a coach after the backup stays a coach', async () => {
  await setRole(jo, 'admin');
  const restore = await backUp(club);
  await setRole(jo, 'coach');

  expect(await restore()).toEqual([]);

  expect([await isAdmin(jo), await isAdmin(club.admin)]).toEqual([false, true]);
});

test.for([
  ['changed', () => changePassword(jo)],
  ['reset', () => send('POST', `admin/accounts/${jo.userId}/reset-password`, club.admin)],
] as const)('a password that was %s after the backup stays ended', async ([, end]) => {
  for (const coach of [jo, club.admin]) await choosePassword(coach);
  const restore = await backUp(club);
  await end();

  expect(await restore()).toEqual([expect.stringContaining(`reset-password ${jo.email}`)]);

  expect([await signsIn(jo), await signsIn(club.admin)]).toEqual([false, true]);
  expect(readFileSync(journal(), 'utf8')).not.toMatch(/argon|jo\.marsh|Marsh/);
});

test.for(['before', 'after'])(
  'a player who was moved to a team made %s the backup does not go back to their old coach',
  async (when) => {
    const early = when === 'after' && (await backUp(club));
    const teamId = await club.addTeam('Seniors', [club.admin]);
    const restore = early || (await backUp(club));
    await send('POST', 'admin/players/move', club.admin, { playerIds: [kit], teamId });

    await restore();

    expect(await hearsOfKit(jo)).toBe(false);
    expect(await club.read((rows) => rows.get('players', kit))).toMatchObject({ teamId });
  },
);

test.for(['before', 'after'])(
  'a player whom the backup lacks is handed back into their new team, made %s it',
  async (when) => {
    const sam = await club.addCoach('Sam Okoro');
    const early = when === 'after' && (await backUp(club));
    const teamId = await club.addTeam('Seniors', [club.admin]);
    const restore = early || (await backUp(club));
    const noor = await club.addPlayer('Noor Haddad');
    await openWindow(club, noor, [jo, sam]);
    const stalePhone = await TestPhone.of(club, jo);
    await send('POST', 'admin/players/move', club.admin, { playerIds: [noor], teamId });

    await restore();
    stalePhone.coach = await club.signIn(jo);
    await stalePhone.sync();

    expect(await club.read((rows) => rows.get('players', noor))).toMatchObject({ teamId });
    expect(await club.read((rows) => rows.where('windows', 'playerId', noor))).toHaveLength(1);
    for (const { rows } of [stalePhone, await TestPhone.of(club, await club.signIn(sam))]) {
      expect(JSON.stringify([rows.all('players'), rows.all('notifications')])).not.toMatch('Noor');
    }
  },
);

test('access that was taken and given again before the backup is kept', async () => {
  await choosePassword(jo);
  await changePassword(jo);
  await choosePassword(jo);
  for (const role of ['admin', 'coach', 'admin']) await setRole(jo, role);
  await setStaff([club.admin]);
  await setStaff([club.admin, jo]);
  const restore = await backUp(club);

  await restore();

  expect([await signsIn(jo), await isAdmin(jo), await hearsOfKit(jo)]).toEqual([true, true, true]);
});

test("the latest change counts when several servers' journals are joined out of order", async () => {
  await setRole(jo, 'admin');
  const restore = await backUp(club);
  club.services.now = () => club.clock.now() + 1000;
  await setRole(jo, 'coach');
  writeFileSync(journal(), readFileSync(journal(), 'utf8').split('\n').reverse().join('\n'));

  await restore();

  expect(await isAdmin(jo)).toBe(false);
});

test.for(['with', 'without'])(
  'the latest change counts when the clock steps back, %s a restore in between',
  async (between) => {
    const [restoreEarly, restore] = [await backUp(club), await backUp(club)];
    club.clock.time += 3_600_000;
    await setStaff([club.admin]);
    await setStaff([club.admin, jo]);
    club.clock.time -= 1_800_000;
    if (between === 'with') await restoreEarly();
    await setStaff([club.admin]);

    await restore();

    expect(await hearsOfKit(jo)).toBe(false);
  },
);

test('a restore makes nobody an admin, and says so when that leaves none', async () => {
  const restore = await backUp(club);
  await setRole(jo, 'admin');
  await setRole(club.admin, 'coach', jo);

  expect(await restore()).toEqual([expect.stringMatching(/Harbour RFC has no admin/)]);

  expect([await isAdmin(jo), await isAdmin(club.admin)]).toEqual([false, false]);
});

test('a journal that version 0.1.0 wrote is read, with the lines added since', async () => {
  const restore = await backUp(club);
  const facts = [{ kind: 'accountRemoved', userId: jo.userId }];
  writeFileSync(journal(), `\n${JSON.stringify({ programId: club.programId, facts })}`);
  const team = { name: 'Seniors', add: [club.admin.userId] };
  await send('PATCH', `admin/teams/${randomUUID()}`, club.admin, team);

  await restore();

  expect(await club.read((rows) => rows.get('users', jo.userId))).toMatchObject({ removed: true });
});

test('an e-mail address that was corrected does not come back', async () => {
  await choosePassword(jo);
  const restore = await backUp(club);
  await send('PATCH', `admin/accounts/${jo.userId}`, club.admin, { email: 'jo.m@example.org' });

  await restore();

  expect(await signsIn(jo)).toBe(false);
  expect(await signsIn({ ...jo, email: `${jo.userId}@changed.invalid` })).toBe(true);
});
