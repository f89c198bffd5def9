import { z } from 'zod';
import { pendingRequestOf, requestNamedBy, requestsLeftBy } from '../pathway/evaluation-request';
import { coachesOf, playerName } from '../people/squad';
import { id, instant, requiredText, text } from '../protocol/fields';
import { apply, refuse, waitFor, type Outcome } from '../protocol/outcome';
import type { RowReader, TableRow } from '../protocol/rows';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { words, type WorkInWords } from '../protocol/wording';
import { standardId, standardOf } from '../standard/standard';
import { duplicateOf } from './duplicates';
import { evaluatedName } from './write-wording';

const coachIds = z.array(id).max(250);

const newWindowSchema = z.object({
  id,
  playerId: id,
  /** Windows opened together for a squad share a round's id and name. */
  roundId: id.nullable(),
  roundName: requiredText(60, 'Name the round.').nullable(),
  /** The team's name at the time, which a later move or renaming leaves alone. */
  teamName: text(60).nullable().default(null),
  requestId: id.nullable(),
  closesAt: instant,
  leadCoachId: id,
  raterIds: coachIds.min(1, 'Choose at least one coach to score.'),
  standardVersion: z.int().min(1),
});

const windowSchema = newWindowSchema.extend({
  raterIds: coachIds,
  status: z.enum(['open', 'closed', 'sealed', 'published', 'cancelled']),
  opensAt: instant,
  openedBy: id,
  /** Coaches with a submitted score that counts: all that colleagues learn while it is open. */
  submittedBy: coachIds,
  /** Coaches whom the server has sent the submitted scores. They are no longer blind. */
  revealedTo: coachIds,
  updatedAt: instant,
});
export type EvaluationWindow = z.infer<typeof windowSchema>;
export type WindowStatus = EvaluationWindow['status'];

/** A window closes at its time even on a phone that has not heard from the server. */
export function statusAt(window: EvaluationWindow, now: number): WindowStatus {
  return window.status === 'open' && now >= window.closesAt ? 'closed' : window.status;
}

export function isSealed({ status }: EvaluationWindow): boolean {
  return status === 'sealed' || status === 'published';
}

export function isUnderWay({ status }: EvaluationWindow): boolean {
  return status === 'open' || status === 'closed';
}

export function isFinished({ status }: EvaluationWindow): boolean {
  return status === 'published' || status === 'cancelled';
}

/** After the close, colleagues' scores are for the lead and for those who submitted. */
export function mayAskForScores(window: EvaluationWindow, userId: string): boolean {
  const { leadCoachId, submittedBy } = window;
  const hasOthers = submittedBy.some((coachId) => coachId !== userId);
  return hasOthers && (leadCoachId === userId || submittedBy.includes(userId));
}

/** Submitted scores are never thrown away, unless they have a duplicate to be copied to. */
export function mayBeCancelled(rows: RowReader, window: EvaluationWindow): boolean {
  return isUnderWay(window) && (window.submittedBy.length === 0 || !!duplicateOf(rows, window));
}

export const ALREADY_SEALED = 'This evaluation is sealed and cannot be changed.';

function open(window: z.infer<typeof newWindowSchema>, context: RuleContext): Outcome {
  const { rows, userId, stamp } = context;
  const player = rows.get('players', window.playerId);
  if (!player) return waitFor('players', window.playerId);
  if (!standardOf(rows, window.standardVersion)) {
    return waitFor('standards', standardId(window.standardVersion));
  }
  if (window.closesAt <= stamp) return refuse('invalid', 'Choose a closing time in the future.');

  // A colleague may have left the team since the tap. That must not cost the others their scores.
  const staff = coachesOf(rows, player);
  const row: EvaluationWindow = {
    ...window,
    teamName: window.teamName ?? rows.get('teams', player.teamId)?.name ?? null,
    requestId: pendingRequestOf(rows, player.id)?.id ?? window.requestId,
    raterIds: staff.filter((coachId) => window.raterIds.includes(coachId)),
    leadCoachId: staff.includes(window.leadCoachId) ? window.leadCoachId : userId,
    status: 'open',
    opensAt: stamp,
    openedBy: userId,
    submittedBy: [],
    revealedTo: [],
    updatedAt: stamp,
  };
  return apply({ table: 'windows', row }, ...requestNamedBy(rows, row));
}

const windowChangeSchema = z.discriminatedUnion('change', [
  z.object({ id, change: z.enum(['close', 'cancel', 'takeOver', 'reveal']) }),
  z.object({ id, change: z.literal('extend'), closesAt: instant }),
]);

