import { changedFields } from '../protocol/changed-fields';
import { writing, type Command } from '../protocol/command';
import { fitnessTestId, testOf, type FitnessTest, type Named } from './fitness-test';
import type { TestDetails, TestResult } from './test-result';
import { resultsAround } from './test-series';

export function addTestResult(playerId: string, details: TestDetails): Command {
  return ({ newId }) => [
    [{ table: 'testResults', op: 'insert', payload: { ...details, id: newId(), playerId } }],
  ];
}

export function editTestResult(opened: TestResult, edited: TestDetails): Command {
  const changes = changedFields(opened, edited);
  if (!changes) return () => [];
  const payload = { ...changes, id: opened.id };
  return writing({ table: 'testResults', op: 'update', payload, opened });
}

export function setResultRemoved(id: string, removed: boolean): Command {
  return writing({ table: 'testResults', op: 'update', payload: { id, removed } });
}

/**
 * Corrects the result that the field showed when typing began, or with null removes it. Where it
 * showed none this adds one, so a result that has arrived meanwhile stays beside it.
 */
export function enterResult(
  playerId: string,
  { name, unit }: Named,
  date: string,
  value: number | null,
  opened?: TestResult,
): Command {
  return (context) => {
    const { current } = resultsAround(context.rows, playerId, { name, unit }, date);
    if ([opened, current].some((result) => (result?.value ?? null) === value)) return [];
    if (!opened) {
      return value === null ? [] : addTestResult(playerId, { name, unit, value, date })(context);
    }
    const change = value === null ? { removed: true } : { value, removed: false };
    return [
      [{ table: 'testResults', op: 'update', payload: { ...change, id: opened.id }, opened }],
    ];
  };
}

/** Sets which way is better, for the whole program. */
export function defineTest({ name, unit, better }: FitnessTest): Command {
  return ({ rows }) => {
    if (testOf(rows, { name, unit }).better === better) return [];
    const payload = { id: fitnessTestId({ name, unit }), name, unit, better };
    return [[{ table: 'fitnessTests', op: 'insert', payload }]];
  };
}
