import { expect, test } from 'vitest';
import { ageOn, isAdult } from './age';

test("a player turns 18 at midnight in the program's time zone", () => {
  const midnightInAuckland = Date.parse('2027-01-09T00:00+13:00');
  expect(isAdult({ dob: '2009-01-09' }, 'Pacific/Auckland', midnightInAuckland - 1)).toBe(false);
  expect(isAdult({ dob: '2009-01-09' }, 'Pacific/Auckland', midnightInAuckland)).toBe(true);
  expect(isAdult({ dob: '2009-01-09' }, 'Europe/London', midnightInAuckland)).toBe(false);
});

test('a 29 February birthday falls on 1 March in other years', () => {
  expect(ageOn('2026-02-28', '2008-02-29')).toBe(17);
  expect(ageOn('2026-03-01', '2008-02-29')).toBe(18);
  expect(ageOn('2028-02-29', '2008-02-29')).toBe(20);
});

test("a device that does not know the program's zone counts by its own", () => {
  const midnightHere = new Date(2027, 0, 9).getTime();
  expect(isAdult({ dob: '2009-01-09' }, 'Europe/Newly_Named', midnightHere - 1)).toBe(false);
  expect(isAdult({ dob: '2009-01-09' }, 'Europe/Newly_Named', midnightHere)).toBe(true);
});
