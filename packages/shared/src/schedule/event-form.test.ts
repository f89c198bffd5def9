import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { blankFields, eventFormSchema, fieldsOf } from './event-form';
import { instantAt } from './local-time';

const now = instantAt('2027-01-06', '22:20');
const filled = { ...blankFields(randomUUID(), now, '2027-01-12'), title: 'Training' };

test('late in the evening, the suggested hour runs past midnight and is valid', () => {
  const fields = { ...blankFields(filled.teamId, now), title: 'Social' };
  expect(fields).toMatchObject({ startTime: '23:00', endTime: '00:00', endsNextDay: true });
  expect(fieldsOf(eventFormSchema.parse(fields))).toEqual(fields);
});

test.each([
  [{ title: '  ' }, 'title'],
  [{ endTime: '18:00' }, 'endTime'],
  [{ startTime: '' }, 'startTime'],
  [{ day: '' }, 'day'],
  [{ day: '0027-01-12' }, 'day'],
  [{ type: 'match' }, 'opponent'],
  [{ repeats: true }, 'repeatUntil'],
  [{ repeats: true, repeatUntil: '2027-01-18' }, 'repeatUntil'],
])('%o is refused at %s alone', (changes, name) => {
  const { issues } = eventFormSchema.safeParse({ ...filled, ...changes }).error;
  expect(new Set(issues.map(({ path }) => path[0]))).toEqual(new Set([name]));
});
