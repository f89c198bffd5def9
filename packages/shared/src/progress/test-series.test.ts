import { expect, test } from 'vitest';
import { testSeriesOf } from './test-series';

const result = (date: string, name: string, value: number, unit: string) => ({
  id: date,
  playerId: 'noor',
  date,
  name,
  value,
  unit,
});

test('results are compared within one test and unit, whatever the case of its name', () => {
  const series = testSeriesOf([
    result('2026-09-01', 'sprint', 5.3, 's'),
    result('2026-12-01', 'Sprint', 5.1, 's'),
    result('2026-10-01', 'Sprint', 31, 'km/h'),
  ]);
  expect(series).toMatchObject([
    { name: 'Sprint', unit: 's', results: [{ change: -0.2 }, { change: undefined }] },
    { unit: 'km/h', results: [{ change: undefined }] },
  ]);
});
