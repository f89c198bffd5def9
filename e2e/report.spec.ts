import { addSeal } from '@gainline/api/testing/player-record';
import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { addGoal } from '@gainline/shared/progress/development-commands';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import {
  MAX_DESCRIPTOR_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUB_ATTRIBUTES,
} from '@gainline/shared/standard/pillar';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, goOffline, test } from './support/fixtures';
import { restart } from './support/restart';

const prose = (length: number) =>
  'Communicates throughout demanding matches and works hard. '.repeat(40).slice(0, length - 1) +
  '.';

async function pagesPrinted(page: Page): Promise<number | undefined> {
  await expect(page.getByRole('button', { name: 'Print or save as PDF' })).toBeVisible();
  const path = test.info().outputPath('report.pdf');
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test("offline, a report prints on one page, with users' text as text and no staff comment", async ({
  club,
  phoneOf,
}) => {
  const name = "Noor <b>O'Hara</b>";
  const summary = 'You run the back line with calm.\n<img src="x"> Next: sprints & sleep.';
  const id = await club.addPlayer(name, { position: 'Fly-half' });
  await addSeal(club, id, [3, 3, 2, 4, 5, 4]);
  await addSeal(club, id, [4, 3, 3, 4, 4, 5], {
    summary,
    comment: 'Staff only',
    subAttributes: { tackle: 2 },
  });
  const page = await phoneOf(club.admin, `/players/${id}`);
  await goOffline(page);
  await restart(page);
  await page.getByRole('button', { name: 'One-page report' }).tap();
  await expectAccessible(page);

  expect(await pagesPrinted(page)).toBe(1);

  await page.emulateMedia({ media: 'print' });
  const report = page.getByRole('article');
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(report.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(report).toContainText(summary);
  await expect(report).not.toContainText('Staff only');
  await expect(report.getByRole('img', { name: /Skills 4, up 1/ })).toBeVisible();
  const [, , , strong, top] = defaultPillars[0]!.bands;
  await expect(report.getByRole('row', { name: /^4 Skills/ })).toContainText(
    `Up 1 ${strong!.descriptor}Tackle 2 ${top!.descriptor}`,
  );

  await page.emulateMedia({ media: 'screen' });
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.locator('article')).toHaveCount(0);

  await page.getByRole('button', { name: 'One-page report' }).tap();
  const printing = page.evaluate(
    () => new Promise((done) => addEventListener('beforeprint', () => done(true))),
  );
  await page.getByRole('button', { name: 'Print or save as PDF' }).tap();
  expect(await printing).toBe(true);
});

for (const [kind, summary] of Object.entries({
  'the longest summary': prose(COMMENT_LIMIT),
  'a summary of a hundred lines': 'Tackle low\n\n'.repeat(100),
})) {
  test(`a report with ${kind} is one page`, async ({ club, phoneOf }) => {
    const subAttributes = Object.fromEntries(
      defaultPillars.flatMap((pillar) => pillar.subAttributes.map(({ key }) => [key, 3])),
    );
    const id = await club.addPlayer('Noor Haddad');
    const sealId = await addSeal(club, id, [3, 3, 3, 3, 3, 3], { summary, subAttributes });
    expect(await pagesPrinted(await phoneOf(club.admin, `/report/${sealId}`))).toBe(1);
  });
}

test('a report with every text at its limit is one page', async ({ club, phoneOf }) => {
  const nameOf = (index: number) => `${index} ${prose(MAX_NAME_LENGTH - 2)}`;
  const bands = [1, 2, 3, 4, 5].map((level) => ({
    level,
    label: prose(MAX_LABEL_LENGTH),
    descriptor: prose(MAX_DESCRIPTOR_LENGTH),
  }));
  const pillars = defaultPillars.map(({ key, order }) => ({
    key,
    order,
    name: nameOf(order),
    bands,
    subAttributes: Array.from({ length: MAX_SUB_ATTRIBUTES }, (_, index) => ({
      key: `${key}-${index}`,
      pillarKey: key,
      name: nameOf(index),
      bands,
    })),
  }));
  const published = await club.call('POST', '/api/admin/standard', club.admin.token, {
    basedOn: 1,
    pillars,
  });
  expect(published.status).toBe(200);
  const subAttributes = Object.fromEntries(
    pillars.flatMap((pillar) => pillar.subAttributes.map(({ key }) => [key, 3])),
  );
  const id = await club.addPlayer(prose(80), { position: prose(40) });
  await addSeal(club, id, [1, 1, 1, 1, 1, 1]);
  for (const length of [396, 397, 398, 399, 399]) {
    await club.run(club.admin, addGoal(id, { text: prose(length), dueDate: '2099-01-01' }));
  }
  const sealId = await addSeal(club, id, [4, 3, 2, 4, 3, 2], {
    summary: prose(COMMENT_LIMIT),
    subAttributes,
  });

  expect(await pagesPrinted(await phoneOf(club.admin, `/report/${sealId}`))).toBe(1);
});
