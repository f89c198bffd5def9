import type { TestClub } from '@gainline/api/testing/test-club';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import type { Page } from '@playwright/test';
import { centreOf, fingerOn, mouseOn, slide, swipe, type Pointer } from './support/dragging';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, errorBeside, field } from './support/labelled';
import { restart } from './support/restart';
import { addEvent, addPlannedTraining } from './support/schedule';

const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const savedOrder = (club: TestClub) =>
  club.read((rows) =>
    rows
      .all('sessions')[0]
      ?.blocks.map(({ name, drills }) => `${name}: ${drills.map((drill) => drill.name).join()}`),
  );

async function addBlock(page: Page, block: string, drill: string, minutes: string) {
  await button(page, 'Add block').tap();
  await field(page, 'Block name').fill(block);
  await inSheet(page, 'Add block').tap();
  await button(page, `Add drill to ${block}`).tap();
  await field(page, 'Drill name').fill(drill);
  await field(page, 'Minutes').fill(minutes);
  await inSheet(page, 'Add drill').tap();
}

/** Carries a line by its handle to just past another, and waits for the list to settle. */
async function carry(page: Page, pointer: Pointer, name: string, past: string) {
  const handle = page.getByTestId(`drag-${name}`);
  const [from, to] = [await centreOf(handle), await centreOf(page.getByTestId(`drag-${past}`))];
  const lifted = await handle.elementHandle();
  await pointer.down(from);
  await expect(handle.locator('..')).not.toHaveCSS('box-shadow', 'none');
  await slide(pointer, from, { x: to.x, y: to.y + Math.sign(to.y - from.y) * 10 });
  await pointer.up();
  await lifted?.waitForElementState('hidden');
}

const plan = { 'Warm-up': { Jog: 5, Lanes: 10 }, Attack: { Overlap: 20 } };

test('acceptance 2: 70 minutes in a 60-minute slot shows a warning and still saves', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, `/event/${await addEvent(club)}`);
  await button(page, 'Plan session').tap();
  await expect(page.getByText('No blocks yet')).toBeVisible();
  await expectAccessible(page);

  await addBlock(page, 'Warm-up', 'Passing lanes', '20');
  await expect(page.getByText('40 min free')).toBeVisible();
  await addBlock(page, 'Attack', 'Overlap game', '50');
  await expect(page.getByText('70 of 60 min')).toBeVisible();
  await expect(page.getByText('10 min over the slot')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save session').tap();

  await expect(button(page, 'Saved')).toBeVisible();
  await expect
    .poll(() => club.read((rows) => rows.all('sessions')))
    .toMatchObject([{ blocks: [{ drills: [{ minutes: 20 }] }, { drills: [{ minutes: 50 }] }] }]);
});

for (const [by, pointerOn] of Object.entries({ touch: fingerOn, mouse: mouseOn })) {
  test(`drills and blocks are reordered by ${by}`, async ({ club, phoneOf }) => {
    const page = await phoneOf(club.admin, `/session/${await addPlannedTraining(club, plan)}`);
    const pointer = await pointerOn(page);
    await expect(page.getByTestId('drag-Jog')).toBeVisible();

    await carry(page, pointer, 'Jog', 'Overlap');
    await carry(page, pointer, 'Attack', 'Warm-up');
    await button(page, 'Save session').tap();

    await expect.poll(() => savedOrder(club)).toEqual(['Attack: Overlap,Jog', 'Warm-up: Lanes']);
  });
}

test('a long plan scrolls under a swipe, and reorders at its far end', async ({
  club,
  phoneOf,
}) => {
  const drills = Object.fromEntries([...'ABCDEFGHIJKL'].map((name) => [name, 5]));
  const id = await addPlannedTraining(club, { Circuit: drills });
  const page = await phoneOf(club.admin, `/session/${id}`);
  const finger = await fingerOn(page);

  await swipe(finger, await centreOf(button(page, /^Edit drill C/)), -450);
  await expect(page.getByTestId('drag-I')).toBeInViewport();
  await button(page, 'Add block').scrollIntoViewIfNeeded();
  await button(page, 'Add block').hover();
  await carry(page, finger, 'L', 'J');
  await button(page, 'Save session').tap();

  await expect.poll(() => savedOrder(club)).toEqual(['Circuit: A,B,C,D,E,F,G,H,I,L,J,K']);
});

test('the order can be changed, and a drill removed, without dragging', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, `/session/${await addPlannedTraining(club, plan)}`);
  await button(page, /^Edit drill Lanes/).press('Enter');
  await inSheet(page, 'Move down').press('Enter');
  await expect(page.getByText('Drill 1 of 2 in Attack')).toBeVisible();
  await expectAccessible(page);
  await inSheet(page, 'Done').tap();
  await button(page, /^Edit block Attack/).tap();
  await inSheet(page, 'Move up').tap();
  await inSheet(page, 'Done').tap();
  await button(page, /^Edit drill Jog/).tap();
  await inSheet(page, 'Remove').tap();
  await inSheet(page, 'Remove this drill').tap();
  await button(page, 'Save session').tap();

  await expect.poll(() => savedOrder(club)).toEqual(['Attack: Lanes,Overlap', 'Warm-up: ']);
});

test('bad minutes and an empty title are explained beside their fields', async ({
  club,
  phoneOf,
}) => {
  const page = await phoneOf(club.admin, `/session/${await addEvent(club)}`);

  await addBlock(page, 'Warm-up', 'Passing lanes', '0');
  await expect(errorBeside(page, 'Minutes')).toHaveText('Enter minutes from 1 to 90.');
  await expect(field(page, 'Drill name')).toHaveValue('Passing lanes');
  await field(page, 'Minutes').fill('90');
  await inSheet(page, 'Add drill').tap();
  await field(page, 'Title').fill(' ');
  await button(page, 'Save session').tap();

  await expect(errorBeside(page, 'Title')).toHaveText('Enter a title.');
  await expect(page.getByText('90 of 60 min')).toBeVisible();
});

test("unsaved edits outlast Back and a restart, and warn of a colleague's version", async ({
  club,
  phoneOf,
}) => {
  const id = await addEvent(club);
  const page = await phoneOf(club.admin, `/event/${id}`);
  await button(page, 'Plan session').tap();
  await addBlock(page, 'Warm-up', 'Jog', '5');
  await field(page, 'Date').fill('2040-07-04');
  await button(page, 'Back').tap();
  await expect(page.getByText('Unsaved changes')).toBeVisible();

  await club.run(await club.addCoach('Jo Marsh'), saveSession(id, { title: 'Jo', blocks: [] }, 0));
  await restart(page);
  await button(page, 'Plan session').tap();
  await button(page, 'Copy a previous session').scrollIntoViewIfNeeded();
  await expect(page.getByText('changed on another device')).toBeInViewport();
  await button(page, 'Start run sheet').tap();
  await expect(page.getByRole('dialog')).toContainText('Jo Marsh saved this session');
  await button(page, 'Not now').tap();
  expect(await savedOrder(club)).toEqual([]);
  await button(page, 'Save session').tap();
  await button(page, 'Replace it').tap();

  await expect.poll(() => savedOrder(club)).toEqual(['Warm-up: Jog']);
  await button(page, 'Back').tap();
  await expect(page.getByText(/^Wed 4 Jul/)).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(page.getByText(/^Wed 4 Jul/)).toHaveCount(0);
  expect(await savedOrder(club)).toEqual(['Warm-up: Jog']);
});
