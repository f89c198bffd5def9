import { z } from 'zod';
import { otherTeamIds, playerDetailsSchema } from '../people/player';
import { teamSchema } from '../people/team';
import { userSchema } from '../people/user';
import { email, id } from '../protocol/fields';

const accountSchema = userSchema.omit({ removed: true }).extend({
  email: z.string(),
  /** False until the coach has used their one-time link. */
  hasPassword: z.boolean(),
});

export const teamDetailsSchema = teamSchema.pick({ name: true, coachIds: true, archived: true });

/** Only what the admin changed, so that it undoes nothing of another's. */
export const teamChangeSchema = z
  .object({
    name: teamSchema.shape.name,
    add: teamSchema.shape.coachIds,
    remove: teamSchema.shape.coachIds,
    archived: z.boolean(),
  })
  .partial()
  .strict();
export type TeamChange = z.infer<typeof teamChangeSchema>;

const playerSchema = playerDetailsSchema
  .pick({ name: true, dob: true, position: true })
  .extend({ id, teamId: id, alsoPlaysFor: otherTeamIds, archived: z.boolean() });

/** The whole program, where a sync brings an admin only the teams that they coach. */
export const programOverviewSchema = z.object({
  name: z.string(),
  accounts: z.array(accountSchema),
  teams: z.array(teamDetailsSchema.extend({ id })),
  players: z.array(playerSchema),
});

export type ProgramOverview = z.infer<typeof programOverviewSchema>;
export type AdminAccount = ProgramOverview['accounts'][number];
export type AdminTeam = ProgramOverview['teams'][number];
export type AdminPlayer = ProgramOverview['players'][number];

export const newAccountSchema = userSchema.pick({ name: true, role: true }).extend({
  email,
  teamIds: z.array(id).min(1, 'Choose at least one team.').max(250),
});
export type NewAccountDetails = z.infer<typeof newAccountSchema>;

export const moveSchema = z.object({ playerIds: z.array(id).min(1).max(1000), teamId: id });
export type Move = z.infer<typeof moveSchema>;

export const alsoPlaysForSchema = moveSchema.extend({ plays: z.boolean() });
export type AlsoPlaysFor = z.infer<typeof alsoPlaysForSchema>;
