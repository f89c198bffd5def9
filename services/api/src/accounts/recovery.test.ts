import { expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD, tokenIn } from '../testing/api-client';
import { startMailServer } from '../testing/mail-server';
import { openClub } from '../testing/open-club';

const email = 'jo@example.org';
const client = 'phone';

async function clubWithInvitedJo() {
  const { SMTP_URL, inbox, close } = await startMailServer();
  onTestFinished(close);
  const club = await openClub({ environment: { SMTP_URL } });
  const post = (path, body) => club.call('POST', `/api/${path}`, undefined, { client, ...body });
  const asAdmin = (method, path, body) =>
    club.call(method, `/api/admin/${path}`, club.admin.token, body);
  const jo = { name: 'Jo Marsh', email, role: 'coach', teamIds: [club.teamId] };
  const issued = (await asAdmin('POST', 'accounts', jo)).body;
  const { accounts } = (await asAdmin('GET', 'overview')).body;
  const mailedToken = async (index) => tokenIn((await vi.waitUntil(() => inbox[index], 5000)).raw);
  const { id } = accounts.find((account) => account.email === email);
  return { club, inbox, post, asAdmin, issued, mailedToken, id, jo, close };
}

test('an invitation is mailed, and its link says when it has been used', async () => {
  const { inbox, post, issued, mailedToken } = await clubWithInvitedJo();
  const token = await mailedToken(0);
  expect(issued).toEqual({ mailed: true, link: expect.stringContaining(token) });
  expect(inbox[0].to).toEqual([email]);

  expect((await post('check-link', { token })).status).toBe(200);
  expect((await post('choose-password', { token, password: PASSWORD })).status).toBe(200);
  expect((await post('check-link', { token })).body.code).toBe('linkUsed');
});

test('the admin still gets the link when the mail cannot be sent', async () => {
  const { club, asAdmin, jo, close } = await clubWithInvitedJo();
  await close();
  const reply = await asAdmin('POST', 'accounts', { ...jo, email: 'al@example.org' });
  expect(reply.body).toEqual({ mailed: false, link: expect.stringContaining('token=') });
  expect(club.faults.splice(0)).toHaveLength(1);
});

test('asking for a link answers a stranger and a coach alike, and harms nothing', async () => {
  const { inbox, post, mailedToken } = await clubWithInvitedJo();
  const statuses = [];
  for (let round = 0; round < 4; round++) {
    const stranger = await post('forgot-password', { email: 'nobody@example.org' });
    expect(await post('forgot-password', { email })).toEqual(stranger);
    statuses.push(stranger.status);
  }
  expect(statuses).toEqual([200, 200, 200, 429]);
  await mailedToken(3);
  expect(inbox.flatMap(({ to }) => to)).toEqual([email, email, email, email]);
  expect((await post('check-link', { token: await mailedToken(0) })).status).toBe(200);
});

test('a new password lifts the lock, and ends the old one, its sign-ins and other links', async () => {
  const { club, post, mailedToken } = await clubWithInvitedJo();
  const old = await post('choose-password', { token: await mailedToken(0), password: PASSWORD });
  for (let guess = 0; guess < 10; guess++) await post('sign-in', { email, password: 'wrong' });
  expect((await post('sign-in', { email, password: PASSWORD })).status).toBe(429);

  await post('forgot-password', { email });
  await post('forgot-password', { email });
  const [token, spare] = [await mailedToken(1), await mailedToken(2)];
  await post('choose-password', { token, password: 'another long password' });

  expect((await post('sign-in', { email, password: 'another long password' })).status).toBe(200);
  expect((await post('sign-in', { email, password: PASSWORD })).status).toBe(401);
  expect((await club.call('GET', '/api/admin/overview', old.body.token)).status).toBe(401);
  expect((await post('check-link', { token: spare })).status).toBe(410);
});

test('correcting an e-mail ends the links that went to the old one', async () => {
  const { club, post, asAdmin, id, mailedToken } = await clubWithInvitedJo();
  const correct = (change) => asAdmin('PATCH', `accounts/${id}`, change);
  const token = await mailedToken(0);

  await correct({ name: 'Jo March' });
  expect((await correct({ name: 'Alex', email: club.admin.email })).body.code).toBe('emailTaken');
  expect((await post('check-link', { token })).status).toBe(200);

  await correct({ email: ' Jo.March@example.org' });
  expect((await post('check-link', { token })).status).toBe(410);
  expect((await asAdmin('GET', 'overview')).body.accounts).toContainEqual(
    expect.objectContaining({ id, name: 'Jo March', email: 'jo.march@example.org' }),
  );
});

test("the program's name and zone are corrected one at a time", async () => {
  const club = await openClub();
  const correct = (change) => club.call('PATCH', '/api/admin/program', club.admin.token, change);
  await correct({ name: 'Kaikōura RFC' });
  await correct({ timeZone: 'Pacific/Auckland' });
  expect((await correct({ timeZone: 'Mars/Olympus' })).status).toBe(400);
  expect(await club.read((rows) => rows.all('programs'))).toMatchObject([
    { name: 'Kaikōura RFC', timeZone: 'Pacific/Auckland' },
  ]);
});
