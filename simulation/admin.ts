import { erasePlayer } from '@gainline/api/admin/erase-player';
import { movePlayers, saveTeam, setAlsoPlaysFor } from '@gainline/api/admin/teams';
import type { Transaction } from '@gainline/api/ledger/transaction';
import { linksFrom } from '@gainline/shared/protocol/references';
import { tableRow, type Row, type RowReader, type TableName } from '@gainline/shared/protocol/rows';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { standardId } from '@gainline/shared/standard/standard';
import { anyRow } from './any-write';
import type { Club } from './club';
import type { World } from './world';

const founding: TableName[] = ['programs', 'users', 'teams', 'standards'];

/** Tables that no phone can add to: a player's own words, and what the server keeps for a team. */
const filledByServer = tableNames.filter((table) => {
  const { insert, scope } = tableOf(table);
  return !insert && !scope.coach && !founding.includes(table);
});

export function everything(rows: RowReader): RowReader {
  for (const table of tableNames) rows.all(table);
  return rows;
}

function isWhole(rows: RowReader, table: TableName, row: Row | undefined): row is Row {
  const named = linksFrom(table).filter(({ onErase }) => onErase === 'cascade');
  return (
    !!row &&
    named.every(({ table, field }) => {
      const parent = rows.get(table, Reflect.get(row, field));
      const playerOf = (of: object): unknown => Reflect.get(of, 'playerId');
      return parent && (playerOf(parent) ?? playerOf(row)) === playerOf(row);
    })
  );
}

/** One thing that happens on the server while phones are out: an admin's work, or a player's. */
export async function administer(tx: Transaction, world: World, club: Club): Promise<string> {
  const { dice } = world;
  const rows = await tx.read(everything);
  const player = dice.pick(rows.all('players'));
  const teamId = dice.pick(club.teamIds);
  const roll = dice.between(1, 100);
  if (!player) return 'nothing';

  if (roll <= 20) {
    await movePlayers(tx, { playerIds: [player.id], teamId });
    return `${player.id} moves to ${teamId}`;
  }
  if (roll <= 35) {
    const plays = !player.alsoPlaysFor.includes(teamId);
    await setAlsoPlaysFor(tx, { playerIds: [player.id], teamId, plays });
    return `${player.id} ${plays ? 'also plays' : 'stops playing'} for ${teamId}`;
  }
  if (roll <= 45) {
    await erasePlayer(tx, player.id);
    return `${player.id} is erased`;
  }
  if (roll <= 57) {
    // Ben stays on both staffs, so that no team is left without a coach.
    const coachId = dice.pick([club.coachIds[0], club.coachIds[2]]);
    const change = rows.get('teams', teamId)?.coachIds.includes(coachId) ? 'remove' : 'add';
    await saveTeam(tx, teamId, { [change]: [coachId] });
    return `${change} ${coachId}, staff of ${teamId}`;
  }
  if (roll <= 67) {
    const name = `Renamed ${dice.between(1, 999)}`;
    const table = dice.pick(['programs', 'users', 'teams'] as const);
    const [named] = rows.all(table);
    const [standard] = rows.all('standards');
    const version = Math.max(...rows.all('standards').map((each) => each.version)) + 1;
    if (named) tx.put(tableRow(table, { ...named, name }));
    if (standard)
      tx.put({ table: 'standards', row: { ...standard, id: standardId(version), version } });
    return `a row of ${table} is renamed, and the Standard gets version ${version}`;
  }
  const table = dice.pick(filledByServer) as TableName;
  const whim = { dice, rows, label: 'By the server', stamp: tx.now, userId: '' };
  const tries = Array.from({ length: 8 }, () => anyRow(table, whim));
  const row = tries.find((each) => isWhole(rows, table, each));
  if (!row) return 'nothing';
  tx.put(tableRow(table, row));
  return `${table} gets ${row.id}`;
}
