import { expect, test } from 'vitest';
import { eventsByDay, monthAround, turnPage, weekAround } from './calendar-page';
import { instantAt } from './local-time';

test('a week runs from Monday to Sunday, across a new year', () => {
  const week = weekAround('2027-01-03');
  expect([week[0], week[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('a month has only the weeks that it needs', () => {
  expect(monthAround('2027-02-14')).toHaveLength(4);
  expect(monthAround('2027-05-01')).toHaveLength(6);
});

test('turning on from the 31st skips no month', () => {
  expect(turnPage('month', '2027-01-31', 1)).toBe('2027-02-28');
});

test('a page holds events from its first minute to its last, earliest first', () => {
  const at = (day, time) => ({ title: time, start: instantAt(day, time) });
  const events = [
    at('2027-01-10', '23:59'),
    at('2027-01-10', '09:00'),
    at('2027-01-11', '00:00'),
    at('2027-01-04', '00:00'),
    at('2027-01-03', '23:59'),
  ];
  expect(Object.fromEntries(eventsByDay(events, weekAround('2027-01-06')))).toEqual({
    '2027-01-04': [events[3]],
    '2027-01-10': [events[1], events[0]],
  });
});
