import { addAsks, addSeal, addWindow } from '@gainline/api/testing/player-record';
import { editPlayer } from '@gainline/shared/people/player-commands';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { doubleTap } from './support/tapping';

const adult = { dob: '2000-02-03', email: 'noor@example.org' };

test('a profile shows the latest seal against the one before, the next step and history', async ({
  club,
  phoneOf,
}) => {
  const id = await club.addPlayer('Noor Haddad');
  await addSeal(club, id, [1, 2, 2, 3, 2, 3]);
  await addSeal(club, id, [3, 2, 3, 4, 2, 5]);
  const latest = await addSeal(club, id, [4, 3, 3, 4, 4, 4], { subAttributes: { tackle: 2 } });
  const page = await phoneOf(club.admin, `/players/${id}`);

  const radar =
    'Skills 4, up 1. Game sense 3, up 1. Athleticism 3. Mindset 4. Self-care 4, up 2. Teamship 4, down 1.';
  await expect(page.getByRole('img', { name: radar })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Next step · Athleticism 3 to 4' })).toBeVisible();
  await expect(page.getByText(defaultPillars[2]!.bands[3]!.descriptor)).toBeVisible();
  await page.getByRole('button', { name: /Skills Strong under pressure Up 1/ }).tap();
  await expect(page.getByText('Tackle · Building')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'History' }).tap();
  await expect(page.getByRole('img', { name: 'Teamship: 3, 5, 4' })).toBeVisible();
  const history = page.getByRole('button', { name: /Sealed Pillar average/ });
  await expect(history).toHaveText([/3\.7$/, /3\.2$/, /2\.2$/]);
  await expectAccessible(page);
  await history.first().tap();
  await expect(page).toHaveURL(`/evaluation/${latest}`);
});

test('a player with no seal leads to a new evaluation, and an unknown one to the list', async ({
  club,
  phoneOf,
}) => {
  const id = await club.addPlayer('Noor Haddad');
  const page = await phoneOf(club.admin, `/players/${id}`);
  await expect(page.getByText('No sealed evaluation yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'New evaluation' }).tap();
  await expect(page).toHaveURL(`/evaluation/new?playerId=${id}`);

  await page.goto('/players/nobody');
  await page.getByRole('button', { name: 'See all players' }).tap();
  await expect(page.getByRole('heading', { name: '1 player' })).toBeVisible();
});

test('a double tap on Decline spares the proposal that moves up', async ({ club, phoneOf }) => {
  const id = await club.addPlayer('Noor Haddad', adult);
  await addAsks(club, id, ['Kick off both feet', 'Play prop'], 'Before the trials, please');
  const page = await phoneOf(club.admin, `/players/${id}?tab=goals`);
  const decline = page.getByRole('button', { name: /^Decline goal/ });
  await doubleTap(decline.first());
  await page.getByRole('button', { name: /^Accept goal/ }).tap();
  await expect(page.getByText('Working on')).toBeVisible();
});

test('goals are accepted, declined, added, edited and achieved with no signal', async ({
  club,
  phoneOf,
}) => {
  const id = await club.addPlayer('Noor Haddad', adult);
  await addAsks(club, id, ['Kick off both feet', 'Play prop'], 'Before the trials, please');
  const page = await phoneOf(club.admin, `/players/${id}?tab=goals`);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await expect(page.getByText('Before the trials, please')).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);

  await press('Accept goal: Kick off both feet');
  await press('Decline goal: Play prop');
  await press('Mark achieved: Kick off both feet');
  await press('Decline request');
  await press('Decline');
  await press('Add goal');
  await press('Save goal');
  await expect(page.getByText('Say what the goal is.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Goal' }).fill('Bronco under five minutes');
  await press('Save goal');
  await press('Edit: Bronco under five minutes');
  await page.getByLabel('Due date (optional)').fill('2020-03-01');
  await press('Save goal');
  await expect(page.getByText('Choose today or a later day.')).toBeVisible();
  const dueDate = `${new Date().getFullYear() + 1}-03-01`;
  await page.getByLabel('Due date (optional)').fill(dueDate);
  await press('Save goal');
  await press('Remove: Bronco under five minutes');
  await expect(page.getByText(/^Due 1 Mar/)).toHaveCount(0);
  await press('Undo');
  await expect(page.getByText(/^Due 1 Mar/)).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  const stored = () =>
    club.read((rows) => [
      ...rows
        .all('goals')
        .map(({ text, status, dueDate }) => `${text}: ${status} ${dueDate}`)
        .sort(),
      ...rows.all('requests').map(({ status }) => `Request: ${status}`),
    ]);
  await expect
    .poll(stored)
    .toEqual([
      `Bronco under five minutes: active ${dueDate}`,
      'Kick off both feet: achieved null',
      'Play prop: declined null',
      'Request: declined',
    ]);
});

test('a request is turned into a window', async ({ club, phoneOf }) => {
  const id = await club.addPlayer('Noor Haddad', adult);
  await addAsks(club, id, [], 'Before the trials, please');
  const page = await phoneOf(club.admin, `/players/${id}`);
  await page.getByRole('button', { name: 'Answer' }).tap();
  await expect(page.getByText('Before the trials, please')).toBeVisible();
  await page.getByRole('button', { name: 'New evaluation' }).tap();

  await page.getByRole('button', { name: 'Open evaluation', exact: true }).tap();

  await expect
    .poll(() => club.read((rows) => [...rows.all('requests'), ...rows.all('windows')]))
    .toMatchObject([{ status: 'scheduled' }, { playerId: id, status: 'open' }]);
});

test('an evaluation that is already open is linked, and can answer a request', async ({
  club,
  phoneOf,
}) => {
  const id = await club.addPlayer('Noor Haddad', adult);
  const windowId = await addWindow(club, id);
  await addAsks(club, id, [], 'Before the trials, please');
  const page = await phoneOf(club.admin, `/players/${id}?tab=goals`);
  await page.getByRole('button', { name: 'Use the open one' }).tap();
  await expect
    .poll(() => club.read((rows) => rows.all('requests')))
    .toMatchObject([{ status: 'scheduled' }]);

  await page.getByRole('tab', { name: 'Progress' }).tap();
  await expect(page.getByRole('button', { name: 'New evaluation' })).toBeHidden();
  await page.getByRole('button', { name: /^Open evaluation.*0 of 1 submitted/ }).tap();
  await expect(page).toHaveURL(`/evaluation/${windowId}`);
});

test('test results are added, compared and corrected', async ({ club, phoneOf }) => {
  const id = await club.addPlayer('Noor Haddad');
  const page = await phoneOf(club.admin, `/players/${id}?tab=tests`);
  const result = page.getByRole('textbox', { name: 'Result' });
  const save = () => page.getByRole('button', { name: 'Save result' }).tap();
  await page.getByRole('button', { name: 'Add test result' }).tap();
  await page.getByRole('textbox', { name: 'Test' }).fill('40 m sprint');
  await result.fill('quick');
  await page.getByLabel('Unit').fill('s');
  await page.getByLabel('Date', { exact: true }).fill('2024-09-01');
  await save();
  await expect(page.getByText('Enter seconds, like 5.4.')).toBeVisible();
  await result.fill('5,3');
  await save();

  await page.getByRole('button', { name: 'Add a result for 40 m sprint' }).tap();
  await result.fill('51');
  await save();
  await page.getByRole('button', { name: /^51 s/ }).tap();
  await result.fill('5.1');
  await save();
  await expect(page.getByRole('button', { name: /^5\.1 s.*−0\.2 s/ })).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() =>
      club.read((rows) =>
        rows
          .all('testResults')
          .map(({ value }) => value)
          .sort(),
      ),
    )
    .toEqual([5.1, 5.3]);
});

