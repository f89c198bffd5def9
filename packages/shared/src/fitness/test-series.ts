import { groupBy } from '../collections/group-by';
import type { RowReader } from '../protocol/rows';
import { commonTests, testKey, testOf, type FitnessTest, type Named } from './fitness-test';
import { tidy } from './notation';
import type { TestResult } from './test-result';

export interface Reading extends Pick<TestResult, 'id' | 'value' | 'date'> {
  /** Since the result before it. */
  change: number | null;
}

/** One player's results in one test, newest first. */
export interface TestSeries extends FitnessTest {
  results: Reading[];
}

/** Newest first, without those that were removed. */
function resultsOf(rows: RowReader, playerId: string): TestResult[] {
  return rows
    .where('testResults', 'playerId', playerId)
    .filter(({ removed }) => !removed)
    .sort(
      (a, b) =>
        b.date.localeCompare(a.date) || b.createdAt - a.createdAt || a.id.localeCompare(b.id),
    );
}

/** A result under the name, unit and direction of its test. */
export type JoinedResult = FitnessTest & Omit<Reading, 'change'>;

export function joinedResultsOf(rows: RowReader, playerId: string): JoinedResult[] {
  return resultsOf(rows, playerId).map(({ id, value, date, ...named }) => {
    return { ...testOf(rows, named), id, value, date };
  });
}

/** From results that are newest first. The test that was taken most recently comes first. */
export function seriesOf(joined: readonly JoinedResult[]): TestSeries[] {
  return [...groupBy(joined, testKey).values()].flatMap((group) => {
    const results = group.map(({ id, value, date }, index) => {
      const before = group[index + 1];
      return { id, value, date, change: before ? tidy(value - before.value) : null };
    });
    const [latest] = group;
    return latest ? { name: latest.name, unit: latest.unit, better: latest.better, results } : [];
  });
}

export function verdictOn({ better }: FitnessTest, change: number): 'better' | 'worse' | undefined {
  if (change === 0 || better === 'neither') return undefined;
  return change > 0 === (better === 'higher') ? 'better' : 'worse';
}

/** A player's latest result of that day, and their last from before it. */
export function resultsAround(
  rows: RowReader,
  playerId: string,
  test: Named,
  date: string,
): { current: TestResult | undefined; previous: TestResult | undefined } {
  const key = testKey(test);
  const results = resultsOf(rows, playerId).filter((result) => testKey(result) === key);
  return {
    current: results.find((result) => result.date === date),
    previous: results.find((result) => result.date < date),
  };
}

/** The common tests, then any other that one of these players has taken. */
export function testsOnOffer(rows: RowReader, playerIds: readonly string[]): FitnessTest[] {
  const taken = playerIds.flatMap((playerId) => resultsOf(rows, playerId));
  return [...groupBy([...commonTests, ...taken], testKey).values()].flatMap(([first]) =>
    first ? testOf(rows, first) : [],
  );
}
