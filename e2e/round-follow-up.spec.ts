import { randomUUID } from 'node:crypto';
import { submitting, termsFor } from '@gainline/api/testing/evaluation-steps';
import { addSeal } from '@gainline/api/testing/player-record';
import { addMatch } from '@gainline/api/testing/stock-club';
import { idsOf, windowsOfRound } from '@gainline/shared/evaluation/round';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { closeWindows, openRound } from '@gainline/shared/evaluation/window-commands';
import { makeGoals, nextStepsOf } from '@gainline/shared/progress/next-step';
import { progressAt } from '@gainline/shared/progress/record';
import { inOneTap } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/fixtures';
import { button, field, press } from './support/labelled';
import { band } from './support/scoring';

const names = Array.from({ length: 25 }, (_, index) => `Player ${index + 10}`);
const bands = [3, 3, 2, 4, 3, 3];

const drafting = (id: string) =>
  editDraft(id, (sheet) => ({
    ...sheet,
    pillars: Object.fromEntries(defaultPillars.map(({ key }, at) => [key, bands[at]!])),
  }));

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('a round of 25 goes from notes to goals and printed reports, whatever befalls its staff', async ({
  club,
  phoneOf,
}) => {
  test.setTimeout(240_000);
  const [joMarsh, amirKhan] = [await club.addCoach('Jo Marsh'), await club.addCoach('Amir Khan')];
  const playerIds = [];
  for (const name of names) playerIds.push(await club.addPlayer(name));
  const lastSealId = await addSeal(club, playerIds[1]!, [2, 3, 3, 4, 3, 3]);
  const [lastStep] = await club.read((rows) =>
    nextStepsOf(progressAt(rows, rows.get('seals', lastSealId)!)!),
  );
  await club.run(club.admin, makeGoals([lastStep!]));

  const amir = await phoneOf(amirKhan, `/players/${playerIds[1]}`);
  const roundId = randomUUID();
  const round = () => club.read((rows) => windowsOfRound(rows, roundId));

  await test.step('a note made offline is to hand while scoring, and the last band is not', async () => {
    await goOffline(amir);
    await press(amir, 'Add note');
    await press(amir.getByRole('dialog'), 'Skills');
    await expect(field(amir, 'What you saw')).toBeFocused();
    await amir.keyboard.type('Low and square\n');
    await expect(button(amir, 'Remove note: Low and square')).toBeVisible();

    const terms = termsFor(club, [joMarsh, club.admin, amirKhan]);
    await club.run(joMarsh, openRound({ ...terms, id: roundId, name: 'Winter', playerIds }));
    const ids = idsOf(await round());
    const josScores = ids.map((id) => submitting(id, bands, { comment: 'Trains hard' }));
    await club.run(joMarsh, inOneTap(josScores));
    await club.run(club.admin, inOneTap(ids.map((id) => submitting(id, bands))));
    await club.run(amirKhan, inOneTap(ids.map(drafting)));
    await goOnline(amir);
    await amir
      .getByRole('tab', { name: 'Evaluate' })
      .or(amir.getByRole('link', { name: 'Evaluate' }))
      .tap();
    await press(amir, /^Winter/);
    await expect(shown(amir, '25 of 25 scored')).toBeVisible();
    await goOffline(amir);
    await amir.getByRole('tab', { name: /^Skills/ }).tap();
    await button(amir, 'Evidence: Player 11').tap();
    const evidence = amir.getByRole('dialog');
    await expect(evidence).toContainText('Low and square');
    await expect(evidence).toContainText(lastStep!.text);
    await expect(evidence).not.toContainText('2 · Building');
    await press(amir, 'Show the last sealed band');
    await expect(evidence).toContainText('2 · Building');
    await press(amir, 'Back to scoring');
  });

  await test.step('one player is extended, and the round keeps its own deadline', async () => {
    const [first, second] = await round();
    const jo = await phoneOf(joMarsh, `/evaluation/${first!.id}`);
    await goOffline(jo);
    await press(jo, 'Staff and options', /^Extend/, 'Extend');
    await expect(shown(jo, 'Extension pending')).toBeVisible();
    await goOnline(jo);
    await expect(shown(jo, 'Extension pending')).toHaveCount(0);
    await jo.goto(`/round/${roundId}`);
    await expect(shown(jo, /^Closes tomorrow [\d:]+\. Closes .* for Player 10\.$/)).toBeVisible();
    expect((await round())[0]!.closesAt).toBeGreaterThan(second!.closesAt);
    await club.run(joMarsh, closeWindows(idsOf(await round()).slice(1)));
  });

  const alex = await phoneOf(club.admin, '/notifications');
  await test.step("the lead's account is removed, and a colleague is told to lead", async () => {
    const removed = await club.call(
      'DELETE',
      `/api/admin/accounts/${joMarsh.userId}`,
      club.admin.token,
    );
    expect(removed.status).toBeLessThan(300);
    await press(alex, /Winter: you now lead in place of Jo Marsh/);
    await expect(button(alex, 'Seal 24 agreed')).toBeVisible();
    await expect(alex.getByRole('tab', { name: 'Staff agreement' })).toBeVisible();
  });

  await test.step('a coach who was offline across the close submits, and it counts', async () => {
    await press(amir, /^Player 12/);
    await field(amir, 'Overall comment').fill('x'.repeat(COMMENT_LIMIT + 10));
    await press(amir, 'Back', 'By player', 'Submit 25 complete');
    await expect(
      shown(amir, 'Submitted for 24 players. Your comment on Player 12 is too long.'),
    ).toBeVisible();
    await expect(field(amir, 'Overall comment')).toBeFocused();
    await field(amir, 'Overall comment').fill('Quick to learn');
    await goOnline(amir);
    await expect(shown(amir, 'Scoring has closed')).toBeVisible();
    await expectAccessible(amir);
    await band(amir, 'Skills', 4).tap();
    await press(amir, 'Submit my scores');
    await expect(amir.getByRole('img', { name: 'Skills, Jo Marsh: 3' })).toBeVisible();
    await expect(button(alex, /Player 12 3 of 3 submitted · 1 arrived late/)).toBeVisible();
  });

  await test.step('the lead writes summaries, and seals first the closed and then the last', async () => {
    await press(alex, /^Player 11/);
    await expect(shown(alex, 'Skills 2 to 3')).toBeVisible();
    await expect(shown(alex, 'Up 1')).toBeVisible();
    await press(alex, 'Back', 'Seal 24 agreed');
    await expect(alex.getByRole('dialog')).toContainText('No summary for 24 of 24');
    await expect(alex.getByRole('dialog')).toContainText('Open: Player 10.');
    await press(alex, 'Write');
    await expect(shown(alex, 'Quick to learn')).toBeVisible();
    for (const name of names.slice(1))
      await field(alex, `Summary for ${name}`).fill(`Well done, ${name}.`);
    await expect(shown(alex, /^24 of 24 written ·/)).toBeVisible();
    await press(alex, 'Done', 'Seal 24 agreed', 'Seal');
    await press(alex, 'Staff and options', /^Close early/, 'Close now', 'Seal 1 agreed', 'Seal');
    await expect
      .poll(async () => (await round()).filter(({ status }) => status === 'sealed'))
      .toHaveLength(25);
  });

  let taps = 0;
  await alex.exposeFunction('countTap', () => taps++);
  await alex.evaluate("addEventListener('pointerdown', () => countTap(), true)");
  await press(alex, 'Publish 25', 'Publish', /^Make goals/, 'Add 25 goals', /^Print all reports/);
  await expect(button(alex, 'Print or save as PDF')).toBeVisible();
  const pdf = await alex.pdf({
    path: test.info().outputPath('reports.pdf'),
    preferCSSPageSize: true,
  });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(25);
  const printing = alex.evaluate(
    () => new Promise((done) => addEventListener('beforeprint', () => done(true))),
  );
  await press(alex, 'Print or save as PDF');
  expect(await printing).toBe(true);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(10);
  test.info().annotations.push({ type: 'taps after the seal', description: String(taps) });

  await alex.emulateMedia({ media: 'print' });
  const report = alex.getByRole('article').nth(1);
  for (const text of [
    'Well done, Player 11.',
    'Your goal · Athleticism 2 to 3',
    `Also working on${lastStep!.text}`,
  ]) {
    await expect(report).toContainText(text);
  }
  await expect(alex.locator('#printout')).not.toContainText(/Trains hard|Low and square/);
  const stored = await club.read((rows) => ({
    goals: rows.all('goals'),
    seals: rows.all('seals'),
  }));
  expect(stored.goals.filter(({ pillarKey }) => pillarKey === 'athleticism')).toHaveLength(25);
  expect(
    stored.seals.filter(({ basedOn, publishedAt }) => basedOn.length === 3 && publishedAt),
  ).toHaveLength(25);
});