function steer(
  request: z.infer<typeof windowChangeSchema>,
  { rows, userId, stamp, now }: RuleContext,
  window: EvaluationWindow,
): Outcome {
  const status = statusAt(window, now);
  const updatedAt = Math.max(stamp, window.updatedAt);
  const save = (fields: Partial<EvaluationWindow>, ...more: TableRow[]): Outcome =>
    apply({ table: 'windows', row: { ...window, ...fields, updatedAt } }, ...more);

  if (request.change === 'takeOver') {
    return isFinished(window)
      ? refuse('outOfDate', `This evaluation is ${window.status}, so it needs no lead.`)
      : save({ leadCoachId: userId });
  }
  if (request.change === 'reveal') {
    const revealedTo = [...new Set([...window.revealedTo, userId])];
    return status === 'closed' && mayAskForScores(window, userId)
      ? apply({ table: 'windows', row: { ...window, status, revealedTo } })
      : apply();
  }
  if (request.change === 'close' && status !== 'open') return apply();
  if (window.leadCoachId !== userId) return refuse('forbidden', 'Only the lead coach can do this.');
  if (isSealed(window)) return refuse('sealed', ALREADY_SEALED);

  switch (request.change) {
    case 'close':
      return save({ status: 'closed', closesAt: Math.min(stamp, window.closesAt) });
    case 'cancel':
      if (status === 'cancelled') return apply();
      return mayBeCancelled(rows, window)
        ? save({ status: 'cancelled' }, ...requestsLeftBy(rows, window))
        : refuse('outOfDate', 'A coach has submitted a score, so this cannot be cancelled.');
    case 'extend':
      if (request.closesAt <= window.closesAt) return apply();
      return status === 'open'
        ? save({ closesAt: request.closesAt })
        : refuse(
            'outOfDate',
            'Scoring closed before the extension arrived. Scores still count until the seal.',
          );
  }
}

/** Only what the backup lacks is done again. Its requests already show the rest, and what followed. */
function requestsAfterRestore(
  rows: RowReader,
  restored: EvaluationWindow,
  current?: EvaluationWindow,
): TableRow[] {
  if (restored.status !== 'cancelled') return current ? [] : requestNamedBy(rows, restored);
  return current && current.status !== 'cancelled' ? requestsLeftBy(rows, restored) : [];
}

/** Submissions and the seal come back with their own rows, which set what follows from them. */
function restore(
  _: EvaluationWindow,
  { held, current }: { held: EvaluationWindow; current: EvaluationWindow | undefined },
  { rows }: RuleContext,
): Outcome {
  if (!standardOf(rows, held.standardVersion)) {
    return waitFor('standards', standardId(held.standardVersion));
  }
  if (current && isSealed(current)) return apply();
  const latest = current && current.updatedAt >= held.updatedAt ? current : held;
  const hasClosed = [held, current].some((copy) => copy && copy.status !== 'open');
  const submittedBy = current?.submittedBy ?? [];
  const stillCancelled =
    latest.status === 'cancelled' && submittedBy.every((id) => latest.submittedBy.includes(id));
  const row: EvaluationWindow = {
    ...(current ?? held),
    leadCoachId: latest.leadCoachId,
    raterIds: [...new Set([...(current?.raterIds ?? []), ...latest.raterIds])],
    closesAt: latest.closesAt,
    updatedAt: latest.updatedAt,
    status: stillCancelled ? 'cancelled' : hasClosed ? 'closed' : 'open',
    submittedBy,
    revealedTo: hasClosed ? [...new Set([...held.revealedTo, ...(current?.revealedTo ?? [])])] : [],
  };
  return apply({ table: 'windows', row }, ...requestsAfterRestore(rows, row, current));
}

const changeNames = {
  close: 'Close the evaluation',
  cancel: 'Cancel the evaluation',
  extend: 'Extend the evaluation',
  reveal: 'See the staff’s scores',
  takeOver: 'Take over as lead',
};

function describe(
  write: z.input<typeof newWindowSchema> | z.input<typeof windowChangeSchema>,
  rows: RowReader,
): WorkInWords {
  return 'change' in write
    ? words([changeNames[write.change], evaluatedName(rows, write.id)])
    : words(['New evaluation', playerName(rows, write.playerId), write.roundName]);
}

export const windows = {
  row: windowSchema,
  version: 2,
  references: {
    playerId: { table: 'players', onErase: 'cascade' },
    requestId: { table: 'requests', onErase: 'keep' },
  },
  scope: { through: ['playerId'] },
  merge: [],
  wording: { noun: 'Evaluation', describe },
  history: { dateOf: (window) => window.updatedAt, isUnfinished: isUnderWay },
  insert: rule(newWindowSchema, open),
  update: rule(windowChangeSchema, steer),
  restore,
} satisfies Table<EvaluationWindow>;

declare module '../protocol/rows' {
  interface RowTypes {
    windows: EvaluationWindow;
  }
}
