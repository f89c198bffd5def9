import { syncReplySchema } from '@gainline/shared/protocol/sync';
import { expect, test } from 'vitest';
import { newPlayerEntry, syncRequest } from '../testing/api-client';
import { openClub } from '../testing/open-club';

/** Makes the database give the error that it gives on a full disk. Returns a way to make room. */
async function fillDisk({ sqlite, pool }) {
  if (sqlite) {
    sqlite.pragma('max_page_count = 1');
    return () => sqlite.pragma('max_page_count = 1000000');
  }
  await pool.query(`
    create function full_disk() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create trigger full_disk before insert on players execute function full_disk()`);
  return () => pool.query('drop function full_disk cascade');
}

test('a full disk is named to the phone, the log and /health, until a write succeeds', async () => {
  const club = await openClub();
  const squad = Array.from({ length: 200 }, (_, n) => newPlayerEntry(club.teamId, `Player ${n}`));
  const push = () =>
    club.call('POST', '/api/sync', club.admin.token, syncRequest(club.admin.userId, squad));
  const makeRoom = await fillDisk(club.database);

  const diskFull = { status: 503, body: { message: expect.stringContaining('disk is full') } };
  expect(await push()).toMatchObject(diskFull);
  expect(await club.call('GET', '/health')).toMatchObject(diskFull);
  expect(club.faults).toEqual([expect.stringMatching(/^The disk is full/)]);

  await makeRoom();
  expect(syncReplySchema.parse((await push()).body).verdicts.map(({ status }) => status)).toEqual(
    squad.map(() => 'applied'),
  );
  expect((await club.call('GET', '/health')).status).toBe(200);
});
