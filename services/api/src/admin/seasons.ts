import { unshared } from '@gainline/shared/people/player';
import { sameValue } from '@gainline/shared/protocol/same-value';
import {
  afterMoves,
  newSeasonSchema,
  seasonChangeSchema,
  type NewSeason,
  type SeasonChange,
} from '@gainline/shared/season/new-season';
import { seasonsOf } from '@gainline/shared/season/season';
import { notFound, Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import type { Transaction } from '../ledger/transaction';
import { config, done, nothing, params, writeAsAdmin } from './admin-write';
import { movePlayers, requireTeam, saveTeam } from './teams';

const invalid = (message: string): Problem => new Problem(409, 'invalid', message);

function checkStart(tx: Transaction, startsAt: number, after: number, before = Infinity): void {
  if (startsAt > tx.now) throw invalid('A season cannot start in the future.');
  if (startsAt <= after || startsAt >= before) {
    throw invalid('A season must start after the one before it, and before the next.');
  }
}

async function makeMoves(tx: Transaction, moves: NewSeason['moves']): Promise<void> {
  for (const { teamId, playersTo, coachesTo } of moves) {
    for (const id of [teamId, playersTo, coachesTo]) if (id) await requireTeam(tx, id);
  }
  const before = await tx.read((rows) => ({
    teams: rows.all('teams'),
    players: rows.all('players'),
  }));
  const { teams, players, problem } = afterMoves(before, moves);
  if (problem) throw invalid(problem);

  for (const [index, { id, coachIds }] of teams.entries()) {
    const staff = before.teams[index]?.coachIds ?? [];
    const add = coachIds.filter((coachId) => !staff.includes(coachId));
    const remove = staff.filter((coachId) => !coachIds.includes(coachId));
    if (add.length + remove.length > 0) await saveTeam(tx, id, { add, remove });
  }
  for (const [index, player] of players.entries()) {
    if (sameValue(player, before.players[index])) continue;
    await movePlayers(tx, { playerIds: [player.id], teamId: player.teamId });
    const moved = (await tx.read((rows) => rows.get('players', player.id))) ?? player;
    const row = { ...moved, alsoPlaysFor: player.alsoPlaysFor, archived: player.archived };
    tx.put({ table: 'players', row: row.archived ? unshared(row, tx.now) : row });
  }
  for (const { teamId } of moves.filter(({ archive }) => archive)) {
    await saveTeam(tx, teamId, { archived: true });
  }
}

/** One transaction, so a refusal anywhere leaves the old season as it was. */
export async function startSeason(tx: Transaction, season: NewSeason): Promise<void> {
  const { id, name, startsAt } = season;
  const [ending] = await tx.read(seasonsOf);
  // A resend must not move everybody up a second time.
  if (ending.id === id) return;
  if (ending.id !== (season.follows ?? '') || (await tx.read((rows) => rows.get('seasons', id)))) {
    throw new Problem(
      409,
      'outOfDate',
      `${ending.name} has just been started. Nothing was changed.`,
    );
  }
  checkStart(tx, startsAt, ending.startsAt);

  const teamNames = await tx.read((rows) =>
    rows.all('teams').map(({ id, name }) => ({ id, name })),
  );
  const ended = { id: ending.id || tx.newId(), name: season.endingName, startsAt: ending.startsAt };
  const stored = await tx.read((rows) => rows.get('seasons', ended.id));
  tx.put({ table: 'seasons', row: { ...stored, ...ended, teamNames } });
  tx.put({ table: 'seasons', row: { id, name, startsAt, teamNames: [] } });
  await makeMoves(tx, season.moves);
}

async function correctSeason(tx: Transaction, id: string, change: SeasonChange): Promise<void> {
  const [seasons, stored] = await tx.read(
    (rows) => [seasonsOf(rows), rows.get('seasons', id)] as const,
  );
  if (!stored) throw notFound('This season');
  if (change.startsAt !== undefined) {
    const index = seasons.findIndex((season) => season.id === id);
    checkStart(
      tx,
      change.startsAt,
      seasons[index + 1]?.startsAt ?? Infinity,
      seasons[index]?.endsAt,
    );
  }
  tx.put({ table: 'seasons', row: { ...stored, ...change } });
}

export const seasonRoutes: Routes = (app, services) => {
  app.post(
    '/api/admin/seasons',
    {
      config,
      schema: {
        summary: 'Start a new season, moving players and coaches between teams',
        body: newSeasonSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) => startSeason(tx, request.body)).then(nothing),
  );

  app.patch(
    '/api/admin/seasons/:id',
    {
      config,
      schema: {
        summary: "Correct a season's name or first day",
        params,
        body: seasonChangeSchema,
        response: done,
      },
    },
    (request) =>
      writeAsAdmin(services, request, (tx) =>
        correctSeason(tx, request.params.id, request.body),
      ).then(nothing),
  );
};
