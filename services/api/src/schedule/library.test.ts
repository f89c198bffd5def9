import { randomUUID } from 'node:crypto';
import { inOneTap } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import {
  drillLibrary,
  drillsNamed,
  fileDrills,
  setDrillRemoved,
} from '@gainline/shared/schedule/library';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';

const rats = {
  name: 'Rats and rabbits',
  minutes: 8,
  points: 'React',
  equipment: 'Cones',
  pillars: ['skills'],
};

test('saved plans fill one library for the program, and keep their own copies', async () => {
  const club = await openClub();
  const u8 = await club.addTeam('U8');
  const alex = await TestPhone.of(club, club.admin);
  const jo = await TestPhone.of(club, await club.addCoach('Jo Marsh', [u8]));
  const plan = async (phone, teamId, ...drills) => {
    const [id, start] = [randomUUID(), club.clock.now()];
    const blocks = [
      { id, name: 'Games', drills: drills.map((drill) => ({ ...drill, id: randomUUID() })) },
    ];
    await phone.tap(
      createEvent({
        id,
        teamId,
        type: 'training',
        title: 'T',
        start,
        end: start + 1,
        location: null,
      }),
    );
    await phone.tap(inOneTap([saveSession(id, { title: 'T', blocks }, 0), fileDrills(id, blocks)]));
    return id;
  };
  const syncBoth = async () => {
    for (const phone of [alex, jo, alex]) await phone.sync();
  };
  const offers = ({ rows }) => drillsNamed(drillLibrary(rows), 'rat');

  const first = await plan(alex, club.teamId, { ...rats, name: 'Pirate ship' }, rats);
  await syncBoth();
  expect(jo.rows.all('sessions')).toEqual([]);
  expect(offers(jo)).toMatchObject([rats, { name: 'Pirate ship' }]);

  await plan(jo, u8, { name: 'rats and  Rabbits', minutes: 5, points: '', equipment: null });
  await jo.tap(setDrillRemoved(offers(jo)[1], true));
  await syncBoth();
  expect(offers(alex)).toMatchObject([{ minutes: 5, points: 'React', pillars: ['skills'] }]);

  const { blocks } = alex.rows.get('sessions', first);
  expect(blocks[0].drills).toMatchObject([{ name: 'Pirate ship' }, rats]);
  expect(fileDrills(first, blocks)(alex)).toEqual([]);
  const copy = await plan(alex, club.teamId);
  expect(fileDrills(copy, blocks)(alex)).toEqual([]);

  for (const name of ['Noor Haddad', 'Tom Ball']) await club.addPlayer(name);
  await syncBoth();
  const points = 'Two hands on the ball\nNoor sits out\nwatch tom’s shoulder';
  const named = await plan(
    alex,
    club.teamId,
    { ...rats, name: 'Ruck race', points, equipment: 'Tee for Tom' },
    { ...rats, name: 'Rehab with Noor' },
  );
  await syncBoth();
  expect(JSON.stringify(jo.rows.all('libraryDrills'))).not.toMatch(/noor|tom/i);
  expect(drillsNamed(drillLibrary(jo.rows), 'ruck')[0].points).toBe('Two hands on the ball');
  expect(alex.rows.get('sessions', named).blocks[0].drills[0].points).toBe(points);
});
