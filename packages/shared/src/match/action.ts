import { z } from 'zod';
import { id, instant } from '../protocol/fields';
import { clockKinds, MAX_CLOCK_SECONDS } from './clock';
import { MAX_PERIODS } from './format';
import { cardTypes, isCard, isScore, kickTypes, scoreTypes, sides } from './scoring';
import { subReasons } from './substitution';

/** An undo names one tap a device, and a team has at most this many coaches. */
const MAX_TWINS = 250;

export const MAX_SEEN_DEVICES = 12;

/** Actions that say something of other actions, and have no place of their own in the timeline. */
const amendmentTypes = ['undo', 'redo', 'countBoth', 'countOnce', 'namePlayer'] as const;

const POINTS_RANGE = 'Enter the points, from 0 to 300.';
export const pointsSchema = z.int(POINTS_RANGE).min(0, POINTS_RANGE).max(300, POINTS_RANGE);

const resultSchema = z.object({ us: pointsSchema, them: pointsSchema, walkover: z.boolean() });
export type EnteredResult = z.infer<typeof resultSchema>;

export const tapSchema = z.object({
  id,
  matchId: id,
  type: z.enum([
    ...scoreTypes,
    ...cardTypes,
    'missedKick',
    'sub',
    'clock',
    'result',
    ...amendmentTypes,
  ]),
  side: z.enum(sides),
  /** The scorer or kicker. */
  playerId: id.optional(),
  /** The player who leaves the pitch, or is shown the card. */
  playerOffId: id.optional(),
  playerOnId: id.optional(),
  reason: z.enum(subReasons).optional(),
  /** The kick that was missed. */
  kick: z.enum(kickTypes).optional(),
  result: resultSchema.optional(),
  /** A conversion's try, or the action that this one amends. */
  targetActionId: id.optional(),
  /** The other actions that it amends. */
  twinIds: z.array(id).min(1).max(MAX_TWINS).optional(),
  clockKind: z.enum(clockKinds).optional(),
  /**
   * The period that a clock action is about. On any other it marks one that was added from the
   * timeline, which belongs at `atSec` of this period.
   */
  period: z.int().min(1).max(MAX_PERIODS).optional(),
  /** What releases before 0.3 gave in place of `period`. */
  half: z.literal([1, 2]).optional(),
  /** When a period really kicked off. */
  startedAt: instant.optional(),
  /** What the phone's clock showed, or the time that the coach entered. */
  atSec: z.int().min(0).max(MAX_CLOCK_SECONDS),
  deviceId: id,
  /** The latest action that this phone held from each other device. Releases before 0.3 gave none. */
  seenIds: z.array(id).max(MAX_SEEN_DEVICES).optional(),
});
export type Tap = z.infer<typeof tapSchema>;
export type ActionType = Tap['type'];

export const matchActionSchema = tapSchema.extend({ createdAt: instant, coachId: id });
export type MatchAction = z.infer<typeof matchActionSchema>;

export function isAmendment(type: ActionType): boolean {
  return (amendmentTypes as readonly string[]).includes(type);
}

/** Something that happened on the pitch. */
export function isIncident(type: ActionType): boolean {
  return isScore(type) || isCard(type) || type === 'sub' || type === 'missedKick';
}

/** A conversion, made or missed. */
export function isKickAfterTry({ type, kick }: Pick<Tap, 'type' | 'kick'>): boolean {
  return type === 'conversion' || kick === 'conversion';
}

export function canNamePlayer({ type, side }: Pick<Tap, 'type' | 'side'>): boolean {
  return side === 'us' && isIncident(type) && type !== 'sub' && type !== 'penaltyTry';
}

export function targetsOf({ targetActionId, twinIds = [] }: Tap): string[] {
  return targetActionId ? [targetActionId, ...twinIds] : [];
}

/** Whether the tap has every field that its type needs, and none that belongs to another. */
export function isWellFormed(tap: Tap): boolean {
  const { type, clockKind } = tap;
  const isSub = type === 'sub';
  const setsStart = clockKind === 'setStart' || clockKind === 'insertBreak';
  return (
    (isKickAfterTry(tap) || isAmendment(type)) === Boolean(tap.targetActionId) &&
    (type === 'clock') === Boolean(clockKind) &&
    (type === 'missedKick') === Boolean(tap.kick) &&
    (type === 'result') === Boolean(tap.result) &&
    (!isSub || Boolean(tap.playerOffId ?? tap.playerOnId)) &&
    (!tap.playerOnId || (isSub && tap.side === 'us')) &&
    (!tap.playerOffId || (tap.side === 'us' && (isSub || isCard(type)))) &&
    (!tap.playerId || type === 'namePlayer' || (canNamePlayer(tap) && !isCard(type))) &&
    (!tap.reason || (isSub && Boolean(tap.playerOffId))) &&
    (!tap.half || isIncident(type)) &&
    (!tap.twinIds || isAmendment(type)) &&
    (tap.period ? isIncident(type) || type === 'clock' : !setsStart && clockKind !== 'setEnd') &&
    (tap.startedAt === undefined ? !setsStart : setsStart || clockKind === 'resume')
  );
}

/** Why the tap cannot name that action, if it cannot. */
export function targetProblem(tap: Tap, target: Tap): string | undefined {
  if (target.matchId !== tap.matchId) return 'This names nothing that happened in the match.';
  if (isKickAfterTry(tap)) {
    const isItsTry = target.type === 'try' && target.side === tap.side;
    return isItsTry ? undefined : 'A conversion needs a try by the same side.';
  }
  if (tap.type === 'namePlayer' && !canNamePlayer(target)) return 'This has no player to name.';
  const isUndo = target.type === 'undo';
  const fits = tap.type === 'redo' ? isUndo : !isUndo && target.type !== 'redo';
  return fits ? undefined : 'This names nothing that happened in the match.';
}
