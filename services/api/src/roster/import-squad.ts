import { groupBy } from '@gainline/shared/collections/group-by';
import type { ListFile, ListPreview } from '@gainline/shared/imports/list';
import {
  MAX_NEW_TEAMS,
  playersToAdd,
  type SquadImport,
  type SquadPreview,
  type SquadRow,
} from '@gainline/shared/imports/squad';
import { newPlayer, programDay } from '@gainline/shared/people/player';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { nameKey } from '@gainline/shared/text/name-key';
import type { FastifyRequest } from 'fastify';
import { coachOf } from '../accounts/guards';
import { writeAsAdmin } from '../admin/admin-write';
import { requireTeam, saveTeam } from '../admin/teams';
import { Problem } from '../http/problem';
import { Workspace } from '../ledger/workspace';
import { refuseObstacles } from '../lists/upload';
import { quote } from '../lists/unreadable';
import type { Services } from '../services';
import { readRoster } from './read-roster';

function teamIdsByName(rows: RowReader): Map<string, string> {
  return new Map(rows.all('teams').map(({ id, name }) => [nameKey(name), id]));
}

/** A player is already held, in any team, where both name and date of birth match. */
function compare(roster: ListPreview<SquadRow>, rows: RowReader): SquadPreview {
  const held = groupBy(rows.all('players'), ({ name }) => nameKey(name));
  const teams = teamIdsByName(rows);
  const newTeams = new Map<string, string>();

  const compared = roster.rows.map((row): SquadRow => {
    if (!row.player) return row;
    const { name, dob, team } = row.player;
    const namesakes = held.get(nameKey(name)) ?? [];
    const player = namesakes.find((other) => other.dob === dob) ?? namesakes[0];
    const teamName = (player && rows.get('teams', player.teamId)?.name) ?? '';
    if (player?.dob === dob) return { ...row, known: { teamName, archived: player.archived } };

    const teamId = team && teams.get(nameKey(team));
    if (teamId && rows.get('teams', teamId)?.archived) {
      const problem = `${quote(team)} is archived. Bring it back under Teams, or name another.`;
      return { ...row, player: null, problems: [problem] };
    }
    if (team && !teamId) {
      if (/[,;]/.test(team)) {
        const problem = `${quote(team)} is more than one team. Keep the player's home team.`;
        return { ...row, player: null, problems: [problem] };
      }
      if (row.ticked && !newTeams.has(nameKey(team))) newTeams.set(nameKey(team), team);
    }
    if (!player) return row;
    const note = `${teamName} already has a ${player.name}, born ${player.dob}. This row adds a second.`;
    return { ...row, notes: [...row.notes, note] };
  });

  const preview = { ...roster, rows: compared, newTeams: [...newTeams.values()] };
  if (newTeams.size <= MAX_NEW_TEAMS) return preview;
  const problem = `The list names more than ${MAX_NEW_TEAMS} new teams. Check which column holds the team.`;
  return { ...preview, newTeams: [], problems: [problem] };
}

async function readFile(workspace: Workspace, file: ListFile, now: number) {
  const today = await workspace.read((rows) => programDay(rows, now));
  return readRoster(Buffer.from(file.base64, 'base64'), file, today);
}

export async function previewSquad(
  { db, now }: Services,
  programId: string,
  file: ListFile,
): Promise<SquadPreview> {
  const workspace = new Workspace(db, programId);
  const roster = await readFile(workspace, file, now());
  return workspace.read((rows) => compare(roster, rows));
}

/** Adds every new player who is ticked, with their teams, or nobody. It gives how many. */
export async function importSquad(
  services: Services,
  request: FastifyRequest,
  file: SquadImport,
): Promise<number> {
  const workspace = new Workspace(services.db, coachOf(request).programId);
  if (file.teamId) await requireTeam(workspace, file.teamId);
  const roster = await readFile(workspace, file, services.now());

  return writeAsAdmin(services, request, async (tx) => {
    const preview = await tx.read((rows) => compare(roster, rows));
    refuseObstacles(preview);
    for (const name of preview.newTeams) {
      if (!file.newTeams.includes(name)) {
        throw new Problem(409, 'outOfDate', `Nothing was imported. There is no team ${name}.`);
      }
      await saveTeam(tx, services.newId(), { name });
    }

    const teamIds = await tx.read(teamIdsByName);
    const players = playersToAdd(preview);
    for (const { team, ...details } of players) {
      const teamId = team ? teamIds.get(nameKey(team)) : file.teamId;
      if (!teamId) {
        throw new Problem(
          400,
          'invalid',
          `Nothing was imported. Choose a team for ${details.name}.`,
        );
      }
      tx.put({ table: 'players', row: newPlayer({ ...details, id: services.newId(), teamId }) });
    }
    return players.length;
  });
}
