import { expect, test } from 'vitest';
import { blankSheet } from '../evaluation/score-sheet';
import { RowSet } from './row-set';
import { defaultPillars } from '../standard/default-standard';
import { standardId } from '../standard/standard';
import { describeWork } from './describe-work';

const rows = new RowSet();
rows.set('matches', 'match', { id: 'match', opponent: 'Oakmere' });
rows.set('players', 'noor', { id: 'noor', name: 'Noor Haddad' });
rows.set('windows', 'window', { id: 'window', playerId: 'noor', standardVersion: 1 });
rows.set('standards', standardId(1), { id: standardId(1), pillars: defaultPillars });

const describeInsert = (table, payload) => describeWork(rows, [{ table, op: 'insert', payload }]);

test('a match action gives its name, the clock and the opponent', () => {
  const tap = { matchId: 'match', type: 'try', side: 'us', atSec: 1390 };
  expect(describeInsert('matchActions', tap).title).toBe('Try, 23:10, v Oakmere');
  expect(describeInsert('matchActions', { ...tap, side: 'them' }).title).toBe(
    'Try against, 23:10, v Oakmere',
  );
});

test('scores give the player and everything that the coach entered', () => {
  const sheet = {
    ...blankSheet,
    pillars: { skills: 4, mindset: 'notObserved' },
    pillarComments: { skills: 'Clean off both hands' },
    comment: 'A good month',
  };
  expect(describeInsert('staffScores', { windowId: 'window', sheet, submitted: true })).toEqual({
    title: 'Submitted scores, Noor Haddad',
    details: ['Skills: 4', 'Mindset: not observed', 'Skills: Clean off both hands', 'A good month'],
  });
});

test('work can still be read when its rows have left the device', () => {
  const payload = {
    windowId: 'gone',
    sheet: { ...blankSheet, pillars: { skills: 2 } },
    submitted: false,
  };
  expect(describeInsert('staffScores', payload)).toEqual({
    title: 'Draft scores',
    details: ['skills: 2'],
  });
});
