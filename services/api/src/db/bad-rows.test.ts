import { randomUUID } from 'node:crypto';
import { writing } from '@gainline/shared/protocol/command';
import { tableNames } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, onTestFinished, test, vi } from 'vitest';
import { write } from '../ledger/ledger';
import { newPlayerEntry } from '../testing/api-client';
import { backUp } from '../testing/back-up';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';
import { runDueWork } from '../timers';
import { untyped } from './schema';

const HALF_AN_EMOJI = '\ud83c';
const broken = (length) => 'x'.repeat(length - 1) + HALF_AN_EMOJI;
const mended = (length) => `${'x'.repeat(length - 1)}\ufffd`;

function watchLog() {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  return log;
}

test('half an emoji becomes one character, from a coach, a player or the server itself', async () => {
  const club = await openClub();
  const { player } = await stockClub(club);
  const phone = await TestPhone.of(club, club.admin);
  const entry = newPlayerEntry(club.teamId, broken(80));
  const goal = { id: randomUUID(), text: `🏉${HALF_AN_EMOJI}`, dueDate: null };

  await phone.tap(writing(entry));
  await club.call('POST', '/api/pathway/goals', player.token, goal);
  await write(club.services, club.programId, async (tx) => {
    const team = await tx.read((rows) => rows.get('teams', club.teamId));
    tx.put({ table: 'teams', row: { ...team, name: broken(20) } });
  });
  await phone.sync();

  expect(phone.engine.status).toMatchObject({ pending: 0, skippedRows: 0 });
  expect(phone.rows.get('players', entry.payload.id).name).toBe(mended(80));
  expect(phone.rows.get('goals', goal.id).text).toBe('🏉\ufffd');
  expect(phone.rows.get('teams', club.teamId).name).toBe(mended(20));
});

const spoil = (club, table, id) =>
  untyped(club.services.db)
    .updateTable(table)
    .set({ revisions: '[{"part":' })
    .where('id', '=', id)
    .execute();

test.each(tableNames)('an unreadable row of %s fails no sync, page or restore', async (table) => {
  const log = watchLog();
  const club = await openClub();
  const { player } = await stockClub(club);
  const jo = await club.addCoach('Jo Marsh');
  const otherTeam = await club.addTeam('U16', [club.admin, jo]);
  const [{ id }] = await club.read((rows) =>
    rows.all(table).filter((row) => ![otherTeam, jo.userId].includes(row.id)),
  );
  await spoil(club, table, id);

  const phone = await TestPhone.of(club, jo);
  await phone.tap(writing(newPlayerEntry(otherTeam, 'Kit Rao')));
  await phone.sync();
  expect(phone.engine.status).toMatchObject({ pending: 0, connection: { state: 'online' } });
  for (const page of ['overview', 'evaluations.csv']) {
    expect((await club.call('GET', `/api/admin/${page}`, club.admin.token)).status).toBe(200);
  }
  expect((await club.call('GET', '/api/pathway', player.token)).status).toBeLessThan(500);
  await runDueWork(club.services);
  await (
    await backUp(club)
  )();

  expect(club.faults).toEqual([]);
  await club.read((rows) => rows.all(table));
  expect(log.mock.calls).toEqual([[expect.stringContaining(`${table} ${id}`)]]);
});

test('text that is too long is left out with its field named, and still goes with its player', async () => {
  const log = watchLog();
  const club = await openClub();
  const { player } = await stockClub(club);
  const { db } = club.services;
  await untyped(db)
    .updateTable('goals')
    .set({ text: 'Noor '.repeat(1000) })
    .execute();

  const phone = await TestPhone.of(club, club.admin);
  expect([phone.rows.all('goals'), phone.engine.status.skippedRows]).toEqual([[], 0]);
  expect(log.mock.lastCall[0]).toMatch(/^Left out goals \S+, whose text cannot be read/);

  await club.call('DELETE', `/api/admin/players/${player.id}`, club.admin.token);
  expect(await untyped(db).selectFrom('goals').selectAll().execute()).toEqual([]);
});
