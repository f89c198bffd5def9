import { expect, test } from 'vitest';
import { defaultPillars } from '../standard/default-standard';
import { focusOf, standingsOf, subAttributeStandings } from './standing';

const bands = (levels: number[]) =>
  Object.fromEntries(defaultPillars.map(({ key }, index) => [key, levels[index]!]));

test('a standing has its change and the band above, except at the top', () => {
  const [skills, gameSense] = standingsOf(defaultPillars, bands([2, 5]), bands([3, 5]));
  expect(skills).toMatchObject({ change: -1, next: { label: 'Reliable' } });
  expect(gameSense).toMatchObject({ change: 0, next: undefined });
});

test('the next step is the lowest pillar, and among equals the one that gained least', () => {
  const focus = (now: number[], before: number[]) =>
    focusOf(standingsOf(defaultPillars, bands(now), bands(before)))?.pillar.name;
  expect(focus([4, 2, 3, 4, 4, 4], [5, 1, 3, 4, 4, 4])).toBe('Game sense');
  expect(focus([4, 3, 3, 4, 4, 4], [4, 2, 3, 4, 4, 4])).toBe('Athleticism');
  expect(focus([5, 5, 5, 5, 5, 5], [4, 4, 4, 4, 4, 4])).toBeUndefined();
});

test("a sub-attribute's mean is read as a band with halves up, and an unscored one is left out", () => {
  expect(subAttributeStandings(defaultPillars[0]!, { tackle: 2.5 })).toMatchObject([
    { name: 'Tackle', band: { level: 3 } },
  ]);
});
