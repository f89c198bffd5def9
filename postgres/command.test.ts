import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import {
  newPlayerEntry,
  post,
  setUp,
  signInAsAdmin,
  syncOver,
} from '@gainline/api/testing/api-client';
import { buildCommandFirst, Gainline } from '@gainline/api/testing/gainline-process';
import { openTestDatabase } from '@gainline/api/testing/test-database';
import { expect, onTestFinished, test } from 'vitest';

buildCommandFirst();

async function onEmptyDatabase() {
  const { url, pool, drop } = await openTestDatabase();
  onTestFinished(drop);
  const empty = () => pool.query('drop schema public cascade; create schema public');
  await empty();
  return { url, pool, empty, gainline: await Gainline.install({ DATABASE_URL: url }) };
}

test('two servers start at once on an empty database, and stop cleanly', async () => {
  const { gainline } = await onEmptyDatabase();

  const servers = await Promise.all([gainline.serve(), gainline.serve()]);

  for (const { stop } of servers) expect((await stop()).status).toBe(0);
});

test('a dump is restored with pg_restore and after-restore, and an erasure since then stands', async () => {
  const { url, empty, gainline } = await onEmptyDatabase();
  const server = await gainline.serve();
  const admin = await setUp(server);
  const [kit, noor] = ['Kit Rao', 'Noor Haddad'].map((name) => newPlayerEntry(admin.teamId, name));
  const { epoch } = await syncOver(server.url, admin, [kit, noor]);
  const dump = join(gainline.folder, 'friday.dump');
  expect((await gainline.run('backup')).output).toContain('pg_dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, url]);
  const headers = { authorization: `Bearer ${admin.token}` };
  await fetch(`${server.url}/api/admin/players/${noor.payload.id}`, { method: 'DELETE', headers });
  await server.stop();

  await empty();
  execFileSync('pg_restore', ['--single-transaction', '--no-owner', `--dbname=${url}`, dump]);
  expect((await gainline.run('after-restore')).status).toBe(0);

  const restored = await gainline.serve();
  expect((await post(`${restored.url}/api/sync`, {}, admin.token)).status).toBe(401);
  const reply = await syncOver(restored.url, await signInAsAdmin(restored.url));
  expect(reply.rows.players).toMatchObject([{ name: 'Kit Rao' }]);
  expect(reply.epoch).not.toBe(epoch);
});

test('a database from a newer Gainline is refused', async () => {
  const { pool, gainline } = await onEmptyDatabase();
  await (await gainline.serve()).stop();
  await pool.query('insert into "formatVersions" values (999)');

  await expect(gainline.serve()).rejects.toThrow('Nothing was changed. Run a newer Gainline.');
});
