import { tableNames } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';
import type { TestClub, TestCoach } from '../testing/test-club';

async function rowsOf(club: TestClub, coach: TestCoach) {
  const { rows } = await TestPhone.of(club, coach);
  const tables = tableNames.filter((table) => table !== 'teams');
  return tables.map((table) => new Map(rows.all(table).map((row) => [row.id, row])));
}

test('a coach is sent the same rows when theirs is one team among many', async () => {
  const club = await openClub();
  await stockClub(club);
  // While a coach has all of the club's teams, a pull starts from its changes.
  const inClubOfOne = await rowsOf(club, club.admin);
  const otherTeamId = await club.addTeam('U16');
  for (let team = 0; team < 10; team++) await club.addTeam(`Minis ${team}`);

  expect(inClubOfOne.every(({ size }) => size > 0)).toBe(true);
  expect(await rowsOf(club, club.admin)).toEqual(inClubOfOne);

  const { rows } = await TestPhone.of(club, await club.addCoach('Jo Marsh', [otherTeamId]));
  const held = tableNames.filter((table) => rows.all(table).length > 0);
  expect(held).toEqual([
    'programs',
    'users',
    'teams',
    'standards',
    'seasons',
    'fitnessTests',
    'libraryDrills',
  ]);
  expect(rows.all('teams')).toHaveLength(12);
});
