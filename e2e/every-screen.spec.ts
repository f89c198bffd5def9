import { addDemoEvaluations } from '@gainline/api/demo/evaluations';
import { addDemoMatches } from '@gainline/api/demo/matches';
import { addDemoPathway } from '@gainline/api/demo/pathway';
import { demoAdmin, foundDemoClub } from '@gainline/api/demo/people';
import { addDemoSchedule } from '@gainline/api/demo/schedule';
import { Workspace } from '@gainline/api/ledger/workspace';
import { expect, expectAccessible, test } from './support/fixtures';

function screensOf(rows) {
  const windowThatIs = (wanted) => rows.all('windows').find(({ status }) => status === wanted);
  const [open, closed] = [windowThatIs('open'), windowThatIs('closed')];
  const [seal] = rows.all('seals');
  const [{ matchId }] = rows.all('matchActions');
  const [{ eventId }] = rows.all('sessions');
  return [
    ...['/', '/calendar', '/players', '/players/grid', '/evaluate', '/standard', '/notifications'],
    ...['/settings', '/admin', '/admin/import', '/admin/standard', '/event/new', '/round/new'],
    ...[
      `/players/${seal.playerId}`,
      `/report/${seal.id}`,
      `/evaluation/new?playerId=${closed.playerId}`,
    ],
    ...[open, closed, seal].map(({ id }) => `/evaluation/${id}`),
    ...[open, closed].map(({ roundId }) => `/round/${roundId}`),
    ...['', '/team-sheet', '/timeline', '/summary'].map((part) => `/match/${matchId}${part}`),
    ...['event', 'session', 'run-sheet'].map((screen) => `/${screen}/${eventId}`),
  ];
}

/** Text that runs past either side of the window, other than in a strip that scrolls sideways. */
function textOffScreen() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    })
    .map((text) => text.textContent);
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 1280, height: 800 },
]) {
  test(`every coach's screen is accessible and fits at ${viewport.width} wide`, async ({
    club,
    phoneOf,
  }) => {
    test.slow();
    const demo = await foundDemoClub(club.services, '');
    for (const add of [addDemoSchedule, addDemoMatches, addDemoEvaluations, addDemoPathway])
      await add(demo);
    const { programId, adminId: userId } = demo;
    const paths = await new Workspace(club.services.db, programId).read(screensOf);
    const page = await phoneOf({ ...demoAdmin, programId, userId }, '/', { viewport });
    await expect(page.getByRole('button', { name: /Open match command/i })).toBeVisible();

    for (const [index, path] of paths.entries()) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.getByText('Loading', { exact: true })).toHaveCount(0);
        await expectAccessible(page);
        expect(await page.evaluate(textOffScreen)).toEqual([]);
        await page.screenshot({
          path: test.info().outputPath(`${String(index).padStart(2, '0')}.png`),
        });
      });
    }
  });
}
