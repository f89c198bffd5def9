import type { SquadFile, SquadImport, SquadPreview } from '@gainline/shared/admin/squad-import';
import { groupBy } from '@gainline/shared/collections/group-by';
import { newPlayer, playerDetailsSchema, programDay } from '@gainline/shared/people/player';
import type { Roster } from '@gainline/shared/people/roster';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { fold } from '@gainline/shared/text/matcher';
import type { FastifyRequest } from 'fastify';
import { coachOf } from '../accounts/guards';
import { Problem } from '../http/problem';
import { Workspace } from '../ledger/workspace';
import { readRoster } from '../roster/read-roster';
import type { Services } from '../services';
import { writeAsAdmin } from './admin-write';
import { requireTeam } from './teams';

/** The same for "Léo  O’Neill" and "leo o'neill". */
const nameKey = ({ name }: { name: string }): string => fold(name).replace(/[\p{P}\s]/gu, '');

/** A player is already held, in any team, where both name and date of birth match. */
function compare(roster: Roster, rows: RowReader): SquadPreview {
  const held = groupBy(rows.all('players'), nameKey);
  const preview: SquadPreview = { ...roster, notes: [...roster.notes], known: [] };
  for (const listed of roster.players) {
    const namesakes = held.get(nameKey(listed)) ?? [];
    const player = namesakes.find(({ dob }) => dob === listed.dob) ?? namesakes[0];
    if (!player) continue;
    const { row } = listed;
    const teamName = rows.get('teams', player.teamId)?.name ?? '';
    if (player.dob === listed.dob) {
      preview.known.push({ row, teamName, archived: player.archived });
    } else {
      const message = `${teamName} already has a ${player.name}, born ${player.dob}. This row adds a second.`;
      preview.notes.push({ row, message });
    }
  }
  return preview;
}

async function readFile(workspace: Workspace, file: SquadFile, now: number): Promise<Roster> {
  const today = await workspace.read((rows) => programDay(rows, now));
  return readRoster(Buffer.from(file.base64, 'base64'), { dateOrder: file.dateOrder, today });
}

export async function previewSquad(
  { db, now }: Services,
  programId: string,
  file: SquadFile,
): Promise<SquadPreview> {
  const workspace = new Workspace(db, programId);
  const roster = await readFile(workspace, file, now());
  return workspace.read((rows) => compare(roster, rows));
}

/** Adds every new player in the file, or nobody. It gives how many were added. */
export async function importSquad(
  services: Services,
  request: FastifyRequest,
  file: SquadImport,
): Promise<number> {
  const workspace = new Workspace(services.db, coachOf(request).programId);
  await requireTeam(workspace, file.teamId);
  const roster = await readFile(workspace, file, services.now());
  const [problem] = roster.problems;
  if (problem) {
    const place = problem.row === null ? '' : `Row ${problem.row}: `;
    throw new Problem(400, 'invalid', `Nothing was imported. ${place}${problem.message}`);
  }

  return writeAsAdmin(services, request, async (tx) => {
    const { known } = await tx.read((rows) => compare(roster, rows));
    const fresh = roster.players.filter(({ row }) => !known.some((held) => held.row === row));
    for (const listed of fresh) {
      const details = playerDetailsSchema.parse(listed);
      const row = newPlayer({ ...details, id: services.newId(), teamId: file.teamId });
      tx.put({ table: 'players', row });
    }
    return fresh.length;
  });
}
