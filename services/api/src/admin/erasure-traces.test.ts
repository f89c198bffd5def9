import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writing } from '@gainline/shared/protocol/command';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, onTestFinished, test } from 'vitest';
import { connectSqlite, migrated, sqliteFileIn } from '../db/open-database';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';
import { TestClub } from '../testing/test-club';

const erase = (club, id) => club.call('DELETE', `/api/admin/players/${id}`, club.admin.token);

test('an erased name is in none of the files of the SQLite database', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'gainline-erasure-'));
  const database = await migrated(connectSqlite(sqliteFileIn(folder)));
  const club = await TestClub.on({ ...database, drop: () => database.db.destroy() });
  onTestFinished(() => club.close().then(() => rm(folder, { recursive: true })));
  Object.assign(club, await club.addProgram('Harbour RFC', 'Alex Reid'));
  const { player } = await stockClub(club);
  const filesWithName = async () => {
    const names = await readdir(folder);
    const texts = await Promise.all(names.map((name) => readFile(join(folder, name), 'latin1')));
    return names.filter((_, index) => /noor/i.test(texts[index]));
  };
  expect(await filesWithName()).toContain('gainline.db-wal');

  await erase(club, player.id);

  expect(await filesWithName()).toEqual([]);
});

test.each(['in', 'out'])(
  "a phone that was signed %s forgets its notes and refused work about the player, and no other's",
  async (signed) => {
    const club = await openClub();
    const { player, sealId } = await stockClub(club);
    const kit = await club.addPlayer('Kit Rao');
    const phone = await TestPhone.of(club, club.admin);
    await phone.engine.notes.set(`seal-choices-${sealId}`, { summary: 'Noor leads well.' });
    await phone.engine.notes.set(`about-${kit}`, 'Kit is quick.');
    for (const [playerId, text] of [
      [player.id, 'Noor to tackle low'],
      [kit, 'Kit to pass long'],
    ]) {
      const payload = { id: randomUUID(), playerId, text, dueDate: null };
      await phone.tap(writing({ table: 'goals', op: 'insert', payload }));
    }
    phone.network = (deliver, request) => {
      request.groups = request.groups.map(([entry]) => [{ ...entry, op: 'nonsense' }]);
      return deliver();
    };
    await phone.sync();
    expect(phone.engine.status.notices).toHaveLength(2);
    if (signed === 'out') await phone.engine.signOut();

    await erase(club, player.id);
    await phone.restart();
    await phone.sync();

    const stored = (await phone.storage.getMany(await phone.storage.keys())).join();
    expect(stored).not.toMatch(/noor/i);
    expect(stored).toMatch(/Kit to pass long/);
    expect(phone.engine.notes.names()).toEqual([`about-${kit}`]);
  },
);
