import { overlapping } from '@gainline/shared/evaluation/duplicates';
import { isUnderWay, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { programOf } from '@gainline/shared/people/program';
import { idsIn, linksFrom, linksTo, rowsNaming } from '@gainline/shared/protocol/references';
import type { RowReader, TableName } from '@gainline/shared/protocol/rows';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { standardOf } from '@gainline/shared/standard/standard';
import { notFound } from '../http/problem';
import type { Workspace } from '../ledger/workspace';
import { appearanceIn, matchesNaming } from '../pathway/appearances';
import { rowsOfPlayer } from './erase-player';

const WITHHELD = 'Withheld until the evaluation is sealed.';

/** An admin may be a rater, and a late score counts until the seal. Drafts go to nobody. */
function staffScoresOf(rows: RowReader, window: EvaluationWindow): object[] | string {
  // A duplicate holds the same coaches' scores of the same player.
  if ([window, ...overlapping(rows, window)].some(isUnderWay)) return WITHHELD;
  return rows
    .where('staffScores', 'windowId', window.id)
    .filter(({ submission, setAside }) => submission ?? setAside)
    .map(({ coachId, submission, setAside }) => ({
      coach: rows.get('users', coachId)?.name,
      submission,
      setAside,
    }));
}

function matchOf(rows: RowReader, matchId: string, playerId: string): object {
  const match = rows.get('matches', matchId);
  return {
    id: matchId,
    opponent: match?.opponent,
    start: rows.get('events', matchId)?.start,
    place: match?.sheet.find((place) => place.playerId === playerId),
    minutes: appearanceIn(rows, matchId, playerId)?.played?.minutes ?? 0,
    actions: rows.where('matchActions', 'matchId', matchId).flatMap((action) => {
      const role = Object.entries(action).find(([, value]) => value === playerId)?.[0];
      return role ? { type: action.type, role, atSec: action.atSec } : [];
    }),
  };
}

/** These have sections of their own, which read better than their rows. */
const summarised: TableName[] = [
  'players',
  'windows',
  'seals',
  'staffScores',
  'matches',
  'matchActions',
];

/** By table, the rows that go with the player, and their own items of the rows that outlive them. */
function recordsOf(rows: RowReader, playerId: string): Record<string, object[]> {
  const shared = linksTo('players')
    .filter(({ onErase }) => onErase !== 'cascade')
    .flatMap((link) =>
      rowsNaming(rows, link, playerId).map((row) => {
        const value: unknown = Reflect.get(row, link.field);
        const isOwn = (item: unknown): boolean =>
          idsIn({ [link.field]: [item] }, link)[0] === playerId;
        const own = Array.isArray(value) ? value.filter(isOwn) : value;
        return { table: link.from, row: { id: row.id, [link.field]: own } };
      }),
    );
  const all = [...rowsOfPlayer(rows, playerId), ...shared];
  const namesPlayers = (table: TableName): boolean =>
    linksFrom(table).some((link) => link.table === 'players');
  const exported = tableNames.filter(
    (table) =>
      !summarised.includes(table) &&
      !tableOf(table).unexported &&
      (namesPlayers(table) || all.some((it) => it.table === table)),
  );
  return Object.fromEntries(
    exported.map((table) => [
      table,
      all.flatMap((it) => (it.table === table ? { ...it.row, revisions: undefined } : [])),
    ]),
  );
}

/** Everything that the program holds on one player, and nothing on any other. */
export async function playerRecord(
  workspace: Workspace,
  playerId: string,
  now: number,
): Promise<object> {
  const player = await workspace.read((rows) => rows.get('players', playerId));
  if (!player) throw notFound('This player');
  const matchIds = await matchesNaming(workspace, playerId);

  return workspace.read((rows) => {
    const windows = rows.where('windows', 'playerId', playerId);
    const versions = new Set(windows.map(({ standardVersion }) => standardVersion));
    return {
      exportedAt: now,
      program: programOf(rows)?.name,
      team: rows.get('teams', player.teamId)?.name,
      player,
      evaluations: windows.map((window) => ({
        window,
        seal: rows.get('seals', window.id) ?? null,
        staffScores: staffScoresOf(rows, window),
      })),
      ...recordsOf(rows, playerId),
      // A colleague's notes would tell an admin who is scoring what that colleague thinks.
      ...(windows.some(isUnderWay) && { observations: WITHHELD }),
      matches: matchIds.map((matchId) => matchOf(rows, matchId, playerId)),
      standards: [...versions].map((version) => standardOf(rows, version)),
    };
  });
}
