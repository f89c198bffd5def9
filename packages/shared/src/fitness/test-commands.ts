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

/** Adds the player's result of that day, corrects it, or with null removes it. */
export function enterResult(
  playerId: string,
  { name, unit }: Named,
  date: string,
  value: number | null,
): Command {
  return (context) => {
    const { current } = resultsAround(context.rows, playerId, { name, unit }, date);
    if (value === null) return current ? setResultRemoved(current.id, true)(context) : [];
    if (!current) return addTestResult(playerId, { name, unit, value, date })(context);
    if (current.value === value) return [];
    return [[{ table: 'testResults', op: 'update', payload: { id: current.id, value } }]];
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
