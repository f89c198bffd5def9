import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ordinalAlpha } from './ordinal-alpha';

const band = fc.integer({ min: 1, max: 5 });
const anyUnits = fc.array(fc.array(band, { maxLength: 5 }), { maxLength: 30 });
const variedUnits = anyUnits.map((units) => [...units, [1, 2]]);

describe('ordinal alpha', () => {
  it("gives 0.815 on Krippendorff's 2011 example", () => {
    const observers = ['123321412...', '1233224125.3', '.3332342251.', '12332441251.'];
    const units = Array.from({ length: 12 }, (_, unit) =>
      observers.map((ratings) => Number(ratings[unit])).filter(Number.isFinite),
    );
    expect(ordinalAlpha(units)).toBeCloseTo(0.815, 3);
  });

  it('is negative when raters contradict each other', () => {
    expect(
      ordinalAlpha([
        [1, 5],
        [5, 1],
      ]),
    ).toBeCloseTo(-0.5);
  });

  it('has no value without pairs or without variation', () => {
    expect(ordinalAlpha([])).toBeNull();
    expect(ordinalAlpha([[1], [5]])).toBeNull();
    expect(ordinalAlpha([[3, 3], [3, 3, 3], [5]])).toBeNull();
  });

  it('is 1 whenever every unit is unanimous', () => {
    fc.assert(
      fc.property(fc.array(band), (bands) => {
        expect(ordinalAlpha([1, 2, ...bands].map((value) => [value, value, value]))).toBe(1);
      }),
    );
  });

  it.each<[string, (units: number[][]) => number[][]]>([
    [
      'the order of units and raters',
      (units) => units.map((unit) => [...unit].reverse()).reverse(),
    ],
    ['the spacing of the scale', (units) => units.map((unit) => unit.map((value) => value ** 3))],
    ['the direction of the scale', (units) => units.map((unit) => unit.map((value) => 6 - value))],
    ['a rating with nothing to compare it to', (units) => [...units, [4]]],
  ])('ignores %s', (_, change) => {
    fc.assert(
      fc.property(variedUnits, (units) => {
        expect(ordinalAlpha(change(units))).toBeCloseTo(ordinalAlpha(units)!, 9);
      }),
    );
  });
});
