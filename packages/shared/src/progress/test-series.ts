import { groupBy } from '../collections/group-by';
import type { TestResult } from '../pathway/test-result';

/** One test's results in one unit, newest first. */
export interface TestSeries {
  key: string;
  name: string;
  unit: string;
  results: (TestResult & { change: number | undefined })[];
}

/** Groups results by test, with the test taken most recently first. */
export function testSeriesOf(results: readonly TestResult[]): TestSeries[] {
  const newestFirst = [...results].sort(
    (a, b) =>
      b.date.localeCompare(a.date) || a.name.localeCompare(b.name) || a.id.localeCompare(b.id),
  );
  const groups = groupBy(newestFirst, ({ name, unit }) => `${name}\n${unit}`.toLowerCase());
  return [...groups].flatMap(([key, group]) => {
    const [latest] = group;
    if (!latest) return [];
    const withChanges = group.map((result, index) => {
      const before = group[index + 1];
      // Rounded, so that 5.1 after 5.3 is not a change of -0.20000000000000018.
      return { ...result, change: before && Number((result.value - before.value).toFixed(6)) };
    });
    return { key, name: latest.name, unit: latest.unit, results: withChanges };
  });
}