test('sharing says why it cannot be turned on', async ({ club, phoneOf }) => {
  const minor = await club.addPlayer('Kai Rees', { dob: '2020-01-01', email: 'kai@example.org' });
  const noAddress = await club.addPlayer('Sam Stone', { ...adult, email: null });
  const page = await phoneOf(club.admin, `/players/${minor}?tab=details`);
  await expect(page.getByRole('switch', { name: /18 or over/ })).toBeDisabled();
  await expectAccessible(page);
  await page.goto(`/players/${noAddress}?tab=details`);
  await expect(page.getByRole('switch', { name: /e-mail address first/ })).toBeDisabled();
});

test('sharing is turned on only for the address that the coach confirmed', async ({
  club,
  phoneOf,
}) => {
  const id = await club.addPlayer('Noor Haddad', adult);
  const stored = () => club.read((rows) => rows.get('players', id));
  const page = await phoneOf(club.admin, `/players/${id}?tab=details`);
  const toggle = page.getByRole('switch', { name: /Share pathway/ });
  await toggle.tap();
  await expect(page.getByRole('dialog')).toContainText('noor@example.org');

  const noor = (await stored())!;
  await club.run(club.admin, editPlayer(noor, { ...noor, email: 'new@example.org' }));
  await expect(page.getByText('new@example.org')).toBeVisible();
  await page.getByRole('button', { name: 'Yes, share' }).tap();
  await expect(page.getByTestId('toast')).toContainText('The e-mail on file has changed');
  await expect(toggle).not.toBeChecked();

  await toggle.tap();
  await expect(page.getByRole('dialog')).toContainText('new@example.org');
  await page.getByRole('button', { name: 'Yes, share' }).tap();
  await expect.poll(stored).toMatchObject({ pathwayShared: true });

  await goOffline(page);
  await toggle.tap();
  await expect(page.getByText('This takes effect for the player once')).toBeVisible();
  await goOnline(page);
  await expect.poll(stored).toMatchObject({ pathwayShared: false });
});