test('a round that was opened twice is copied across and cancelled, and its scores stay readable', async ({
  club,
  phoneOf,
}) => {
  const joMarsh = await club.addCoach('Jo Marsh');
  const playerIds = [await club.addPlayer('Ana Silva'), await club.addPlayer('Bea Jones')];
  const alex = await phoneOf(club.admin, '/evaluate');
  await goOffline(alex);
  const [id, terms] = [randomUUID(), termsFor(club, [joMarsh, club.admin])];
  await club.run(joMarsh, openRound({ ...terms, id, name: 'Winter round', playerIds }));

  await press(alex, 'New round', 'Open for 2 players');
  for (const [index, { name }] of defaultPillars.entries()) {
    if (index > 0) await press(alex, 'Next pillar');
    await expect(alex.getByRole('tab', { name, selected: true })).toBeVisible();
    await band(alex, 'Ana Silva', 4).tap();
  }
  await press(alex, 'Staff and options', /^Close early/);
  await expect(alex.getByRole('dialog')).toContainText(
    'You have scores that are not submittedAna Silva',
  );
  await press(alex, 'Submit my 1 first');
  await expect(button(alex, 'Close now')).toBeVisible();
  await press(alex, 'Keep it open');

  await goOnline(alex);
  await expect(shown(alex, /2 players are also in Winter round, led by Jo Marsh/)).toBeVisible();
  await expectAccessible(alex);
  await press(alex, 'Staff and options', /^Cancel round/, 'Yes, cancel');
  await expect(shown(alex, 'This round was cancelled')).toBeVisible();
  await press(alex, /^Ana Silva/);
  await expect(shown(alex, /^Skills 4 · Game sense 4/)).toBeVisible();

  await press(alex, 'Back', 'Back', /^Winter round/, 'Copy here');
  await expect
    .poll(() => club.read((rows) => windowsOfRound(rows, id)[0]?.submittedBy))
    .toEqual([club.admin.userId]);
});

test('a note from Match Command is a player, a pillar and a line, and can be undone', async ({
  club,
  phoneOf,
}) => {
  const playerId = await club.addPlayer('Ana Silva');
  const page = await phoneOf(club.admin, `/match/${await addMatch(club)}`);
  const notes = () => club.read((rows) => rows.all('observations'));
  await press(page, 'More', 'Note on a player', 'Ana Silva', 'Mindset');
  await field(page, 'What you saw').fill('First to the restart');
  await expectAccessible(page);
  await press(page, 'Save note');
  await expect.poll(notes).toMatchObject([{ playerId, pillarKey: 'mindset', removed: false }]);
  await page.getByTestId('toast').getByRole('button', { name: 'Undo' }).tap();
  await expect.poll(notes).toMatchObject([{ removed: true }]);
});
