import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pathwaySchema } from '@gainline/shared/pathway/pathway';
import { playerSignedInSchema, ticketSchema } from '@gainline/shared/pathway/player-sign-in';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSignIn } from '../accounts/sign-ins';
import { mailFolder } from '../mail/mailer';
import { startMailServer, type MailServer } from '../testing/mail-server';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';
import { issueCode } from './sign-in';
import { addSharedPlayer, codeIn, noor, takeMailedCode } from './testing/pathway-club';

type Reply = Awaited<ReturnType<TestClub['call']>>;

const MINUTE = 60_000;
const mismatch = {
  status: 401,
  body: { code: 'mismatch', message: 'Those details did not match. Check them and try again.' },
};

const requestCode = (club: TestClub, email = noor.email): Promise<Reply> =>
  club.call('POST', '/api/player/request-code', undefined, { email });

const verifyCode = (club: TestClub, code: string, email = noor.email): Promise<Reply> =>
  club.call('POST', '/api/player/verify-code', undefined, { email, code });

const verifyDob = (club: TestClub, ticket: string, who = noor): Promise<Reply> =>
  club.call('POST', '/api/player/verify-dob', undefined, { ...who, ticket, client: 'phone' });

const otherThan = (code: string): string => (code === '000000' ? '000001' : '000000');

async function mailedCode(club: TestClub): Promise<string> {
  await requestCode(club);
  return takeMailedCode(club);
}

async function ticketFor(club: TestClub, code: string, email = noor.email): Promise<string> {
  return ticketSchema.parse((await verifyCode(club, code, email)).body).ticket;
}

async function nameSeenBy(club: TestClub, signedIn: Reply): Promise<string> {
  const { token } = playerSignedInSchema.parse(signedIn.body);
  return pathwaySchema.parse((await club.call('GET', '/api/pathway', token)).body).player.name;
}

async function clubWithNoor(environment?: NodeJS.ProcessEnv): Promise<TestClub> {
  const club = await openClub({ environment });
  await addSharedPlayer(club);
  return club;
}

async function openMailServer(gate?: Promise<void>): Promise<MailServer> {
  const server = await startMailServer(gate);
  onTestFinished(server.close);
  return server;
}

test('a code sent over SMTP, and the date of birth, open the pathway', async () => {
  const { SMTP_URL, inbox } = await openMailServer();
  const club = await clubWithNoor({ SMTP_URL, MAIL_FROM: 'Harbour <club@example.org>' });
  await requestCode(club, ' Noor@Example.org ');
  const mail = await vi.waitUntil(() => inbox[0], 5000);

  expect(mail.to).toEqual([noor.email]);
  expect(mail.raw).toContain('From: Harbour <club@example.org>');
  const ticket = await ticketFor(club, codeIn(mail.raw) ?? '');
  expect(await nameSeenBy(club, await verifyDob(club, ticket))).toBe('Noor Haddad');
});

test('known and unknown addresses get one reply, which does not wait for the mail', async () => {
  let letMailIn = (): void => {};
  const { SMTP_URL, inbox } = await openMailServer(new Promise((open) => (letMailIn = open)));
  const club = await clubWithNoor({ SMTP_URL });

  expect(await requestCode(club, 'nobody@example.org')).toEqual({ status: 200, body: {} });
  expect(await requestCode(club)).toEqual({ status: 200, body: {} });
  expect(await club.services.db.selectFrom('playerCodes').selectAll().execute()).toHaveLength(2);
  letMailIn();
  await club.app.close();
  expect(inbox.map(({ to }) => to)).toEqual([[noor.email]]);
});

test('a mail that cannot be sent is reported, and the reply stays the same', async () => {
  const club = await clubWithNoor();
  club.services.settings.dataFolder = join(club.services.settings.dataFolder, 'x'.repeat(300));
  expect(await requestCode(club)).toEqual({ status: 200, body: {} });
  await vi.waitUntil(() => club.faults.length === 1);
  club.services.settings.dataFolder = join(club.services.settings.dataFolder, '..');
});

test('with no SMTP server the mail goes to a private folder, and the code is stored hashed', async () => {
  const club = await clubWithNoor();
  const folder = mailFolder(club.services.settings);
  await requestCode(club);
  const name = await vi.waitUntil(async () => (await readdir(folder).catch(() => []))[0], 5000);

  expect((await stat(folder)).mode & 0o077).toBe(0);
  expect((await stat(join(folder, name))).mode & 0o077).toBe(0);
  const stored = await club.services.db.selectFrom('playerCodes').selectAll().execute();
  expect(stored).toMatchObject([{ codeHash: expect.stringMatching(/^\$argon2id/) }]);
});

test('a wrong e-mail, code, ticket or date gives one identical error', async () => {
  const club = await clubWithNoor();
  const code = await mailedCode(club);
  expect(await verifyCode(club, code, 'nobody@example.org')).toEqual(mismatch);
  expect(await verifyCode(club, otherThan(code))).toEqual(mismatch);
  expect(await verifyDob(club, 'no ticket')).toEqual(mismatch);
  const ticket = await ticketFor(club, code);
  expect(await verifyDob(club, ticket, { ...noor, dob: '2001-05-18' })).toEqual(mismatch);
  expect((await verifyDob(club, ticket)).status).toBe(200);
});

test("one address's ticket does not open another's pathway", async () => {
  const club = await clubWithNoor();
  const tom = { email: 'tom@example.org', dob: '1999-01-01' };
  await addSharedPlayer(club, 'Tom Reilly', tom);
  expect(await verifyDob(club, await ticketFor(club, await mailedCode(club)), tom)).toEqual(
    mismatch,
  );
});

