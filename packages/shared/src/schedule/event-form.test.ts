import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { blankFields, eventFormSchema, fieldsOf, withEnd, withStart } from './event-form';
import { instantAt } from './local-time';

const kind = { teamId: randomUUID(), type: 'training' };
const filled = blankFields(kind, instantAt('2027-01-06', '09:00'), '2027-01-12');

test.each(['22:20', '23:40'])('at %s the suggested hour is today’s last, and is valid', (time) => {
  const fields = blankFields(kind, instantAt('2027-01-06', time));
  expect(fields).toMatchObject({ day: '2027-01-06', startTime: '23:00', endTime: '00:00' });
  expect(fieldsOf(eventFormSchema.parse(fields))).toEqual(fields);
});

test('the end and the meet time follow the start, over midnight and back', () => {
  const early = { ...filled, endTime: '20:00', meetTime: '17:15' };
  const late = { ...early, ...withStart(early, '23:30') };
  expect(late).toMatchObject({ endTime: '01:30', extraDays: 1, meetTime: '22:45' });
  expect({ ...late, ...withStart(late, '18:00') }).toEqual(early);
  expect(withEnd(late, '23:45')).toEqual({ endTime: '23:45', extraDays: 0 });
});

test('a tour of several days comes through the form unchanged', () => {
  const [start, end] = [instantAt('2027-03-26', '09:00'), instantAt('2027-03-29', '17:00')];
  const tour = {
    ...kind,
    title: 'Tour',
    start,
    end,
    location: null,
    meetMinutes: 600,
    notes: 'Boots',
  };
  expect(eventFormSchema.parse(fieldsOf(tour))).toEqual(tour);
});

test.each([
  [{ type: 'event', title: '  ' }, 'title'],
  [{ title: 'x'.repeat(81) }, 'title'],
  [{ endTime: '18:00' }, 'endTime'],
  [{ startTime: '' }, 'startTime'],
  [{ meetTime: '18:30' }, 'meetTime'],
  [{ day: '' }, 'day'],
  [{ day: '0027-01-12' }, 'day'],
  [{ type: 'match' }, 'opponent'],
  [{ repeats: true }, 'repeatUntil'],
  [{ repeats: true, repeatUntil: '2027-01-18' }, 'repeatUntil'],
])('%o is refused at %s alone', (changes, name) => {
  const { issues } = eventFormSchema.safeParse({ ...filled, ...changes }).error;
  expect(new Set(issues.map(({ path }) => path[0]))).toEqual(new Set([name]));
});

test('a kick-off that was to be confirmed no longer says so once it is set', () => {
  const blank = blankFields({ teamId: 'u18', type: 'match' }, 0, '2027-03-07');
  const fields = { ...blank, title: 'U18 v Oakmere (time TBC)' };
  expect(withStart(fields, '14:00').title).toBe('U18 v Oakmere');
});
