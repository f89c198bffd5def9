import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { writing } from '@gainline/shared/protocol/command';
import { tableNames } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';

const everythingIn = (rows) => JSON.stringify(tableNames.map((table) => rows.all(table)));

test('an erasure leaves nothing of the player on the server or a phone, and changes no score', async () => {
  const club = await openClub();
  const { player, sealId, matchId } = await stockClub(club);
  const phone = await TestPhone.of(club, club.admin);
  const traces = new RegExp(`noor|${player.id}|${sealId}`, 'i');
  expect(everythingIn(phone.rows)).toMatch(traces);

  await club.call('DELETE', `/api/admin/players/${player.id}`, club.admin.token);
  await phone.sync();

  expect(await club.read(everythingIn)).not.toMatch(traces);
  expect(everythingIn(phone.rows)).not.toMatch(traces);
  expect(matchStateOf(phone.rows, matchId).score).toEqual({ us: 5, them: 0 });
  const journal = readFileSync(join(club.services.settings.dataFolder, 'journal.jsonl'), 'utf8');
  expect(journal).toContain(player.id);
  expect(journal).not.toMatch(/noor/i);
});

test('a phone that had not heard is refused what is about the player, and keeps the rest', async () => {
  const club = await openClub();
  const { player, matchId } = await stockClub(club);
  const kit = await club.addPlayer('Kit Rao');
  const phone = await TestPhone.of(club, club.admin);
  const [{ id: goalId }] = phone.rows.all('goals');
  const newGoal = { id: randomUUID(), playerId: player.id, text: 'Tackle low', dueDate: null };
  await phone.tap(
    writing({ table: 'goals', op: 'update', payload: { id: goalId, status: 'active' } }),
  );
  await phone.tap(writing({ table: 'goals', op: 'insert', payload: newGoal }));
  await phone.tap(pickPlayer(matchId, kit, 'starter'));

  await club.call('DELETE', `/api/admin/players/${player.id}`, club.admin.token);
  await phone.sync();

  expect(phone.replies.flatMap(({ verdicts }) => verdicts)).toMatchObject([
    { code: 'erased' },
    { code: 'erased' },
    { status: 'applied' },
  ]);
  expect(phone.rows.get('matches', matchId).sheet).toMatchObject([{ playerId: kit }]);
});
