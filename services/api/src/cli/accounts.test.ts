import { expect, test } from 'vitest';
import { PASSWORD, post, setUp, setUpDetails, syncOver, tokenIn } from '../testing/api-client';
import { buildCommandFirst, Gainline } from '../testing/gainline-process';

buildCommandFirst();

async function runningClub() {
  const gainline = await Gainline.install();
  const server = await gainline.serve();
  const choosePassword = (output: string, password = PASSWORD) =>
    post(`${server.url}/api/choose-password`, {
      token: tokenIn(output),
      password,
      client: 'phone',
    });
  return { gainline, url: server.url, admin: await setUp(server), choosePassword };
}

test('add-coach issues an account beside a running server, or says why not', async () => {
  const { gainline, url, admin, choosePassword } = await runningClub();
  const addJo = (team: string, email = 'Jo@Example.org') =>
    gainline.run('add-coach', '--name', 'Jo Marsh', '--email', email, '--team', team);

  expect(await addJo('U12')).toMatchObject({
    status: 1,
    output: expect.stringMatching(/--team "U18"/),
  });
  expect(await addJo('U18', 'jo')).toMatchObject({
    status: 1,
    output: expect.stringMatching(/Enter an e-mail address/),
  });

  const { body: jo } = await choosePassword((await addJo('U18')).output);
  expect(jo).toMatchObject({ name: 'Jo Marsh', email: 'jo@example.org' });
  expect((await syncOver(url, jo)).rows.teams).toMatchObject([{ name: 'U18' }]);
  expect((await addJo('U18')).output).toMatch(/already uses this e-mail/);

  const headers = { authorization: `Bearer ${admin.token}` };
  await fetch(`${url}/api/admin/accounts/${jo.userId}`, { method: 'DELETE', headers });
  expect(await addJo('U18')).toMatchObject({ status: 0 });
  expect((await addJo('U18')).output).toContain('already uses this e-mail');
});

test('reset-password ends the old password and its sign-ins', async () => {
  const { gainline, url, admin, choosePassword } = await runningClub();
  expect((await gainline.run('reset-password', 'nobody@example.org')).status).toBe(1);

  const { output } = await gainline.run('reset-password', admin.email);

  expect((await post(`${url}/api/sync`, {}, admin.token)).status).toBe(401);
  expect((await post(`${url}/api/sign-in`, setUpDetails)).status).toBe(401);
  expect((await choosePassword(output, 'quite another password')).status).toBe(200);
});

test('add-program sets up a second program that sees nothing of the first', async () => {
  const { gainline, url } = await runningClub();
  const token = tokenIn((await gainline.run('add-program')).output);
  const oakmere = { programName: 'Oakmere', name: 'Pat Lowe', email: 'pat@example.org', token };

  const { body: pat } = await post(`${url}/api/set-up`, { ...setUpDetails, ...oakmere });

  expect((await syncOver(url, pat)).rows).toMatchObject({
    programs: [{ name: 'Oakmere' }],
    users: [{ name: 'Pat Lowe' }],
  });
});
