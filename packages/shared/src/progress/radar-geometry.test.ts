import { expect, test } from 'vitest';
import { defaultPillars } from '../standard/default-standard';
import { radarFrame, radarShape } from './radar-geometry';

const shapeOf = (levels: number[]) =>
  radarShape(
    defaultPillars,
    Object.fromEntries(defaultPillars.map(({ key }, i) => [key, levels[i]!])),
  );

test('the top band in every pillar traces the edge', () => {
  expect(shapeOf([5, 5, 5, 5, 5, 5])).toBe(radarFrame.edge);
});

test('the pillars run clockwise from the top, each as far out as its band', () => {
  const [, , width, height] = radarFrame.viewBox.split(' ').map(Number);
  const corners = [...shapeOf([5, 4, 3, 2, 1, 5]).matchAll(/([\d.]+) ([\d.]+)/g)].map(
    ([, x, y]) => {
      const [right, up] = [Number(x) - width! / 2, height! / 2 - Number(y)];
      return { reach: Math.hypot(right, up), degrees: (Math.atan2(right, up) * 180) / Math.PI };
    },
  );
  expect(corners.map(({ reach }) => Math.round((5 * reach) / corners[0]!.reach))).toEqual([
    5, 4, 3, 2, 1, 5,
  ]);
  expect(corners.map(({ degrees }) => Math.round(degrees))).toEqual([0, 60, 120, 180, -120, -60]);
});
