import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { erasePlayer } from '../admin/erase-player';
import { write } from '../ledger/ledger';
import { openClub } from '../testing/open-club';
import { erasedAmong } from './absent-rows';
import { applyGroup } from './apply-group';

async function refusal(club, ...inserts) {
  const entries = inserts.map(([table, payload]) => {
    return { id: randomUUID(), table, op: 'insert', stamp: club.clock.time, payload };
  });
  const [verdict] = await write(club.services, club.programId, (tx) =>
    applyGroup(tx, club.admin.userId, entries),
  );
  return verdict.code;
}

test('work on an erased player gets no other row of its group marked as erased', async () => {
  const club = await openClub();
  const [gone, stays] = [await club.addPlayer('Gone'), await club.addPlayer('Stays')];
  await write(club.services, club.programId, (tx) => erasePlayer(tx, gone));
  const goal = { id: randomUUID(), playerId: gone, text: 'Pass', dueDate: null };

  expect(await refusal(club, ['goals', goal], ['players', { id: stays }])).toBe('erased');
  expect(await erasedAmong(club.services.db, club.programId, [goal.id, stays])).toEqual([goal.id]);
});

test("a refused write of a colleague's row does not pass for their removal", async () => {
  const club = await openClub();
  const { userId } = await club.addCoach('Jo Marsh');

  expect(await refusal(club, ['users', { id: userId }])).toBe('forbidden');
  const { body } = await club.call('POST', '/api/removed-coaches', undefined, {
    userIds: [userId],
  });
  expect(body).toEqual({ userIds: [] });
});
