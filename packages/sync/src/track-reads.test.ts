import { RowSet } from '@gainline/shared/protocol/row-set';
import { expect, test } from 'vitest';
import { trackReads } from './track-reads';

test('a reader is replaced when a table that it read changes, and not when another does', () => {
  const rows = new RowSet();
  const latest = trackReads(rows);
  const first = latest();
  first.where('goals', 'playerId', 'noor');

  rows.set('events', 'training', { id: 'training' });
  expect(latest()).toBe(first);

  rows.set('goals', 'goal', { id: 'goal', playerId: 'noor' });
  const second = latest();
  expect(second).not.toBe(first);
  expect(second.where('goals', 'playerId', 'noor')).toHaveLength(1);
  expect(latest()).toBe(second);
});
