import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, field, press } from './support/labelled';
import { addEvent, addPlannedTraining } from './support/schedule';

test('a coach whose edits were replaced reads them, puts one back and dismisses the other', async ({
  club,
  phoneOf,
}) => {
  const jo = await club.addCoach('Jo Marsh');
  const trainingId = await addPlannedTraining(club, { Main: { 'Ruck race': 15 } });
  const matchId = await addEvent(club, { type: 'match', title: 'v Oakmere', opponent: 'Oakmere' });
  const [alex, colleague] = [
    await phoneOf(club.admin, `/event/${matchId}`),
    await phoneOf(jo, `/event/${matchId}`),
  ];
  const opponent = () => club.read((rows) => rows.get('matches', matchId)?.opponent);

  await goOffline(alex);
  for (const [page, name] of [
    [alex, 'Elm'],
    [colleague, 'Fenby'],
  ] as const) {
    await press(page, 'Edit');
    await field(page, 'Opponent').fill(name);
    await press(page, 'Save changes');
    await expect(button(page, 'Save changes')).toHaveCount(0);
  }
  await expect.poll(opponent).toBe('Fenby');
  await club.run(jo, saveSession(trainingId, { title: 'Mauls', blocks: [] }, 0));
  await goOnline(alex);

  await alex.goto('/');
  await expect(alex.getByText('A later edit replaced one of yours')).toBeVisible();
  await press(alex, 'Review');
  await expect(alex.getByText('Opponent: Elm')).toBeVisible();
  await expect(alex.getByText('Ruck race, 15 min')).toBeVisible();
  await expectAccessible(alex);
  await press(alex, /^Put back Event/, /^Dismiss Session plan/);

  await expect.poll(opponent).toBe('Elm');
  await expect(alex.getByText('A later edit by Jo Marsh replaced yours.')).toHaveCount(0);
  expect(await club.read((rows) => rows.get('sessions', trainingId)?.title)).toBe('Mauls');
});

test('a player is lent to a second team, whose old sheet keeps the name afterwards', async ({
  club,
  phoneOf,
}) => {
  const teamId = await club.addTeam('Seniors', [club.admin]);
  const jo = await club.addCoach('Jo Marsh', [teamId]);
  const noor = await club.addPlayer('Noor Haddad', { dob: '2007-02-03' });
  const matchId = await addEvent(club, { teamId, type: 'match', title: 'v Elm', opponent: 'Elm' });
  const alex = await phoneOf(club.admin, `/players/${noor}?tab=details`);
  const second = await phoneOf(jo, '/players');
  const toggleSeniors = async () => {
    await press(alex, 'Change other teams');
    await alex.getByRole('checkbox', { name: 'Seniors' }).tap();
    await expectAccessible(alex);
    await press(alex, 'Save teams');
  };

  await toggleSeniors();
  await expect(button(second, /Noor Haddad/)).toBeVisible();
  await club.run(jo, pickPlayer(matchId, noor, 'starter'));
  await toggleSeniors();

  await expect(button(second, /Noor Haddad/)).toHaveCount(0);
  await second.goto(`/match/${matchId}/team-sheet`);
  await expect(second.getByText('Noor Haddad')).toBeVisible();
});
