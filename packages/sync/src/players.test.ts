import { openClub } from '@gainline/api/testing/open-club';
import { addAsks, addWindow } from '@gainline/api/testing/player-record';
import type { PlayerDetails } from '@gainline/shared/people/player';
import {
  editPlayer,
  setArchived,
  sharePathway,
  stopSharing,
} from '@gainline/shared/people/player-commands';
import {
  answerWithOpenWindow,
  declineRequest,
  editGoal,
  setGoalStatus,
} from '@gainline/shared/progress/development-commands';
import { expect, test } from 'vitest';
import { TestPhone } from './testing/test-phone';

const ADDRESS = 'noor@example.org';

/** An adult player, and a second coach whose phone syncs only when told to. */
async function noorAndJo(details: Partial<PlayerDetails> = {}) {
  const club = await openClub();
  const id = await club.addPlayer('Noor Haddad', { dob: '2000-02-03', email: ADDRESS, ...details });
  const stored = async () => (await club.read((rows) => rows.get('players', id)))!;
  const edit = async (changes: Partial<PlayerDetails>) =>
    club.run(club.admin, editPlayer(await stored(), { ...(await stored()), ...changes }));
  const jo = await TestPhone.of(club, await club.addCoach('Jo Marsh'));
  return { club, id, stored, edit, jo };
}

test('an edit sends only the fields that changed, and nothing where none did', async () => {
  const { id, stored, jo } = await noorAndJo();
  const noor = await stored();
  await jo.tap(editPlayer(noor, noor));
  await jo.tap(editPlayer(noor, { ...noor, position: 'Wing' }));

  const payloads = jo.engine
    .waiting()
    .flatMap(({ entries }) => entries.map((each) => each.payload));
  expect(payloads).toEqual([{ id, position: 'Wing' }]);
});

test.each([
  ['a player who is 18 tomorrow', { dob: '2009-01-10' }, /18 or over/],
  ['a player with no e-mail', { email: null }, /e-mail address first/],
])('a pathway cannot be shared with %s', async (_, details, reason) => {
  const { club, id } = await noorAndJo(details);
  await expect(club.run(club.admin, sharePathway(id, ADDRESS))).rejects.toThrow(reason);
});

test.each([{ email: 'other@example.org' }, { dob: '2000-02-04' }])(
  'changing %o turns sharing off, which changing a position does not',
  async (change) => {
    const { club, id, stored, edit } = await noorAndJo();
    await club.run(club.admin, sharePathway(id, ADDRESS));
    await edit({ position: 'Wing' });
    expect((await stored()).pathwayShared).toBe(true);
    await edit(change);
    expect((await stored()).pathwayShared).toBe(false);
  },
);

test('sharing confirmed offline is refused if the address has changed since', async () => {
  const { id, stored, edit, jo } = await noorAndJo();
  await jo.tap(sharePathway(id, ADDRESS));
  await edit({ email: 'parent@example.org' });
  await jo.sync();

  expect((await stored()).pathwayShared).toBe(false);
  expect(JSON.stringify(jo.engine.status.notices)).toContain('The e-mail on file has changed');
});

test('sharing confirmed offline does not undo a later turning off', async () => {
  const { club, id, stored, jo } = await noorAndJo();
  await jo.tap(sharePathway(id, ADDRESS));
  await club.run(club.admin, sharePathway(id, ADDRESS));
  await club.run(club.admin, stopSharing(id));
  await jo.sync();

  expect((await stored()).pathwayShared).toBe(false);
});

test('archiving ends sharing, and bringing the player back does not resume it', async () => {
  const { club, id, stored } = await noorAndJo();
  await club.run(club.admin, sharePathway(id, ADDRESS));
  await club.run(club.admin, setArchived(id, true));
  await expect(club.run(club.admin, sharePathway(id, ADDRESS))).rejects.toThrow(/archived/);
  await club.run(club.admin, setArchived(id, false));

  expect(await stored()).toMatchObject({ archived: false, pathwayShared: false });
});

test('one coach rewords a goal offline while another marks it achieved, and both stand', async () => {
  const { club, id, jo } = await noorAndJo();
  await addAsks(club, id, ['Kick'], '');
  await jo.sync();
  const goal = jo.rows.all('goals')[0]!;
  await jo.tap(editGoal(goal, { text: 'Kick off both feet', dueDate: null }));
  await club.run(club.admin, setGoalStatus(goal.id, 'achieved'));
  await jo.sync();

  expect(jo.rows.all('goals')).toMatchObject([{ text: 'Kick off both feet', status: 'achieved' }]);
});

test('a request is answered only by a window that exists, and a stale decline then loses', async () => {
  const { club, id, jo } = await noorAndJo();
  await addAsks(club, id, [], 'Before the trials');
  await jo.sync();
  const requestId = jo.rows.all('requests')[0]!.id;
  await expect(club.run(club.admin, answerWithOpenWindow(requestId))).rejects.toThrow(/no open/);

  await jo.tap(declineRequest(requestId));
  await addWindow(club, id);
  await club.run(club.admin, answerWithOpenWindow(requestId));
  await jo.sync();
  expect(jo.rows.all('requests')).toMatchObject([{ status: 'scheduled' }]);
});
