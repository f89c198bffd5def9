import { z } from 'zod';
import { playerName } from '../people/squad';
import { id } from '../protocol/fields';
import { apply, refuse, waitFor, type Outcome } from '../protocol/outcome';
import { ancestryOf } from '../protocol/revision';
import type { RowReader } from '../protocol/rows';
import { rule, type Authorship, type RuleContext, type Table } from '../protocol/table';
import { words, type WorkInWords } from '../protocol/wording';
import { welfareAfter } from '../welfare/after-sub';
import {
  isWellFormed,
  matchActionSchema,
  tapSchema,
  targetProblem,
  targetsOf,
  type MatchAction,
  type Tap,
} from './action';
import { clockText } from './clock';
import { formatOf, versus } from './match';
import { subFault, subFaults } from './substitution';
import { MAX_SHEET_PLAYERS } from './team-sheet';
import { tapName } from './wording';

/** Some twenty times a real match, and small enough for one value in a phone's storage. */
export const MAX_ACTIONS_IN_MATCH = 2_000;

const playerIds = z.array(id).max(MAX_SHEET_PLAYERS);

/** A sub carries the pitch as its phone knew it. The rule checks that, and the row drops it. */
const newTapSchema = tapSchema.extend({
  seen: z
    .object({
      lineup: playerIds,
      sentOff: playerIds,
      playersASide: z.int().min(0).max(15).optional(),
    })
    .optional(),
});
export type NewTap = z.infer<typeof newTapSchema>;

function checkSub(tap: NewTap): Outcome | undefined {
  if (tap.type !== 'sub') return undefined;
  const fault = tap.seen ? subFault(tap.seen, tap) : 'notInLineup';
  return fault && refuse('invalid', subFaults[fault]);
}

function append(row: MatchAction, context: RuleContext): Outcome {
  const { rows } = context;
  if (!isWellFormed(row)) return refuse('invalid', 'This is not a complete match action.');
  const match = rows.get('matches', row.matchId);
  if (!match) return waitFor('matches', row.matchId);
  for (const targetId of targetsOf(row)) {
    const target = rows.get('matchActions', targetId);
    if (!target) return waitFor('matchActions', targetId);
    const problem = targetProblem(row, target);
    if (problem) return refuse('invalid', problem);
  }
  if (rows.where('matchActions', 'matchId', match.id).length >= MAX_ACTIONS_IN_MATCH) {
    return refuse('invalid', `A match holds at most ${MAX_ACTIONS_IN_MATCH} actions.`);
  }
  const welfare = welfareAfter(row, context);
  if (match.format) return apply({ table: 'matchActions', row }, ...welfare);

  // From here on, a change to the team's format must not rewrite this match's clock or minutes.
  // Nobody chose this one, so its revision is earlier than any coach's that is still on its way.
  const revision = { part: 'format', at: 0, by: null, ids: ancestryOf(context.entryId) };
  const revisions = [...(match.revisions ?? []), revision];
  const pinned = { ...match, format: formatOf(rows, match), revisions };
  return apply({ table: 'matches', row: pinned }, { table: 'matchActions', row }, ...welfare);
}

/** Takes over a freshly parsed tap. Copying it again would be a tenth of a backlog's cost. */
function actionOf(tap: NewTap, { stamp, userId }: Authorship): MatchAction {
  delete tap.seen;
  return Object.assign(tap, { createdAt: stamp, coachId: userId });
}

function describe(tap: Tap, rows: RowReader): WorkInWords {
  const name = tapName(tap);
  const [off, on] = [playerName(rows, tap.playerOffId), playerName(rows, tap.playerOnId)];
  return words(
    [
      tap.side === 'them' ? `${name} against` : name,
      clockText(tap.atSec),
      versus(rows, tap.matchId),
    ],
    [
      playerName(rows, tap.playerId),
      tap.result && `${tap.result.us}–${tap.result.them}`,
      off && `Off: ${off}`,
      on && `On: ${on}`,
    ],
  );
}

export const matchActions = {
  row: matchActionSchema,
  version: 2,
  // An erased player's actions stay, so that no score changes.
  references: {
    matchId: { table: 'matches', onErase: 'cascade' },
    playerId: { table: 'players', onErase: 'keep' },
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
