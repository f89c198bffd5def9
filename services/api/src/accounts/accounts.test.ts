import { describe, expect, test } from 'vitest';
import { removeAccount } from '../admin/remove-account';
import { write } from '../ledger/ledger';
import { PASSWORD, setUpDetails, syncRequest, tokenIn } from '../testing/api-client';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';
import { issueLink } from './one-time-links';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const linkFor = async (club: TestClub, userId: string | null) =>
  tokenIn(await issueLink(club.services, userId));

const setUp = (club: TestClub, token: string, details = {}) =>
  club.call('POST', '/api/set-up', undefined, { ...setUpDetails, token, ...details });

const choosePassword = (club: TestClub, token: string) =>
  club.call('POST', '/api/choose-password', undefined, {
    token,
    password: PASSWORD,
    client: 'phone',
  });

const syncStatus = async (club: TestClub, { userId, token }) =>
  (await club.call('POST', '/api/sync', token, syncRequest(userId))).status;

async function clubWithJo(environment = {}) {
  const club = await openClub({ environment });
  const coach = await club.addCoach('Jo Marsh');
  const { body: jo } = await choosePassword(club, await linkFor(club, coach.userId));
  const signIn = (details = {}, from = {}) => {
    const payload = { email: coach.email, password: PASSWORD, client: 'phone', ...details };
    return club.app.inject({ method: 'POST', url: '/api/sign-in', payload, ...from });
  };
  return { club, jo, signIn };
}

describe('a one-time link', () => {
  test('sets up one program, even when it is followed twice at once', async () => {
    const club = await openClub();
    const token = await linkFor(club, null);

    const replies = await Promise.all([
      setUp(club, token),
      setUp(club, token, { email: 'pat@example.org' }),
    ]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect(await club.services.db.selectFrom('ledgers').selectAll().execute()).toHaveLength(2);
  });

  test('is not used up by a set-up that fails', async () => {
    const club = await openClub();
    const token = await linkFor(club, null);

    expect((await setUp(club, token, { password: 'short' })).status).toBe(400);
    expect((await setUp(club, token, { timeZone: 'Mars/Olympus' })).status).toBe(400);
    expect((await setUp(club, token, { email: club.admin.email })).status).toBe(409);
    expect((await setUp(club, token)).status).toBe(200);
  });

  test('does only its own job, and ends after a week or with the next link', async () => {
    const club = await openClub();
    const [forSetUp, replaced] = [
      await linkFor(club, null),
      await linkFor(club, club.admin.userId),
    ];
    const forPassword = await linkFor(club, club.admin.userId);

    expect((await setUp(club, forPassword)).status).toBe(410);
    expect((await choosePassword(club, forSetUp)).status).toBe(410);
    expect((await choosePassword(club, replaced)).status).toBe(410);
    await club.clock.advance(7 * DAY);
    expect((await choosePassword(club, forPassword)).status).toBe(410);
  });
});

describe('signing in', () => {
  test('takes the address in any case, and stores neither password nor token', async () => {
    const { club, signIn } = await clubWithJo();

    const session = (await signIn({ email: ' Jo.Marsh@Example.org ' })).json();

    expect(await syncStatus(club, session)).toBe(200);
    const stored = JSON.stringify([
      await club.services.db.selectFrom('accounts').selectAll().execute(),
      await club.services.db.selectFrom('signIns').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, session.token]) expect(stored).not.toContain(secret);
  });

  test('answers alike for a wrong password, an unknown address and one with no password', async () => {
    const { club, signIn } = await clubWithJo();
    for (const wrong of [{ password: 'guess' }, { email: 'who@example.org' }, club.admin]) {
      const reply = await signIn(wrong);
      expect([reply.statusCode, reply.json().message]).toEqual([401, 'Wrong e-mail or password.']);
    }
  });

  test('locks a guesser out for 15 minutes after ten tries, but not the coach elsewhere', async () => {
    const { club, signIn } = await clubWithJo();
    const guesser = { remoteAddress: '203.0.113.9' };

    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => signIn({ password: 'guess' }, guesser)),
    );

    expect(guesses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
    expect((await signIn({}, guesser)).json().code).toBe('tooManyTries');
    expect((await signIn()).statusCode).toBe(200);
    await club.clock.advance(15 * MINUTE);
    expect((await signIn({}, guesser)).statusCode).toBe(200);
  });

  test.each([
    ['no proxy', '0', (guess: number) => `203.0.113.${guess}`],
    ['one proxy', '1', (guess: number) => `203.0.113.${guess}, 198.51.100.7`],
  ])('behind %s, a made-up forwarded address gains no tries', async (_, TRUST_PROXY, chain) => {
    const { signIn } = await clubWithJo({ TRUST_PROXY });
    const from = (forwarded: string) => ({ headers: { 'x-forwarded-for': forwarded } });
    for (let guess = 0; guess < 10; guess++) await signIn({ password: 'x' }, from(chain(guess)));

    expect((await signIn({}, from(chain(99)))).statusCode).toBe(429);
    expect((await signIn({}, from('192.0.2.1'))).statusCode).toBe(TRUST_PROXY === '1' ? 200 : 429);
  });

  test.each([
    ['http://localhost:3000', undefined],
    ['https://rugby.example.org', true],
  ])(
    'at %s, gives a browser only a cookie that scripts cannot read',
    async (PUBLIC_URL, secure) => {
      const { signIn } = await clubWithJo({ PUBLIC_URL });

      const reply = await signIn({ client: 'web' });

      expect(reply.json()).not.toHaveProperty('token');
      const cookies = reply.cookies.filter(({ value }) => value);
      expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict', path: '/' }]);
      expect(cookies[0].secure).toBe(secure);
      expect(reply.headers['cache-control']).toBe('no-store');
    },
  );
});

