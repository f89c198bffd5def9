import { z } from 'zod';
import { playerDetailsSchema } from '../people/player';
import { teamSchema } from '../people/team';
import { id } from '../protocol/fields';
import {
  listFileSchema,
  listLimits,
  listPreviewSchema,
  listRowSchema,
  type ListField,
  type ListPreview,
} from './list';

export const MAX_NEW_TEAMS = 50;

export const squadFields = [
  'name',
  'firstName',
  'lastName',
  'dob',
  'email',
  'position',
  'team',
  'role',
] as const satisfies ListField[];
export type SquadField = (typeof squadFields)[number];

const teamName = teamSchema.shape.name;

const squadRowSchema = listRowSchema.extend({
  /** Null where the row has a problem. */
  player: playerDetailsSchema.extend({ team: teamName.nullable() }).nullable(),
  /** Where the program already holds this name and date of birth. It is left as it is. */
  known: z.object({ teamName, archived: z.boolean() }).optional(),
});
export type SquadRow = z.infer<typeof squadRowSchema>;

const newTeams = z.array(teamName).max(MAX_NEW_TEAMS);

export const squadPreviewSchema = listPreviewSchema.extend({
  rows: z.array(squadRowSchema).max(listLimits.rows),
  newTeams,
});
export type SquadPreview = z.infer<typeof squadPreviewSchema>;

export const squadImportSchema = listFileSchema.extend({
  /** For the players whose row names no team. */
  teamId: id.optional(),
  /** The teams that the admin agreed to create. */
  newTeams: newTeams.default([]),
});
export type SquadImport = z.infer<typeof squadImportSchema>;

export const squadImportedSchema = z.object({ added: z.int() });

export function playersToAdd({ rows }: ListPreview<SquadRow>): NonNullable<SquadRow['player']>[] {
  return rows.flatMap(({ ticked, player, known }) => (ticked && player && !known ? player : []));
}
