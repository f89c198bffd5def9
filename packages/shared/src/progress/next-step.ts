import type { Command, Write } from '../protocol/command';
import { derivedId } from '../protocol/derived-id';
import type { RowReader } from '../protocol/rows';
import { goalsOf } from './goals';
import type { Progress } from './record';
import { inOrderOfNeed, standingsOf } from './standing';

/** The band above a player's on one pillar, as a goal to be. */
export interface NextStep {
  /** The same on every device, so that two coaches make one goal. */
  goalId: string;
  playerId: string;
  pillarKey: string;
  /** Such as "Skills 2 to 3". */
  title: string;
  text: string;
}

/** One for each pillar below the top band. The one to start with comes first. */
export function nextStepsOf({ seal, earlier, pillars }: Progress): NextStep[] {
  return inOrderOfNeed(standingsOf(pillars, seal.finalBands, earlier?.finalBands)).flatMap(
    ({ pillar, band, next }) =>
      next
        ? {
            goalId: derivedId('goal', seal.id, pillar.key),
            playerId: seal.playerId,
            pillarKey: pillar.key,
            title: `${pillar.name} ${band.level} to ${next.level}`,
            text: next.descriptor,
          }
        : [],
  );
}

/** Also where the player is still working on the same step from an earlier evaluation. */
export function isGoal(rows: RowReader, { goalId, playerId, text }: NextStep): boolean {
  return goalsOf(rows, playerId).some(
    (goal) => goal.id === goalId || (goal.status === 'active' && goal.text === text),
  );
}

export function makeGoals(steps: readonly NextStep[], dueDate: string | null = null): Command {
  return ({ rows }) =>
    steps
      .filter((step) => !isGoal(rows, step))
      .map(({ goalId: id, playerId, pillarKey, text }): Write[] => [
        rows.get('goals', id)
          ? {
              table: 'goals',
              op: 'update',
              payload: { id, text, dueDate, status: 'active', removed: false },
            }
          : { table: 'goals', op: 'insert', payload: { id, playerId, pillarKey, text, dueDate } },
      ]);
}
