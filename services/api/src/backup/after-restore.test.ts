import { appendFileSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { replaceLiveLink } from '@gainline/shared/match/setup-commands';
import { tableNames } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { issueLink } from '../accounts/one-time-links';
import { PASSWORD, syncRequest, tokenIn } from '../testing/api-client';
import { backUp } from '../testing/back-up';
import { openClub } from '../testing/open-club';
import { addMatch, stockClub } from '../testing/stock-club';
import type { TestClub, TestCoach } from '../testing/test-club';

async function signInAgain(phone: TestPhone): Promise<void> {
  phone.coach = await phone.club.signIn(phone.coach);
  await phone.restart();
  await phone.sync();
  expect(phone.engine.status).toMatchObject({ pending: 0, connection: { state: 'online' } });
}

const asAdmin = (club: TestClub, path: string) =>
  club.call('DELETE', `/api/admin/${path}`, club.admin.token);

const syncStatus = async (club: TestClub, { userId, token }: TestCoach) =>
  (await club.call('POST', '/api/sync', token, syncRequest(userId))).status;

test('a restore ends every sign-in and link, and turns sharing off', async () => {
  const club = await openClub();
  const { player } = await stockClub(club);
  const token = tokenIn(await issueLink(club.services, club.admin.userId));
  const restore = await backUp(club);

  await restore();

  const choice = { token, password: PASSWORD, client: 'phone' };
  expect(await syncStatus(club, club.admin)).toBe(401);
  expect((await club.call('GET', '/api/pathway', player.token)).status).toBe(401);
  expect((await club.call('POST', '/api/choose-password', undefined, choice)).status).toBe(410);
  expect(await club.read((rows) => rows.all('players'))).toMatchObject([{ pathwayShared: false }]);
});

test.for(['before', 'after'])(
  'a player added %s the backup, and erased since, stays erased',
  async (when) => {
    const club = await openClub();
    const early = when === 'after' && (await backUp(club));
    const { player, matchId } = await stockClub(club);
    const restore = early || (await backUp(club));
    const phoneThatNeverHeard = await TestPhone.of(club, club.admin);
    await asAdmin(club, `players/${player.id}`);

    await restore();
    await signInAgain(phoneThatNeverHeard);

    const held = await club.read((rows) =>
      JSON.stringify(tableNames.map((name) => rows.all(name))),
    );
    expect(held).not.toContain(player.id);
    expect((await club.read((rows) => matchStateOf(rows, matchId))).score.us).toBe(5);
    expect(club.faults).toEqual([]);
  },
);

test.for(['before', 'after'])(
  'a leaked link of a match made %s the backup stays replaced',
  async (when) => {
    const club = await openClub();
    const early = when === 'after' && (await backUp(club));
    const matchId = await addMatch(club);
    const restore = early || (await backUp(club));
    const slug = () => club.read((rows) => rows.get('matches', matchId)?.liveSlug);
    const stalePhones = [];
    for (let leak = 0; leak < 2; leak++) {
      stalePhones.push(await TestPhone.of(club, club.admin));
      await club.run(club.admin, replaceLiveLink(matchId));
    }
    const standing = await slug();

    await restore();
    expect(await slug()).toBe(early ? undefined : standing);

    for (const phone of stalePhones) {
      await signInAgain(phone);
      expect(await slug()).toBe(standing);
      expect(phone.rows.get('matches', matchId).liveSlug).toBe(standing);
    }
    await club.run(club.admin, replaceLiveLink(matchId));
    expect(await slug()).not.toBe(standing);
  },
);

test('a removed account stays removed, even after a crash tore the line before', async () => {
  const club = await openClub();
  const jo = await club.addCoach('Jo Marsh');
  const restore = await backUp(club);
  appendFileSync(join(club.services.settings.dataFolder, 'journal.jsonl'), '\n{"programId":"4f');
  await asAdmin(club, `accounts/${jo.userId}`);

  await restore();

  expect(await syncStatus(club, await club.signIn(jo))).toBe(401);
  expect(await club.read((rows) => rows.all('teams')[0].coachIds)).toEqual([club.admin.userId]);
});

test('an erasure that the journal cannot take is not acknowledged, and not made', async () => {
  const club = await openClub();
  const kit = await club.addPlayer('Kit Rao');
  const journal = join(club.services.settings.dataFolder, 'journal.jsonl');
  rmSync(journal);
  mkdirSync(journal);

  expect((await asAdmin(club, `players/${kit}`)).status).toBe(500);
  expect(await club.read((rows) => rows.get('players', kit))).toBeDefined();
});
