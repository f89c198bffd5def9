import { z } from 'zod';
import { derivedId } from '../protocol/derived-id';
import { id, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import type { RowReader } from '../protocol/rows';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

export const directionSchema = z.enum(['higher', 'lower', 'neither'], 'Choose one.');
export type Direction = z.infer<typeof directionSchema>;

export const fitnessTestSchema = z.object({
  name: requiredText(80, 'Name the test.'),
  unit: requiredText(20, 'Enter the unit.'),
  better: directionSchema,
});
export type FitnessTest = z.infer<typeof fitnessTestSchema>;

/** A result belongs to the test of its name and unit. */
export type Named = Pick<FitnessTest, 'name' | 'unit'>;

export const commonTests: readonly FitnessTest[] = [
  { name: 'Bronco', unit: 's', better: 'lower' },
  { name: 'Yo-Yo IR1', unit: 'm', better: 'higher' },
  { name: '10 m sprint', unit: 's', better: 'lower' },
  { name: '40 m sprint', unit: 's', better: 'lower' },
  { name: 'Countermovement jump', unit: 'cm', better: 'higher' },
  { name: 'Broad jump', unit: 'cm', better: 'higher' },
  { name: 'Body mass', unit: 'kg', better: 'neither' },
];

const squeezed = (typed: string): string => typed.toLowerCase().replace(/[\s-]/g, '');

export function isSeconds(unit: string): boolean {
  return /^(s|secs?|seconds?)$/.test(squeezed(unit));
}

/** The same for "40 m sprint" in s and "40M Sprint" in secs. */
export function testKey({ name, unit }: Named): string {
  return `${squeezed(name)}/${isSeconds(unit) ? 's' : squeezed(unit)}`;
}

export const fitnessTestId = (test: Named): string => derivedId('fitnessTest', testKey(test));

/** The test as the program has set it, or else as it is commonly run. */
export function testOf(rows: RowReader, named: Named): FitnessTest {
  const key = testKey(named);
  const isIt = (test: Named): boolean => testKey(test) === key;
  const known = rows.all('fitnessTests').find(isIt) ?? commonTests.find(isIt);
  const { name, unit } = known ?? named;
  return { name, unit, better: known?.better ?? 'neither' };
}

const rowSchema = fitnessTestSchema.extend({ id });
type FitnessTestRow = z.infer<typeof rowSchema>;

export const fitnessTests = {
  row: rowSchema,
  version: 1,
  references: {},
  scope: { program: true },
  merge: [byField('better')],
  wording: {
    noun: 'Test',
    describe: ({ name, better }: FitnessTestRow) =>
      words(['Test', name], [better !== 'neither' && `Better when ${better}`]),
  },
  idOf: fitnessTestId,
  insert: rule(rowSchema, (test, _, current: FitnessTestRow | undefined) =>
    apply({ table: 'fitnessTests', row: { ...(current ?? test), better: test.better } }),
  ),
} satisfies Table<FitnessTestRow>;

declare module '../protocol/rows' {
  interface RowTypes {
    fitnessTests: FitnessTestRow;
  }
}
