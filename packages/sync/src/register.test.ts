import { randomUUID } from 'node:crypto';
import { addSharedPlayer } from '@gainline/api/pathway/testing/pathway-club';
import { openClub } from '@gainline/api/testing/open-club';
import { answerOf, attendanceOf } from '@gainline/shared/register/attendance';
import {
  answerFor,
  clearRegister,
  markAllHere,
  markPlayer,
  putBackRegister,
} from '@gainline/shared/register/register-commands';
import { presenceInWords, registerLines } from '@gainline/shared/register/roll-call';
import { setFlag } from '@gainline/shared/schedule/event-commands';
import { expect, test } from 'vitest';
import { addEvent, MINUTE, syncAll } from './testing/match-day';
import { TestPhone } from './testing/test-phone';

async function training() {
  const club = await openClub();
  const id = randomUUID();
  const [kai, sam] = [await club.addPlayer('Kai Rees'), await club.addPlayer('Sam Stone')];
  const noor = await addSharedPlayer(club);
  await club.run(club.admin, addEvent(club, id, 'training'));
  const alex = await TestPhone.of(club, club.admin);
  const jo = await TestPhone.of(club, await club.addCoach('Jo Marsh'));
  const linesOn = ({ rows }: TestPhone) => registerLines(rows, rows.get('events', id)!);
  return { club, id, kai, sam, noor, alex, jo, linesOn };
}

test.each([['first'], ['last']])(
  'a later "All here" that arrives %s undoes no absence marked on another phone',
  async (arrival) => {
    const { club, id, kai, sam, alex, jo, linesOn } = await training();
    await alex.tap(markAllHere(id));
    await alex.tap(markPlayer(id, kai, false));
    club.clock.time += MINUTE;
    await jo.tap(markAllHere(id));
    expect(jo.engine.waiting().flatMap(({ entries }) => entries)).toHaveLength(1);
    await jo.tap(markPlayer(id, sam, false));
    await (arrival === 'first' ? syncAll(jo, alex) : syncAll(alex, jo));

    for (const phone of [alex, jo]) {
      expect(presenceInWords(linesOn(phone))).toBe('1 here · 2 absent');
      expect(phone.rows.all('conflicts')).toEqual([]);
    }
  },
);

test('a register can be cleared and put back, and one at a cancelled event counts for nobody', async () => {
  const { id, kai, sam, alex, jo, linesOn } = await training();
  await alex.tap(markPlayer(id, kai, false));
  await alex.tap(markAllHere(id));
  const taken = alex.rows.get('registers', id)!;
  await alex.tap(clearRegister(id));
  await syncAll(alex, jo);
  expect(presenceInWords(linesOn(jo))).toBe('Not taken yet');

  await alex.tap(putBackRegister(taken));
  await syncAll(alex, jo);
  const attendance = () => [kai, sam].map((each) => attendanceOf(jo.rows, each, () => true));
  expect(attendance()).toEqual([
    { attended: 0, of: 1 },
    { attended: 1, of: 1 },
  ]);
  await jo.tap(setFlag([jo.rows.get('events', id)!], 'cancelled', true));
  expect(attendance().map(({ of }) => of)).toEqual([0, 0]);
});

test('a past register keeps the name of a player who has moved, and loses one who is erased', async () => {
  const { club, id, kai, sam, jo, linesOn } = await training();
  await jo.tap(markAllHere(id));
  const teamId = await club.addTeam('Seniors');
  await club.call('POST', '/api/admin/players/move', club.admin.token, {
    playerIds: [kai],
    teamId,
  });
  await club.call('DELETE', `/api/admin/players/${sam}`, club.admin.token);
  await syncAll(jo);

  expect(linesOn(jo)).toMatchObject([
    { name: 'Kai Rees', inSquad: false, here: true },
    { name: 'Noor Haddad', inSquad: true, here: true },
  ]);
  expect(jo.rows.get('players', kai)).toBeUndefined();
  expect(JSON.stringify(jo.rows.all('registers'))).not.toContain(sam);
});

test('a player answers for themselves alone, until the event is over', async () => {
  const { club, id, kai, noor, jo } = await training();
  const say = async (available: boolean | null, eventId = id) =>
    (await club.call('POST', '/api/pathway/answers', noor.token, { eventId, available })).status;
  await jo.tap(answerFor(id, kai, true));
  expect(await say(false)).toBe(200);
  await syncAll(jo);
  const register = jo.rows.get('registers', id);
  expect([answerOf(register, kai), answerOf(register, noor.id)]).toEqual([true, false]);

  await jo.tap(answerFor(id, noor.id, true));
  await jo.sync();
  const { body } = await club.call('GET', '/api/pathway', noor.token);
  expect(body.schedule).toMatchObject([{ id, available: true }]);
  expect(JSON.stringify(body)).not.toContain(kai);

  const [otherId, teamId] = [randomUUID(), await club.addTeam('U15', [club.admin])];
  await club.run(club.admin, addEvent({ ...club, teamId }, otherId, 'training'));
  expect(await say(true, otherId)).toBe(404);
  club.clock.time += 91 * MINUTE;
  expect(await say(false)).toBe(409);
});