describe('a sign-in ends', () => {
  test('at sign-out, on that device alone', async () => {
    const { club, jo, signIn } = await clubWithJo();
    const { name, value } = (await signIn({ client: 'web' })).cookies.find((it) => it.value);
    const asBrowser = (url: string, payload: object) =>
      club.app.inject({ method: 'POST', url, payload, cookies: { [name]: value } });
    expect((await asBrowser('/api/sync', syncRequest(jo.userId))).statusCode).toBe(200);

    const { cookies } = await asBrowser('/api/sign-out', {});
    expect(cookies).toContainEqual(expect.objectContaining({ name, value: '' }));

    expect((await asBrowser('/api/sync', syncRequest(jo.userId))).statusCode).toBe(401);
    expect(await syncStatus(club, jo)).toBe(200);
  });

  test('90 days after its last use', async () => {
    const { club, jo } = await clubWithJo();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      await club.clock.advance(days * DAY);
      expect(await syncStatus(club, jo)).toBe(status);
    }
  });

  test('on every other device when the password changes', async () => {
    const { club, jo, signIn } = await clubWithJo();
    const password = 'quite another password';
    const change = (current: string) =>
      club.call('POST', '/api/change-password', jo.token, { current, password, client: 'phone' });
    expect((await change('guess')).body).toMatchObject({ code: 'wrongCredentials' });

    const { body: renewed } = await change(PASSWORD);

    expect([await syncStatus(club, jo), await syncStatus(club, renewed)]).toEqual([401, 200]);
    expect((await signIn()).statusCode).toBe(401);
    expect((await signIn({ password })).statusCode).toBe(200);
  });

  test('when the account is removed, also one that was being made just then', async () => {
    const { club, jo, signIn } = await clubWithJo();
    const link = await linkFor(club, jo.userId);

    await write(club.services, club.programId, (tx) => removeAccount(tx, jo.userId));

    const racing = await club.signIn({ ...jo, programId: club.programId });
    expect([await syncStatus(club, jo), await syncStatus(club, racing)]).toEqual([401, 401]);
    expect((await signIn()).json().code).toBe('noProgram');
    expect((await choosePassword(club, link)).status).toBe(410);
    expect(await club.read((rows) => rows.all('teams')[0].coachIds)).toEqual([club.admin.userId]);
  });
});
