import { z } from 'zod';
import { day, email, id, instant, requiredText, text } from '../protocol/fields';
import { apply, refuse, supersede, type Outcome } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { ADULT_AGE, ageOn, dayIn } from './age';
import { programOf } from './program';

export const playerDetailsSchema = z.object({
  name: requiredText(80, "Enter the player's name."),
  dob: day.refine((dob) => dob >= '1900', 'Check the year of birth.'),
  email: email.nullable(),
  position: text(40).trim().nullable(),
});
export type PlayerDetails = z.infer<typeof playerDetailsSchema>;

const playerSchema = playerDetailsSchema.extend({
  id,
  teamId: id,
  archived: z.boolean(),
  pathwayShared: z.boolean(),
  /** A request to share that was made before this is stale. */
  unsharedAt: instant,
});
export type Player = z.infer<typeof playerSchema>;

const newPlayerSchema = playerDetailsSchema.extend({ id, teamId: id });

const playerChangeSchema = playerDetailsSchema.partial().extend({
  id,
  archived: z.boolean().optional(),
  /** The address that the coach confirmed as the player's own, or null to stop sharing. */
  shareWith: email.nullable().optional(),
});

export function newPlayer(details: z.infer<typeof newPlayerSchema>): Player {
  return { ...details, archived: false, pathwayShared: false, unsharedAt: 0 };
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
  if (ageOn(today, player.dob) < ADULT_AGE) {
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

export const players = {
  row: playerSchema,
  parent: { table: 'teams', key: 'teamId' },
  insert: rule(newPlayerSchema, (details, context) => save(newPlayer(details), context)),
  update: rule(playerChangeSchema, ({ shareWith, ...details }, context, current: Player) => {
    const player = withDetails(current, details, context.stamp);
    if (shareWith) return share(player, shareWith, context);
    const endsSharing = shareWith === null || details.archived;
    return save(endsSharing ? unshared(player, context.stamp) : player, context);
  }),
  restore: rule(playerSchema, (player, context, current: Player | undefined) =>
    current ? apply() : save(unshared(player, context.stamp), context),
  ),
} satisfies Table<Player>;
