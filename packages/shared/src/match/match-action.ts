import { z } from 'zod';
import { playerName } from '../people/squad';
import { id, instant } from '../protocol/fields';
import { apply, refuse, waitFor, type Outcome } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type Authorship, type RuleContext, type Table } from '../protocol/table';
import { words, type WorkInWords } from '../protocol/wording';
import { clockKinds, clockText, MAX_CLOCK_SECONDS } from './clock';
import { formatOf, versus } from './match';
import { cardTypes, isCard, isScore, scoreTypes, sides } from './scoring';
import { subFault, subFaults } from './substitution';
import { MAX_SHEET_PLAYERS } from './team-sheet';
import { actionNames, clockNames } from './wording';

/** Some twenty times a real match, and small enough for one value in a phone's storage. */
export const MAX_ACTIONS_IN_MATCH = 2_000;

/** An undo names one tap a device, and a team has at most this many coaches. */
const MAX_TWINS = 250;

const tapSchema = z.object({
  id,
  matchId: id,
  type: z.enum([...scoreTypes, ...cardTypes, 'sub', 'clock', 'undo', 'countBoth']),
  side: z.enum(sides),
  /** The player who is replaced, or shown the card. */
  playerOffId: id.optional(),
  playerOnId: id.optional(),
  /** A conversion's try, the tap that is undone, or the twin that is to count on its own. */
  targetActionId: id.optional(),
  /** The other taps of the same event that the author of an undo could see. */
  twinIds: z.array(id).min(1).max(MAX_TWINS).optional(),
  clockKind: z.enum(clockKinds).optional(),
  /** Set only on an action added from the timeline, which belongs at `atSec` of this half. */
  half: z.literal([1, 2]).optional(),
  /** What the phone's clock showed, or what a correction sets it to. */
  atSec: z.int().min(0).max(MAX_CLOCK_SECONDS),
  deviceId: id,
});
export type Tap = z.infer<typeof tapSchema>;
export type ActionType = Tap['type'];

const playerIds = z.array(id).max(MAX_SHEET_PLAYERS);

/** A sub carries the pitch as its phone knew it. The rule checks that, and the row drops it. */
const newTapSchema = tapSchema.extend({
  seen: z.object({ lineup: playerIds, sentOff: playerIds }).optional(),
});
export type NewTap = z.infer<typeof newTapSchema>;

const matchActionSchema = tapSchema.extend({ createdAt: instant, coachId: id });
export type MatchAction = z.infer<typeof matchActionSchema>;

export function targetsOf({ targetActionId, twinIds = [] }: Tap): string[] {
  return targetActionId ? [targetActionId, ...twinIds] : [];
}

/** Whether the tap has every field that its type needs, and none that belongs to another. */
function isWellFormed(tap: Tap): boolean {
  const { type } = tap;
  const isSub = type === 'sub';
  const namesTap = type === 'conversion' || type === 'undo' || type === 'countBoth';
  return (
    namesTap === Boolean(tap.targetActionId) &&
    (type === 'clock') === Boolean(tap.clockKind) &&
    isSub === Boolean(tap.playerOnId) &&
    (tap.playerOffId ? tap.side === 'us' && (isSub || isCard(type)) : !isSub) &&
    (!tap.twinIds || type === 'undo') &&
    (!tap.half || isScore(type) || isCard(type) || isSub)
  );
}

function checkTarget(tap: Tap, targetId: string, rows: RowReader): Outcome | undefined {
  const target = rows.get('matchActions', targetId);
  if (!target) return waitFor('matchActions', targetId);
  const sameMatch = target.matchId === tap.matchId;
  if (tap.type === 'conversion') {
    const isItsTry = sameMatch && target.type === 'try' && target.side === tap.side;
    return isItsTry ? undefined : refuse('invalid', 'A conversion needs a try by the same side.');
  }
  const isPlay = sameMatch && target.type !== 'undo' && target.type !== 'countBoth';
  return isPlay ? undefined : refuse('invalid', 'This names nothing that happened in the match.');
}

function checkSub({ playerOffId, playerOnId, seen }: NewTap): Outcome | undefined {
  if (!playerOffId || !playerOnId) return undefined;
  const fault = seen ? subFault(seen, playerOffId, playerOnId) : 'notInLineup';
  return fault && refuse('invalid', subFaults[fault]);
}

function append(row: MatchAction, { rows }: RuleContext): Outcome {
  if (!isWellFormed(row)) return refuse('invalid', 'This is not a complete match action.');
  const match = rows.get('matches', row.matchId);
  if (!match) return waitFor('matches', row.matchId);
  for (const targetId of targetsOf(row)) {
    const objection = checkTarget(row, targetId, rows);
    if (objection) return objection;
  }
  if (rows.where('matchActions', 'matchId', match.id).length >= MAX_ACTIONS_IN_MATCH) {
    return refuse('invalid', `A match holds at most ${MAX_ACTIONS_IN_MATCH} actions.`);
  }
  if (match.format) return apply({ table: 'matchActions', row });

  // From here on, a change to the team's format must not rewrite this match's clock or minutes.
  const pinned = { ...match, format: formatOf(rows, match) };
  return apply({ table: 'matches', row: pinned }, { table: 'matchActions', row });
}

/** Takes over a freshly parsed tap. Copying it again would be a tenth of a backlog's cost. */
function actionOf(tap: NewTap, { stamp, userId }: Authorship): MatchAction {
  delete tap.seen;
  return Object.assign(tap, { createdAt: stamp, coachId: userId });
}

function describe(tap: Tap, rows: RowReader): WorkInWords {
  const name = tap.clockKind ? clockNames[tap.clockKind] : actionNames[tap.type];
  const [off, on] = [playerName(rows, tap.playerOffId), playerName(rows, tap.playerOnId)];
  return words(
    [
      tap.side === 'them' ? `${name} against` : name,
      clockText(tap.atSec),
      versus(rows, tap.matchId),
    ],
    [off && `Off: ${off}`, on && `On: ${on}`],
  );
}

export const matchActions = {
  row: matchActionSchema,
  version: 1,
  // An erased player's actions stay, so that no score changes.
  references: {
    matchId: { table: 'matches', onErase: 'cascade' },
    playerOffId: { table: 'players', onErase: 'keep' },
    playerOnId: { table: 'players', onErase: 'keep' },
    coachId: { table: 'users', onErase: 'keep' },
  },
  scope: { through: ['matchId'] },
  merge: [],
  wording: { noun: 'Match action', describe },
  history: { shardOf: (action) => action.matchId, dateOf: (action) => action.createdAt },
  rowFromInsert: (payload, author) => actionOf(newTapSchema.parse(payload), author),
  insert: rule(
    newTapSchema,
    (tap, context) => checkSub(tap) ?? append(actionOf(tap, context), context),
  ),
} satisfies Table<MatchAction>;

declare module '../protocol/rows' {
  interface RowTypes {
    matchActions: MatchAction;
  }
}
