import { club, onServer, openAsAdmin, restartApp, setAirplaneMode, showApp } from './real-club';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours, parseISO, startOfHour } from 'date-fns';
import { band, button, pick, press, type } from './fingers';
import { pressAgain } from './presses';

const expectText = (testID: string, text: string | RegExp) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

const expectOnServer = (table: string, rows: object[]) =>
  waitFor(async () => expect(await onServer('rows', table)).toMatchObject(rows));

async function expectScore(us: number, them: number) {
  await expectText('score-us', String(us));
  await expectText('score-them', String(them));
}

test('acceptance 1: a training made from an empty Home ranks 60 within three hours', async () => {
  await openAsAdmin('/');
  await screen.findByText('Nothing needs you today');
  await press('Create an event');
  fireEvent.press(await screen.findByRole('radio', { name: 'Training' }));
  await type('Title', 'Lineout practice');
  const start = startOfHour(addHours(Date.now(), 2));
  await pick('Date', start);
  await pick('Start', start);
  await pick('End', new Date(start.getTime() + 45 * 60_000));
  await press('Save event');

  await expectText('agenda-60', /Lineout practice/);
  await expectOnServer('events', [{ title: 'Lineout practice', start: start.getTime() }]);
});

test('acceptance 2: 70 minutes in a 60-minute slot shows a warning and still saves', async () => {
  await openAsAdmin(`/event/${await onServer('addTraining')}`);
  await press('Plan session');
  for (const [block, drill, minutes] of [
    ['Warm-up', 'Passing lanes', '20'],
    ['Attack', 'Overlap game', '50'],
  ]) {
    await press('Add block');
    await type('Block name', block);
    await press('Add block', `Add drill to ${block}`);
    await type('Drill name', drill);
    await type('Minutes', minutes);
    await press('Add drill');
    await waitFor(() => expect(screen.queryByLabelText('Drill name')).toBeNull());
  }
  await screen.findByText('70 of 60 min');
  await screen.findByText(/10 min over the slot/);
  await press('Save session');

  await expectOnServer('sessions', [
    { blocks: [{ drills: [{ minutes: 20 }] }, { drills: [{ minutes: 50 }] }] },
  ]);
});

test('acceptance 4: a try and a conversion make 7–0, and undoing the conversion 5–0', async () => {
  await openAsAdmin(`/match/${await onServer('addMatch')}`);
  await press('Start');
  await expectScore(0, 0);
  await press('Try for us');
  await expectScore(5, 0);
  await press('Conversion for us');
  await expectScore(7, 0);
  await press(/^Undo Conversion/);
  pressAgain(await button(/^Undo Try/));
  await expectText('queue-badge', /All synced/);
  await expectScore(5, 0);
  expect(await onServer('rows', 'matchActions')).toHaveLength(4);
});

test('acceptance 5: three offline actions show as queued, and a resend leaves exactly three', async () => {
  await openAsAdmin(`/match/${await onServer('addMatch')}`);
  await expectScore(0, 0);
  setAirplaneMode(true);
  await press('Try for us', 'Conversion for us', 'Penalty for Oakmere');
  await expectText('queue-badge', /3 queued/);
  expect(await onServer('rows', 'matchActions')).toHaveLength(0);

  setAirplaneMode(false);
  await expectText('queue-badge', /All synced/);
  const push = club.exchanges.find(({ text }) => JSON.parse(text).verdicts?.length === 3);
  const { verdicts } = await (await fetch(push.url, push.request)).json();
  expect(verdicts.map(({ status }) => status)).toEqual(['duplicate', 'duplicate', 'duplicate']);
  expect(await onServer('rows', 'matchActions')).toHaveLength(3);
  await expectScore(7, 3);
});

test('acceptance 6: coaches score blind, and 3 and 4 seal to a default of 4', async () => {
  const comment = 'Calm under the high ball';
  await openAsAdmin(`/evaluation/${await onServer('addWindowScoredByColleague', 4, comment)}`);
  const scorersSent = () =>
    new Set(
      club.exchanges
        .flatMap(({ text }) => JSON.parse(text).rows?.staffScores ?? [])
        .map(({ coachId }) => coachId),
    );

  await band('Skills', 3);
  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
  for (const { name } of defaultPillars) fireEvent.press(await band(name, 3));
  await screen.findByText(/6 of 6 scored/);
  await press('Submit my scores');
  await waitFor(async () =>
    expect((await onServer('rows', 'windows'))[0].submittedBy).toHaveLength(2),
  );
  await waitFor(() => expect([...scorersSent()]).toEqual([club.admin.userId]));
  expect(club.exchanges.map(({ text }) => text).join()).not.toContain(comment);

  await press('Staff and options', /Close early/, 'Close now');
  await screen.findByText(new RegExp(comment));
  expect(scorersSent().size).toBe(2);
  expect(screen.getAllByText('Mean 3.5')).toHaveLength(6);
  await press('Seal evaluation', 'Seal');
  const finalBands = Object.fromEntries(defaultPillars.map(({ key }) => [key, 4]));
  await expectOnServer('seals', [{ finalBands }]);
});

test('acceptance 7: a sealed evaluation shows every control disabled', async () => {
  await openAsAdmin(`/evaluation/${await onServer('addSeal')}`);
  fireEvent.press(await band('Skills', 5));

  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(30);
  expect(screen.queryAllByRole('radio', { disabled: false })).toHaveLength(0);
  expect(screen.getByDisplayValue('A good term.')).toBeDisabled();
  expect(screen.queryAllByRole('button', { name: /Submit|Save draft|Seal/ })).toHaveLength(0);
  expect(await band('Skills', 4)).toBeChecked();
});

test("acceptance 8: offline, the Standard shows every pillar's band descriptors", async () => {
  await openAsAdmin('/');
  await screen.findByText('Nothing needs you today');
  setAirplaneMode(true);
  await restartApp('/');
  fireEvent.press(await screen.findByRole('tab', { name: 'Standard' }));

  for (const { descriptor } of defaultPillars.flatMap(({ bands }) => bands))
    expect(await screen.findByText(descriptor)).toBeOnTheScreen();
});

test('acceptance 9: e-mail, code and date of birth open the published evaluations only', async () => {
  const { email, dob } = await onServer(
    'addPathway',
    'You run the line with calm.',
    'Not for your eyes',
  );
  showApp('/');
  await press('Are you a player?');
  await screen.findByText('Player sign-in');
  await type(/server/i, club.address);
  await type('E-mail', email);
  await press('Send code');
  await type('6-digit code', await onServer('takeMailedCode'));
  await press('Continue');

  await pick('Date of birth', addHours(parseISO(dob), 36));
  await press('Open my pathway');
  await screen.findByText(/Those details did not match/);

  await pick('Date of birth', parseISO(dob));
  await press('Open my pathway');
  await screen.findByText('You run the line with calm.');
  expect(club.exchanges.map(({ text }) => text).join()).not.toContain('Not for your eyes');
});
