import { z } from 'zod';
import { playerName } from '../people/squad';
import { day, id, requiredText } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply } from '../protocol/outcome';
import { rule, type Table } from '../protocol/table';
import { words } from '../protocol/wording';

/** Some keypads offer only a comma as the decimal mark. "1,200" could be read two ways. */
export const typedNumber = z
  .string()
  .trim()
  .regex(/^-?(\d+|\d*[.,]\d+)$/, 'Enter a number, like 5.4.')
  .refine((typed) => !/^-?[1-9]\d{0,2},\d{3}$/.test(typed), 'Write thousands without a comma.')
  .transform((typed) => Number(typed.replace(',', '.')));

export const testDetailsSchema = z.object({
  name: requiredText(80, 'Name the test.'),
  value: z
    .number('Enter a number.')
    .min(-1e6, 'Enter a number above minus a million.')
    .max(1e6, 'Enter a number below a million.'),
  unit: requiredText(20, 'Enter the unit.'),
  date: day,
});
export type TestDetails = z.infer<typeof testDetailsSchema>;

export const testResultSchema = testDetailsSchema.extend({ id, playerId: id });
export type TestResult = z.infer<typeof testResultSchema>;

export const testResults = {
  row: testResultSchema,
  version: 1,
  references: { playerId: { table: 'players', onErase: 'cascade' } },
  scope: { through: ['playerId'] },
  merge: [byField('name', 'value', 'unit', 'date')],
  wording: {
    noun: 'Test result',
    describe({ id, ...entered }: Partial<TestResult> & { id: string }, rows) {
      const { playerId, name, value, unit, date } = { ...rows.get('testResults', id), ...entered };
      return words(['Test result', name, playerName(rows, playerId)], [`${value} ${unit}`, date]);
    },
  },
  insert: rule(testResultSchema, (row) => apply({ table: 'testResults', row })),
  update: rule(testDetailsSchema.partial().extend({ id }), (change, _, result: TestResult) =>
    apply({ table: 'testResults', row: { ...result, ...change } }),
  ),
} satisfies Table<TestResult>;

declare module '../protocol/rows' {
  interface RowTypes {
    testResults: TestResult;
  }
}
