import { randomUUID } from 'node:crypto';
import { openClub } from '@gainline/api/testing/open-club';
import { writing } from '@gainline/shared/protocol/command';
import { expect, test } from 'vitest';
import { goodSignal, losingReplies, noSignal, TestPhone } from './testing/test-phone';

const addPlayer = (teamId, name, id = randomUUID()) =>
  writing({
    table: 'players',
    op: 'insert',
    payload: { id, teamId, name, dob: '2010-03-04', email: null, position: null },
  });

const namesOn = (rows) =>
  rows
    .all('players')
    .map(({ name }) => name)
    .sort();

test('a first sync brings the program, its team and its standard', async () => {
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);

  expect(phone.engine.status.connection.state).toBe('online');
  expect(phone.rows.all('teams')).toMatchObject([{ name: 'U18' }]);
  expect(phone.rows.all('standards')[0].pillars).toHaveLength(6);
});

test('work done with no signal survives a restart and reaches a colleague once', async () => {
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);
  const colleague = await TestPhone.of(club, await club.addCoach('Jo Marsh'));

  phone.network = noSignal;
  await phone.tap(addPlayer(club.teamId, 'Noor Haddad'));
  await phone.sync();
  await phone.restart();
  expect(namesOn(phone.rows)).toEqual(['Noor Haddad']);

  phone.network = losingReplies;
  await phone.sync();
  expect(phone.engine.status.pending).toBe(1);

  phone.network = goodSignal;
  await phone.sync();
  await colleague.sync();
  expect(phone.engine.status.pending).toBe(0);
  expect(namesOn(colleague.rows)).toEqual(['Noor Haddad']);
  expect(club.faults).toEqual([]);
});

test('a tap that breaks a rule is refused at once and never queued', async () => {
  const club = await openClub();
  const phone = await TestPhone.of(club, club.admin);

  expect(await phone.engine.record(addPlayer(club.teamId, ' '))).toEqual({
    saved: false,
    message: "Enter the player's name.",
  });
  expect(phone.engine.status.pending).toBe(0);
});
