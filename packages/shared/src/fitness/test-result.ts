import { z } from 'zod';
import { programDay } from '../people/player';
import { playerName } from '../people/squad';
import { day, id, instant } from '../protocol/fields';
import { byField } from '../protocol/merge';
import { apply, refuse, type Outcome } from '../protocol/outcome';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { fitnessTestSchema } from './fitness-test';

export const testDetailsSchema = fitnessTestSchema.pick({ name: true, unit: true }).extend({
  value: z
    .number('Enter a number.')
    .min(-1e6, 'Enter a number above minus a million.')
    .max(1e6, 'Enter a number below a million.'),
  date: day,
});
export type TestDetails = z.infer<typeof testDetailsSchema>;

const newResultSchema = testDetailsSchema.extend({ id, playerId: id });

export const testResultSchema = newResultSchema.extend({
  /** Orders the results of one day. */
  createdAt: instant.default(0),
  removed: z.boolean().default(false),
});
export type TestResult = z.infer<typeof testResultSchema>;

const changeSchema = testDetailsSchema.partial().extend({ id, removed: z.boolean().optional() });

/** Only a date that is being entered is checked, so a result with a wrong one can be removed. */
function save(row: TestResult, date: string | undefined, { rows, now }: RuleContext): Outcome {
  return date && date > programDay(rows, now)
    ? refuse('invalid', 'A test cannot be dated in the future.')
    : apply({ table: 'testResults', row });
}

export const testResults = {
  row: testResultSchema,
  version: 2,
  references: { playerId: { table: 'players', onErase: 'cascade' } },
  scope: { through: ['playerId'] },
  merge: [byField('name', 'value', 'unit', 'date', 'removed')],
  wording: {
    noun: 'Test result',
    describe({ id, ...entered }: Partial<TestResult> & { id: string }, rows) {
      const { playerId, name, value, unit, date } = { ...rows.get('testResults', id), ...entered };
      return words(
        ['Test result', name, playerName(rows, playerId)],
        [`${value} ${unit}`, date, entered.removed && 'Removed'],
      );
    },
  },
  insert: rule(newResultSchema, (result, context) =>
    save({ ...result, createdAt: context.stamp, removed: false }, result.date, context),
  ),
  update: rule(changeSchema, (change, context, result: TestResult) =>
    save({ ...result, ...change }, change.date, context),
  ),
} satisfies Table<TestResult>;

declare module '../protocol/rows' {
  interface RowTypes {
    testResults: TestResult;
  }
}
