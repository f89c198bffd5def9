import { randomUUID } from 'node:crypto';
import { closeWindows } from '@gainline/shared/evaluation/window-commands';
import { matchStateOf } from '@gainline/shared/match/match-state';
import { addPlayer } from '@gainline/shared/people/player-commands';
import { writing } from '@gainline/shared/protocol/command';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { addSharedPlayer, openWindow, score } from '../pathway/testing/pathway-club';
import { newsFor } from '../testing/news';
import { openClub } from '../testing/open-club';

async function newsOn(phone: TestPhone): Promise<string[]> {
  await phone.sync();
  const afresh = await TestPhone.of(phone.club, phone.coach);
  expect(phone.rows.all('notifications')).toEqual(afresh.rows.all('notifications'));
  return phone.rows.all('notifications').map(({ title }) => title);
}

test("a coach who leaves a team keeps no notification that names its players, and keeps their own team's", async () => {
  const club = await openClub();
  const u15 = await club.addTeam('U15', [club.admin]);
  const sam = await club.addCoach('Sam Okafor', [club.teamId, u15]);
  await openWindow(club, await club.addPlayer('Kit Marsh'), [club.admin, sam]);
  await openWindow(club, await club.addPlayer('Robin Vale', { teamId: u15 }), [club.admin, sam]);

  const phone = await TestPhone.of(club, sam);
  const team = { remove: [sam.userId] };
  await club.call('PATCH', `/api/admin/teams/${club.teamId}`, club.admin.token, team);

  expect(await newsOn(phone)).toEqual([expect.stringContaining('Robin Vale')]);
});

test("a moved player's name leaves the old coach's notifications, and the player keeps their own", async () => {
  const club = await openClub();
  const seniors = await club.addTeam('Seniors', [club.admin]);
  const sam = await club.addCoach('Sam Okafor');
  const noor = await addSharedPlayer(club);
  await openWindow(club, noor.id, [club.admin, sam]);
  const goal = { id: randomUUID(), playerId: noor.id, text: 'Tackle low', dueDate: null };
  await club.run(club.admin, writing({ table: 'goals', op: 'insert', payload: goal }));

  const phone = await TestPhone.of(club, sam);
  const move = { playerIds: [noor.id], teamId: seniors };
  await club.call('POST', '/api/admin/players/move', club.admin.token, move);

  expect(await newsOn(phone)).toEqual([]);
  const { body } = await club.call('GET', '/api/pathway', noor.token);
  expect(body).toMatchObject({ notifications: [{ title: 'Your coach set you a goal' }] });
});

test("a player cannot have a coach's id, which would give them that coach's notifications", async () => {
  const club = await openClub();
  const sam = await club.addCoach('Sam Okafor');
  const player = { name: 'Noor', dob: '2001-05-17', email: null, position: null };

  await expect(
    club.run(sam, addPlayer({ ...player, id: club.admin.userId, teamId: club.teamId })),
  ).rejects.toThrow('This id belongs to a coach.');
});

test('erasing a starter does not undo the substitution that brought a teammate on', async () => {
  const club = await openClub();
  const [starter, reserve] = [await club.addPlayer('Kit'), await club.addPlayer('Robin')];
  const [id, start] = [randomUUID(), club.services.now()];
  const event = { id, teamId: club.teamId, type: 'match', title: 'Cup', location: null } as const;
  const sheet = [
    { playerId: starter, shirt: 1, starts: true },
    { playerId: reserve, shirt: 16, starts: false },
  ];
  const tap = { matchId: id, side: 'us', atSec: 0, deviceId: id } as const;
  const sub = {
    playerOffId: starter,
    playerOnId: reserve,
    seen: { lineup: [starter], sentOff: [] },
  };
  await club.run(club.admin, () => [
    [
      {
        table: 'events',
        op: 'insert',
        payload: { ...event, start, end: start + 1, cancelled: false },
      },
      {
        table: 'matches',
        op: 'insert',
        payload: { id, eventId: id, opponent: 'Oakmere', liveSlug: 'a'.repeat(32) },
      },
      { table: 'matches', op: 'update', payload: { id, sheet } },
      {
        table: 'matchActions',
        op: 'insert',
        payload: { ...tap, ...sub, id: randomUUID(), type: 'sub' },
      },
    ],
  ]);

  const { status } = await club.call('DELETE', `/api/admin/players/${starter}`, club.admin.token);

  expect(status).toBe(200);
  expect(await club.read((rows) => matchStateOf(rows, id)?.lineup)).toEqual([reserve]);
});

test('a full team takes no more coaches, since phones would refuse its row and stop syncing', async () => {
  const club = await openClub();
  const coaches = Array.from({ length: 250 }, () => ({ ...club.admin, userId: randomUUID() }));
  const teamIds = [await club.addTeam('Minis', coaches)];
  const account = { name: 'Sam Okafor', email: 'sam@example.org', role: 'coach', teamIds };

  const reply = await club.call('POST', '/api/admin/accounts', club.admin.token, account);

  expect(reply).toMatchObject({ status: 409, body: { code: 'limitReached' } });
});

test("a moved player's new coach hears what is left to score and to seal", async () => {
  const club = await openClub();
  const teamId = await club.addTeam('Seniors');
  const sam = await club.addCoach('Sam Okafor', [teamId]);
  const [kit, robin] = [await club.addPlayer('Kit'), await club.addPlayer('Robin')];
  await openWindow(club, kit);
  const closed = await openWindow(club, robin);
  await score(club, club.admin, closed);
  await club.run(club.admin, closeWindows([closed]));

  const move = { playerIds: [kit, robin], teamId };
  await club.call('POST', '/api/admin/players/move', club.admin.token, move);

  expect(await newsFor(club, sam.userId)).toEqual([
    'Kit’s evaluation is open for your scores',
    'Kit’s evaluation: you now lead in place of Alex Reid',
    'Robin’s evaluation: you now lead in place of Alex Reid',
  ]);
});
