import { beforeEach, expect, test } from 'vitest';
import { recordScore } from '../match/live-commands';
import { at, matchId, teamId, Touchline } from '../match/testing/touchline';
import { derivedId } from '../protocol/derived-id';
import { createEvent, editEvent, moveBack, setFlag } from './event-commands';
import { dayOf, instantAt, timeOf } from './local-time';
import { editFromHereOn, laterInSeries } from './series';
import { eventsOf } from './team-events';

const slot = (day, from, to) => ({ start: instantAt(day, from), end: instantAt(day, to) });

let phone, taps;
const tap = (command) => phone.tap(at(++taps), command);
const weeks = () =>
  eventsOf(phone.rows, teamId)
    .filter(({ seriesId }) => seriesId)
    .sort((a, b) => a.start - b.start);
const diary = () =>
  weeks().map(
    ({ start, end, location }) => `${dayOf(start)} ${timeOf(start)}-${timeOf(end)} ${location}`,
  );

beforeEach(() => {
  [phone, taps] = [new Touchline('a'), 0];
  const first = {
    id: derivedId('first'),
    teamId,
    type: 'training',
    title: 'Training',
    location: 'A',
  };
  tap(
    createEvent({ ...first, ...slot('2027-03-16', '18:00', '19:00'), repeatUntil: '2027-04-06' }),
  );
  tap(editEvent(weeks()[3], { location: 'Gym', ...slot('2027-04-06', '17:00', '18:00') }));
});

test('a new day from one event onward keeps what is each one’s own', () => {
  tap(editFromHereOn(weeks()[1], { location: 'A', ...slot('2027-03-25', '18:00', '19:00') }));
  expect(diary()).toEqual([
    '2027-03-16 18:00-19:00 A',
    '2027-03-25 18:00-19:00 A',
    '2027-04-01 18:00-19:00 A',
    '2027-04-08 17:00-18:00 Gym',
  ]);
});

test('new hours and a new place reach every later event', () => {
  tap(editFromHereOn(weeks()[2], { location: 'B', ...slot('2027-03-30', '18:00', '19:30') }));
  expect(diary().slice(1)).toEqual([
    '2027-03-23 18:00-19:00 A',
    '2027-03-30 18:00-19:30 B',
    '2027-04-06 18:00-19:30 B',
  ]);
});

test('a move of the series is undone in one tap, and a new place stays', () => {
  const before = weeks().slice(2);
  tap(editFromHereOn(before[0], { location: 'B', ...slot('2027-03-31', '19:00', '21:00') }));
  tap(moveBack(before));
  expect(diary().slice(2)).toEqual(['2027-03-30 18:00-19:00 B', '2027-04-06 17:00-18:00 B']);
});

test('a wrong repeat is deleted in one tap, and restored in one', () => {
  const wrong = [weeks()[1], ...laterInSeries(phone.rows, weeks()[1])];
  tap(setFlag(wrong, 'deleted', true));
  expect(weeks()).toHaveLength(1);
  tap(setFlag(wrong, 'deleted', false));
  expect(weeks()).toHaveLength(4);
});

test('a match with a record cannot be deleted, and a late record brings a deleted one back', () => {
  const isListed = () => eventsOf(phone.rows, teamId).some(({ id }) => id === matchId);
  const scorer = new Touchline('b');
  scorer.tap(at(1), recordScore(matchId, 'try', 'us'));
  const deleting = setFlag([{ id: matchId }], 'deleted', true);
  expect(() => scorer.tap(at(2), deleting)).toThrow('Cancel it instead');

  tap(deleting);
  expect(isListed()).toBe(false);
  phone.hear(scorer);
  expect(isListed()).toBe(true);
});
