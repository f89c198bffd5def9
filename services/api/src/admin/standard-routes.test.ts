import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { rename } from '@gainline/shared/standard/draft';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { currentStandard, standardId, standardOf } from '@gainline/shared/standard/standard';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { write } from '../ledger/ledger';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';

const withSkillsAs = (name: string) => rename('skills', name)(defaultPillars);

const publish = (club: TestClub, pillars: Pillar[], token = club.admin.token) =>
  club.call('POST', '/api/admin/standard', token, { basedOn: 1, pillars });

test('a published version reaches phones, and the one before it is unchanged', async () => {
  const club = await openClub();
  const phone = await TestPhone.of(club, await club.addCoach('Jo Marsh'));

  expect((await publish(club, withSkillsAs('Craft'))).body).toEqual({ version: 2 });
  await phone.sync();

  expect(currentStandard(phone.rows)?.pillars[0]?.name).toBe('Craft');
  expect(standardOf(phone.rows, 1)?.pillars).toEqual(defaultPillars);
});

test('a coach cannot publish', async () => {
  const club = await openClub();
  const { token } = await club.addCoach('Jo Marsh');
  expect((await publish(club, withSkillsAs('Craft'), token)).status).toBe(403);
});

test('of two admins publishing at once, one is told that the other came first', async () => {
  const club = await openClub();
  const replies = await Promise.all(
    ['Craft', 'Technique'].map((name) => publish(club, withSkillsAs(name))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await club.read((rows) => rows.all('standards'))).toHaveLength(2);
});

test('a resend makes no further version', async () => {
  const club = await openClub();
  await publish(club, withSkillsAs('Craft'));
  expect((await publish(club, withSkillsAs('Craft'))).body).toEqual({ version: 2 });
});

test('a version that a phone brought back after a restore is not overwritten', async () => {
  const club = await openClub();
  const row = { id: standardId(2), version: 2, pillars: withSkillsAs('Lost'), publishedAt: 0 };
  await write(club.services, club.programId, async (tx) => tx.put({ table: 'standards', row }));
  expect((await club.read(currentStandard))?.version).toBe(1);

  expect((await publish(club, withSkillsAs('Craft'))).body).toEqual({ version: 3 });
  expect(await club.read((rows) => standardOf(rows, 2))).toEqual(row);
});

test.each<[string, Pillar[]]>([
  ['five pillars', defaultPillars.slice(0, 5)],
  ['four bands', defaultPillars.map((pillar) => ({ ...pillar, bands: pillar.bands.slice(0, 4) }))],
  ['an empty name', withSkillsAs(' ')],
  [
    'new pillar keys',
    defaultPillars.map((pillar) => ({ ...pillar, key: `new-${pillar.key}`, subAttributes: [] })),
  ],
])('a Standard with %s is refused', async (_, pillars) => {
  const club = await openClub();
  expect((await publish(club, pillars)).status).toBe(400);
  expect((await club.read(currentStandard))?.version).toBe(1);
});
