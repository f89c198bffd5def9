import type { Goal, GoalDetails } from '../pathway/goal';
import { changedFields } from '../protocol/changed-fields';
import { writing, type Command } from '../protocol/command';

export function addGoal(playerId: string, details: GoalDetails): Command {
  return ({ newId }) => [
    [{ table: 'goals', op: 'insert', payload: { ...details, id: newId(), playerId } }],
  ];
}

export function editGoal(opened: Goal, edited: GoalDetails): Command {
  const changes = changedFields(opened, edited);
  if (!changes) return () => [];
  return writing({ table: 'goals', op: 'update', payload: { ...changes, id: opened.id }, opened });
}

export function setGoalStatus(id: string, status: Exclude<Goal['status'], 'proposed'>): Command {
  return writing({ table: 'goals', op: 'update', payload: { id, status } });
}

export function setGoalsRemoved(ids: readonly string[], removed: boolean): Command {
  return () => ids.map((id) => [{ table: 'goals', op: 'update', payload: { id, removed } }]);
}

export function declineRequest(id: string): Command {
  return writing({ table: 'requests', op: 'update', payload: { id, status: 'declined' } });
}

/** For a request from a player whose evaluation is open already, as part of a round for example. */
export function answerWithOpenWindow(id: string): Command {
  return writing({ table: 'requests', op: 'update', payload: { id, status: 'scheduled' } });
}