test('a code lasts 10 minutes, and a new one ends the last', async () => {
  const club = await clubWithNoor();
  const expired = await mailedCode(club);
  await club.clock.advance(10 * MINUTE);
  expect(await verifyCode(club, expired)).toEqual(mismatch);

  const [replaced, latest] = [await mailedCode(club), await mailedCode(club)];
  await club.clock.advance(10 * MINUTE - 1);
  expect(await verifyCode(club, replaced)).toEqual(mismatch);
  expect((await verifyCode(club, latest)).status).toBe(200);
});

test('a code and a ticket each work once, also when sent twice at once', async () => {
  const club = await clubWithNoor();
  const code = await mailedCode(club);
  const tickets = await Promise.all([verifyCode(club, code), verifyCode(club, code)]);
  expect(tickets.map(({ status }) => status).sort()).toEqual([200, 401]);

  const { ticket } = ticketSchema.parse(tickets.find(({ status }) => status === 200)?.body);
  const signIns = await Promise.all([verifyDob(club, ticket), verifyDob(club, ticket)]);
  expect(signIns.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test.each([noor.email, 'nobody@example.org'])(
  'of twenty wrong codes sent at once for %s, five are checked',
  async (email) => {
    const club = await clubWithNoor();
    const code = await issueCode(club.services, email);
    const tries = Array.from({ length: 20 }, () => verifyCode(club, otherThan(code), email));
    const statuses = (await Promise.all(tries)).map(({ status }) => status);
    expect(statuses.filter((status) => status === 401)).toHaveLength(5);
    expect(statuses.filter((status) => status === 429)).toHaveLength(15);
    expect((await verifyCode(club, code, email)).status).toBe(429);
  },
);

test('the lock lasts 15 minutes from the fifth wrong try, and a new code does not lift it', async () => {
  const club = await clubWithNoor();
  for (let tries = 0; tries < 5; tries++) {
    await club.clock.advance(3 * MINUTE);
    expect(await verifyCode(club, otherThan(await mailedCode(club)))).toEqual(mismatch);
  }
  await club.clock.advance(15 * MINUTE - 1);
  const code = await mailedCode(club);
  expect((await verifyCode(club, code)).status).toBe(429);
  await club.clock.advance(1);
  expect((await verifyCode(club, code)).status).toBe(200);
});

test.each([
  [2, 200],
  [3, 429],
])('after two wrong codes and %i wrong dates, the right date gets %i', async (dates, status) => {
  const club = await clubWithNoor();
  const code = await mailedCode(club);
  await verifyCode(club, otherThan(code));
  await verifyCode(club, otherThan(code));
  const ticket = await ticketFor(club, code);
  for (let tries = 0; tries < dates; tries++) {
    expect(await verifyDob(club, ticket, { ...noor, dob: '2000-01-01' })).toEqual(mismatch);
  }
  expect((await verifyDob(club, ticket)).status).toBe(status);
});

test.each([noor.email, 'nobody@example.org'])('a sixth code for %s is refused', async (email) => {
  const club = await clubWithNoor();
  const replies = await Promise.all(Array.from({ length: 6 }, () => requestCode(club, email)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

test('players who share an address, in one program or two, are told apart by date of birth', async () => {
  const club = await clubWithNoor();
  const { admin, teamId } = await club.addProgram('Oakmere RFC', 'Pat Lane');
  await addSharedPlayer(club, 'Sami Haddad', { ...noor, dob: '2003-02-01' });
  await addSharedPlayer(club, 'Lina Haddad', { ...noor, dob: '1998-11-30', teamId }, admin);

  const names = [];
  for (const dob of ['2003-02-01', '1998-11-30', noor.dob]) {
    const ticket = await ticketFor(club, await mailedCode(club));
    names.push(await nameSeenBy(club, await verifyDob(club, ticket, { ...noor, dob })));
  }
  expect(names).toEqual(['Sami Haddad', 'Lina Haddad', 'Noor Haddad']);
});

test('twins who share an address get neither pathway, and are told what to do', async () => {
  const club = await clubWithNoor();
  await addSharedPlayer(club, 'Sami Haddad');
  const ticket = await ticketFor(club, await mailedCode(club));
  expect(await verifyDob(club, ticket)).toMatchObject({ body: { code: 'notToldApart' } });
});

test('a minor gets no mail, no sign-in and no pathway, whatever the flags say', async () => {
  const club = await openClub();
  const child = { email: 'kit@example.org', dob: '2009-01-10' };
  const subjectId = await club.addPlayer('Kit Young', child);
  await club.services.db.updateTable('players').set({ pathwayShared: 1 }).execute();

  const ticket = await ticketFor(club, await issueCode(club.services, child.email), child.email);
  expect(await verifyDob(club, ticket, child)).toEqual(mismatch);
  const { programId } = club;
  const token = await startSignIn(club.services, { programId, subjectId, kind: 'player' });
  expect((await club.call('GET', '/api/pathway', token)).status).toBe(403);

  await requestCode(club, child.email);
  await club.app.close();
  expect(await readdir(club.services.settings.dataFolder)).not.toContain('mail');
});

test('an adult whose pathway is not shared cannot sign in', async () => {
  const club = await openClub();
  await club.addPlayer('Noor Haddad', noor);
  const ticket = await ticketFor(club, await issueCode(club.services, noor.email));
  expect(await verifyDob(club, ticket)).toEqual(mismatch);
});
