import {
  playerLimits,
  type Answer,
  type GoalProposal,
  type NewRequest,
  type NewTake,
} from '@gainline/shared/pathway/player-writes';
import { programDay } from '@gainline/shared/people/player';
import { teamIdsOf } from '@gainline/shared/people/squad';
import { dueDateProblem } from '@gainline/shared/progress/goals';
import { tableRow, type Row, type RowReader } from '@gainline/shared/protocol/rows';
import { answerOf, withAnswer } from '@gainline/shared/register/attendance';
import { emptyRegister } from '@gainline/shared/register/register';
import { isOn } from '@gainline/shared/schedule/team-events';
import { millisecondsInDay } from 'date-fns/constants';
import { notFound, Problem } from '../http/problem';
import type { Transaction } from '../ledger/transaction';
import { requireShared } from './sharing';

/** Adds a row once. Sent again, it changes nothing and `check` does not run. */
async function addOwn<Name extends 'takes' | 'goals' | 'requests'>(
  tx: Transaction,
  table: Name,
  row: Row<Name>,
  check: (own: readonly Row<Name>[], rows: RowReader) => void,
): Promise<void> {
  const isNew = await tx.read((rows) => {
    requireShared(rows, row.playerId, tx.now);
    const held = rows.get(table, row.id);
    if (held && held.playerId !== row.playerId) {
      throw new Problem(409, 'idTaken', 'This id is taken. Send it with a new one.');
    }
    if (!held) check(rows.where<typeof table>(table, 'playerId', row.playerId), rows);
    return !held;
  });
  if (isNew) tx.put(tableRow(table, row));
}

function holdTo(limit: number, rows: unknown[], message: string): void {
  if (rows.length >= limit) throw new Problem(409, 'limitReached', message);
}

export function addTake(tx: Transaction, playerId: string, take: NewTake): Promise<void> {
  const limit = playerLimits.takesOnEvaluation;
  return addOwn(tx, 'takes', { ...take, playerId, createdAt: tx.now }, (own, rows) => {
    const seal = rows.get('seals', take.evaluationId);
    if (seal?.playerId !== playerId || seal.publishedAt === null) throw notFound('This evaluation');
    holdTo(
      limit,
      own.filter(({ evaluationId }) => evaluationId === seal.id),
      `An evaluation holds at most ${limit} takes.`,
    );
  });
}

export function proposeGoal(tx: Transaction, playerId: string, goal: GoalProposal): Promise<void> {
  const limit = playerLimits.proposedGoals;
  return addOwn(
    tx,
    'goals',
    {
      ...goal,
      playerId,
      status: 'proposed',
      proposedBy: 'player',
      createdAt: tx.now,
      pillarKey: null,
      removed: false,
    },
    (own, rows) => {
      // The player's own day may be the one before the program's.
      const problem = dueDateProblem(goal.dueDate, programDay(rows, tx.now - millisecondsInDay));
      if (problem) throw new Problem(400, 'invalid', problem);
      holdTo(
        limit,
        own.filter(({ status }) => status === 'proposed'),
        `You have ${limit} goals waiting. Propose another once your coach has answered one.`,
      );
    },
  );
}

export function askForEvaluation(
  tx: Transaction,
  playerId: string,
  { id, note }: NewRequest,
): Promise<void> {
  return addOwn(
    tx,
    'requests',
    { id, note: note || null, playerId, status: 'pending', createdAt: tx.now },
    (own) =>
      holdTo(
        playerLimits.pendingRequests,
        own.filter(({ status }) => status === 'pending'),
        'You have already asked. You can ask again once your coach has answered.',
      ),
  );
}

export async function answer(
  tx: Transaction,
  playerId: string,
  { eventId, available }: Answer,
): Promise<void> {
  const register = await tx.read((rows) => {
    const teamIds = teamIdsOf(requireShared(rows, playerId, tx.now));
    const event = rows.get('events', eventId);
    if (!event || !teamIds.includes(event.teamId)) throw notFound('This event');
    if (!isOn(rows, event) || event.end <= tx.now) {
      throw new Problem(409, 'outOfDate', 'This is over, or has been called off.');
    }
    return rows.get('registers', eventId) ?? emptyRegister(eventId);
  });
  if ((answerOf(register, playerId) ?? null) === available) return;
  const answers = withAnswer(register, playerId, available);
  tx.put({ table: 'registers', row: { ...register, answers } });
}

export async function markRead(tx: Transaction, playerId: string, ids: string[]): Promise<void> {
  const named = await tx.read((rows) => {
    requireShared(rows, playerId, tx.now);
    return ids.flatMap((id) => rows.get('notifications', id) ?? []);
  });
  for (const row of named.filter(({ recipientId, read }) => recipientId === playerId && !read)) {
    tx.put({ table: 'notifications', row: { ...row, read: true } });
  }
}
