import { tableNames } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';

test("a coach of one team in many gets the same rows whether a pull starts from the team's or the club's", async () => {
  const club = await openClub();
  await stockClub(club);
  const otherTeamId = await club.addTeam('U16');
  const outsider = await club.addCoach('Jo Marsh', [otherTeamId]);
  await club.addPlayer('Kit Rao', { teamId: otherTeamId }, outsider);
  for (let team = 0; team < 10; team++) await club.addTeam(`Minis ${team}`);

  const rowsOf = ({ rows }: TestPhone) =>
    tableNames.map((table) => new Map(rows.all(table).map((row) => [row.id, row])));
  for (const coach of [club.admin, outsider]) {
    const inOnePage = await TestPhone.of(club, coach);
    // Only a pull that is longer than a page starts from the teams.
    const paged = new TestPhone(club, coach);
    paged.network = (deliver, request) => ((request.pageSize = 3), deliver());
    await paged.restart();
    await paged.sync();

    expect(rowsOf(paged)).toEqual(rowsOf(inOnePage));
    expect(paged.rows.all('players')).toHaveLength(1);
    expect(rowsOf(paged).every(({ size }) => size > 0)).toBe(coach === club.admin);
  }
});
