import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { newPlayerEntry, setUp, syncOver } from '@gainline/api/testing/api-client';
import { buildCommandFirst, Gainline } from '@gainline/api/testing/gainline-process';
import { openSocket } from '@gainline/api/testing/sockets';
import { openTestDatabase } from '@gainline/api/testing/test-database';
import { expect, onTestFinished, test, vi } from 'vitest';

buildCommandFirst();

/** A server whose connections can drop everything and tell neither end, as a firewall does. */
async function serveThroughRelay() {
  const database = await openTestDatabase();
  onTestFinished(database.drop);
  const target = new URL(database.url);
  const links = [];
  const relay = { database, links, silenceAt: undefined };

  const listener = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host: target.hostname, port: target.port || 5432, allowHalfOpen: true });
    const link = { silent: false, listens: false, ends: [near, far] };
    links.push(link);
    near.on('data', (bytes) => {
      link.listens ||= bytes.includes('LISTEN');
      if (relay.silenceAt && bytes.includes(relay.silenceAt)) {
        link.silent = true;
        relay.silenceAt = undefined;
      }
    });
    for (const [from, to] of [link.ends, [far, near]]) {
      from.on('data', (bytes) => link.silent || to.write(bytes));
      for (const event of ['end', 'error']) from.on(event, () => link.silent || to.end());
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => {
    listener.close();
    for (const end of links.flatMap(({ ends }) => ends)) end.destroy();
  });

  const url = Object.assign(new URL(target), { host: `127.0.0.1:${listener.address().port}` });
  const server = await (await Gainline.install({ DATABASE_URL: url.href })).serve();
  return { relay, server, admin: await setUp(server) };
}

test("connections that fall silent, one with the program's lock, are replaced", async () => {
  const { relay, server, admin } = await serveThroughRelay();
  const other = await (await Gainline.install({ DATABASE_URL: relay.database.url })).serve();
  const { heard } = await openSocket(server.url, { token: admin.token });
  const push = (url, name) => syncOver(url, admin, [newPlayerEntry(admin.teamId, name)]);
  relay.links.find(({ listens }) => listens).silent = true;
  relay.silenceAt = 'insert into "players"';

  const stuck = push(server.url, 'Kit Rao');
  await vi.waitUntil(() => !relay.silenceAt, 10_000);
  const replies = await Promise.all([stuck, push(server.url, 'Noor Haddad')]);

  expect(replies.map(({ verdicts }) => verdicts[0].status)).toEqual(['applied', 'applied']);
  expect((await syncOver(server.url, admin)).rows.players).toHaveLength(2);
  await vi.waitUntil(() => relay.links.some(({ listens, silent }) => listens && !silent), 20_000);
  heard.length = 0;
  await vi.waitFor(() => push(other.url, 'Sam Ito').then(() => expect(heard).not.toEqual([])), {
    timeout: 20_000,
    interval: 500,
  });
  expect((await server.stop()).output).toContain('PostgreSQL has not answered for 18 s');
  expect((await other.stop()).output).not.toContain('connection lost');
}, 120_000);

test('a stop does not wait for silent connections', async () => {
  const { relay, server, admin } = await serveThroughRelay();
  relay.silenceAt = 'insert into "players"';
  const stuck = syncOver(server.url, admin, [newPlayerEntry(admin.teamId, 'Kit Rao')]);
  const cutOff = expect(stuck).rejects.toThrow();
  await vi.waitUntil(() => !relay.silenceAt, 10_000);
  for (const link of relay.links) link.silent = true;

  const { status, output } = await server.stop();

  expect(status).toBe(0);
  expect(output).not.toContain('has not answered');
  await cutOff;
});
