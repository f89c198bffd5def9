import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../db/open-database';
import { noor } from '../pathway/testing/pathway-club';
import { newPlayerEntry, post, setUp, syncOver, syncRequest } from '../testing/api-client';
import { buildCommandFirst, Gainline } from '../testing/gainline-process';
import { openSocket } from '../testing/sockets';
import { openTestDatabase } from '../testing/test-database';

buildCommandFirst();

test('a new server offers set-up until a program exists, and keeps its files private', async () => {
  const gainline = await Gainline.install();
  const first = await gainline.serve();
  expect((await fetch(`${first.url}/health`)).status).toBe(200);
  await setUp(first);
  await first.stop();

  expect((await gainline.serve()).output).not.toContain('set-up');
  expect(statSync(sqliteFileIn(gainline.folder)).mode & 0o077).toBe(0);
});

test('a second server on one data folder is refused, and the first carries on', async () => {
  const gainline = await Gainline.install();
  const first = await gainline.serve();

  expect(await gainline.run('serve')).toEqual({
    status: 1,
    output: `Gainline is already running on ${gainline.folder}. Stop it first.\n`,
  });
  await expect(setUp(first)).resolves.toMatchObject({ name: 'Alex Reid' });
});

test('a busy port is named, with what to do', async () => {
  const { port } = new URL((await (await Gainline.install()).serve()).url);

  expect(await (await Gainline.install({ PORT: port })).run('serve')).toEqual({
    status: 1,
    output: `Cannot listen on 127.0.0.1:${port}: another program is using that port. Stop it, or set PORT to a free one.\n`,
  });
});

test('every wrong setting is named, and no password is printed', async () => {
  const wrong = {
    PORT: 'eighty',
    PUBLIC_URL: 'rugby.example.org',
    DATABASE_URL: 'mysql://club:secret@127.0.0.1/club',
    TRUST_PROXY: 'true',
  };
  const { status, output } = await (await Gainline.install(wrong)).run('serve');

  expect(status).toBe(1);
  expect(output.match(/^\w+(?= is wrong\. Give)/gm)).toEqual(Object.keys(wrong));
  expect(output).not.toContain('secret');
});

test('a database from a newer Gainline is refused and left as it was', async () => {
  const gainline = await Gainline.install();
  await (await gainline.serve()).stop();
  const file = sqliteFileIn(gainline.folder);
  new Sqlite(file).exec('insert into formatVersions values (999)').close();
  const before = readFileSync(file);

  expect(await gainline.run('serve')).toEqual({
    status: 1,
    output: expect.stringContaining('Nothing was changed. Run a newer Gainline.'),
  });
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a stop finishes the request in hand, and waits for no socket or stalled client', async () => {
  const server = await (await Gainline.install()).serve();
  const admin = await setUp(server);
  const { socket } = await openSocket(server.url, { token: admin.token });
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));

  const body = JSON.stringify(syncRequest(admin.userId, [newPlayerEntry(admin.teamId, 'Kit Rao')]));
  async function beginRequest() {
    const client = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
    client.write(
      `POST /api/sync HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer ${admin.token}\r\n` +
        `content-type: application/json\r\ncontent-length: ${body.length}\r\nexpect: 100-continue\r\n\r\n`,
    );
    await once(client, 'data');
    return client;
  }
  const [inHand] = await Promise.all([beginRequest(), beginRequest()]);

  const stopped = server.stop('SIGINT');
  expect(await dropped).toBe('transport close');
  void server.stop('SIGINT');
  inHand.write(body);

  expect((await inHand.toArray()).join('')).toMatch(/^HTTP\/1.1 200[^]*"applied"/);
  expect((await stopped).status).toBe(0);
});

test('killing the server 30 times under load loses no acknowledged write', async () => {
  const database = await openTestDatabase();
  onTestFinished(() => database.drop());
  const gainline = await Gainline.install({ DATABASE_URL: database.url });
  let server = await gainline.serve();
  const admin = await setUp(server);
  const acknowledged = new Set<string>();
  const newBatch = () => ['Kit', 'Noor', 'Sam'].map((name) => newPlayerEntry(admin.teamId, name));
  const phones = Array.from({ length: 4 }, () => ({ unsent: newBatch() }));

  async function sendBatch(phone: (typeof phones)[number]): Promise<void> {
    const { verdicts } = await syncOver(server.url, admin, phone.unsent, { pageSize: 1 });
    for (const { status } of verdicts) expect(['applied', 'duplicate']).toContain(status);
    for (const { payload } of phone.unsent) acknowledged.add(payload.id);
    phone.unsent = newBatch();
  }

  for (let kill = 0; kill < 30; kill++) {
    await Promise.all(phones.map(sendBatch));
    const load = phones.map(async (phone) => {
      for (;;) await sendBatch(phone);
    });
    const cutOff = Promise.allSettled(load);
    await sleep(kill * 2);
    await server.stop('SIGKILL');
    for (const ending of await cutOff) expect(ending.reason).toBeInstanceOf(TypeError);
    server = await gainline.serve();
  }
  await Promise.all(phones.map(sendBatch));

  const { rows } = await syncOver(server.url, admin);
  expect(rows.players.map(({ id }) => id).sort()).toEqual([...acknowledged].sort());
}, 600_000);

test('a mail server that never answers does not hold up a stop', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silent.close());
  await once(silent, 'listening');
  const gainline = await Gainline.install({
    SMTP_URL: `smtp://127.0.0.1:${silent.address().port}`,
  });
  const server = await gainline.serve();
  const admin = await setUp(server);
  const added = newPlayerEntry(admin.teamId, 'Noor Haddad');
  Object.assign(added.payload, noor);
  const sharing = { id: added.payload.id, shareWith: noor.email };
  const shared = { ...added, id: randomUUID(), op: 'update', stamp: 2, payload: sharing };
  await syncOver(server.url, admin, [added, shared]);
  const mailing = once(silent, 'connection');
  await post(`${server.url}/api/player/request-code`, { email: noor.email });
  await mailing;

  const { status, output } = await server.stop();

  expect(status).toBe(0);
  expect(output).toContain('Stopped without waiting');
  expect(output).not.toContain('Greeting never received');
});
