import { z } from 'zod';
import { day, email, id, instant, requiredText, text } from '../protocol/fields';
import { byField, byItem } from '../protocol/merge';
import { apply, refuse, supersede, type Outcome } from '../protocol/outcome';
import { revisionSchema } from '../protocol/revision';
import type { RowReader } from '../protocol/rows';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { dayIn, isAdultOn, isDobInDoubt } from './age';
import { programOf } from './program';
import { playerName } from './squad';

export const playerDetailsSchema = z.object({
  name: requiredText(80, "Enter the player's name."),
  dob: day.refine((dob) => dob >= '1900', 'Check the year of birth.'),
  email: email.nullable(),
  position: text(40).trim().nullable(),
});
export type PlayerDetails = z.infer<typeof playerDetailsSchema>;

export const otherTeamIds = z.array(id).max(20, 'Choose at most 20 teams.');

const playerSchema = playerDetailsSchema.extend({
  id,
  teamId: id,
  alsoPlaysFor: otherTeamIds.default([]),
  archived: z.boolean(),
  pathwayShared: z.boolean(),
  /** A request to share that was made before this is stale. */
  unsharedAt: instant,
  /** The last edit of `dob` that a restore lost. Read it through `isDobInDoubt`. */
  lostDobEdit: revisionSchema.optional(),
});
export type Player = z.infer<typeof playerSchema>;

const newPlayerSchema = playerDetailsSchema.extend({ id, teamId: id });

const playerChangeSchema = playerDetailsSchema.partial().extend({
  id,
  archived: z.boolean().optional(),
  alsoPlaysFor: otherTeamIds.optional(),
  /** The address that the coach confirmed as the player's own, or null to stop sharing. */
  shareWith: email.nullable().optional(),
});

export function newPlayer(details: z.infer<typeof newPlayerSchema>): Player {
  return { ...details, alsoPlaysFor: [], archived: false, pathwayShared: false, unsharedAt: 0 };
}

/** Whoever could sign in before a change of e-mail or date of birth must not after it. */
export function withDetails(player: Player, details: Partial<Player>, stamp: number): Player {
  const changed = { ...player, ...details };
  const sameLogin = changed.email === player.email && changed.dob === player.dob;
  return sameLogin ? changed : unshared(changed, stamp);
}

export function unshared(player: Player, stamp: number): Player {
  return { ...player, pathwayShared: false, unsharedAt: Math.max(player.unsharedAt, stamp) };
}

function save(player: Player, { rows, now }: RuleContext): Outcome {
  // Notifications and sign-ins name a coach or a player by the id alone.
  if (rows.get('users', player.id)) return refuse('invalid', 'This id belongs to a coach.');
  return Date.parse(player.dob) > now
    ? refuse('invalid', 'The date of birth is in the future.')
    : apply({ table: 'players', row: player });
}

/** Why this player's pathway cannot be shared, if it cannot. */
export function sharingObstacle(player: Player, today: string): string | undefined {
  if (isDobInDoubt(player)) {
    return 'A correction to the date of birth was lost in a restore. Correct it again first.';
  }
  if (!isAdultOn(today, player)) {
    return 'A pathway can be shared only with a player who is 18 or over.';
  }
  if (player.archived) return 'A pathway cannot be shared with an archived player.';
  if (!player.email) return "Add the player's own e-mail address first.";
  return undefined;
}

/** The calendar day at the program's ground, by which ages are counted. */
export function programDay(rows: RowReader, now: number): string {
  return dayIn(programOf(rows)?.timeZone ?? 'UTC', now);
}

function share(player: Player, address: string, context: RuleContext): Outcome {
  const obstacle = sharingObstacle(player, programDay(context.rows, context.now));
  if (obstacle) return refuse('invalid', obstacle);
  if (player.email !== address) {
    return refuse('outOfDate', 'The e-mail on file has changed. Check it and share again.');
  }
  if (context.stamp <= player.unsharedAt) return supersede('Sharing was turned off after this.');
  return save({ ...player, pathwayShared: true }, context);
}

function change(
  { shareWith, ...details }: z.infer<typeof playerChangeSchema>,
  context: RuleContext,
  current: Player,
): Outcome {
  const homeStaff = context.rows.get('teams', current.teamId)?.coachIds;
  if (details.alsoPlaysFor && !homeStaff?.includes(context.userId)) {
    return refuse('forbidden', "Only a coach of the player's home team can change their teams.");
  }
  const player = withDetails(current, details, context.stamp);
  if (shareWith) return share(player, shareWith, context);
  const endsSharing = shareWith === null || details.archived;
  return save(endsSharing ? unshared(player, context.stamp) : player, context);
}

export const players = {
  row: playerSchema,
  version: 2,
  references: {
    teamId: { table: 'teams', onErase: 'cascade' },
    alsoPlaysFor: { table: 'teams', onErase: 'keep' },
  },
  scope: {
    through: ['teamId', 'alsoPlaysFor'],
    // What an offline coach recorded of a player must stand although the player has left.
    nameableBy: ({ id }, rows) =>
      rows
        .where('formerPlayers', 'playerId', id)
        .flatMap(({ teamId }) => rows.get('teams', teamId)?.coachIds ?? []),
  },
  merge: [
    byField('name', 'dob', 'email', 'position', 'archived', 'teamId'),
    byItem('alsoPlaysFor'),
  ],
  lasting: ['teamId', 'alsoPlaysFor'],
  wording: {
    noun: 'Player',
    describe: (player: z.input<typeof playerChangeSchema>, rows, op) =>
      words(
        [
          op === 'insert' ? 'New player' : 'Player details',
          player.name ?? playerName(rows, player.id),
        ],
        [
          player.dob,
          player.email,
          player.position,
          player.archived !== undefined && (player.archived ? 'Archived' : 'In the squad'),
          player.alsoPlaysFor &&
            `Also plays for: ${player.alsoPlaysFor.map((id) => rows.get('teams', id)?.name).join(', ') || 'no other team'}`,
        ],
      ),
  },
  insert: rule(newPlayerSchema, (details, context) => save(newPlayer(details), context)),
  update: rule(playerChangeSchema, change),
  restore(merged, { current }, { stamp }) {
    if (!current) return apply({ table: 'players', row: unshared(merged, stamp) });
    const { pathwayShared, unsharedAt, lostDobEdit } = current;
    const kept = { pathwayShared, unsharedAt, ...(lostDobEdit && { lostDobEdit }) };
    const player = withDetails(current, { ...merged, ...kept }, stamp);
    return apply({ table: 'players', row: player });
  },
} satisfies Table<Player>;

declare module '../protocol/rows' {
  interface RowTypes {
    players: Player;
  }
}
