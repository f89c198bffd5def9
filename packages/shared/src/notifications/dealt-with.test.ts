import { expect, test } from 'vitest';
import { RowSet } from '../protocol/row-set';
import { isUnread } from './dealt-with';

const NOW = 1000;
const open = {
  status: 'open',
  closesAt: NOW + 1,
  leadCoachId: 'me',
  raterIds: ['me'],
  submittedBy: [],
};
const inRound = { ...open, id: 'w', roundId: 'it' };

test.each([
  ['windowOpened', 'windows', open, { submittedBy: ['me'] }],
  ['roundClosing', 'windows', inRound, { closesAt: NOW }],
  ['windowToSeal', 'windows', { ...open, status: 'closed' }, { status: 'sealed' }],
  ['roundToSeal', 'windows', { ...inRound, status: 'closed' }, { leadCoachId: 'jo' }],
  ['request', 'requests', { playerId: 'it', status: 'pending' }, { status: 'declined' }],
  ['goalProposed', 'goals', { playerId: 'it', status: 'proposed' }, { status: 'active' }],
  ['goalProposed', 'goals', { playerId: 'it', status: 'proposed' }, { removed: true }],
  // What the player sends later has a notification of its own.
  ['goalProposed', 'goals', { playerId: 'it', status: 'proposed' }, { createdAt: NOW }],
  ['request', 'requests', { playerId: 'it', status: 'pending' }, { createdAt: NOW }],
  ['matchStarting', 'events', { start: NOW + 1 }, { start: NOW }],
])('%s counts as read once it has been dealt with', (kind, table, waiting, dealtWith) => {
  const isUnreadWith = (fields, read = false) => {
    const [rows, row] = [new RowSet(), { id: 'it', createdAt: 1, ...fields }];
    rows.set(table, row.id, row);
    return isUnread(rows, { kind, refId: 'it', recipientId: 'me', read, createdAt: 1 }, NOW);
  };
  expect(isUnreadWith(waiting)).toBe(true);
  expect(isUnreadWith(waiting, true)).toBe(false);
  expect(isUnreadWith({ ...waiting, ...dealtWith })).toBe(false);
});
