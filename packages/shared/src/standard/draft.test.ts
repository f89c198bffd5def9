import { describe, expect, test } from 'vitest';
import { defaultPillars } from './default-standard';
import {
  addSubAttribute,
  carryOver,
  describeBand,
  problemsOf,
  relabel,
  removeSubAttribute,
  rename,
  subAttributeKey,
  type Edit,
} from './draft';

const edited = (...edits: Edit[]) => edits.reduce((pillars, edit) => edit(pillars), defaultPillars);
const key = subAttributeKey('6f0c1d52-7c1e-4b7a-9a53-2e5b8c4f9d10');
const addLineout = [
  addSubAttribute('skills', key),
  rename(key, 'Lineout'),
  ...[1, 2, 3, 4, 5].map((level) => describeBand(key, level, `Throw ${level}`)),
];

test('a new sub-attribute can be published once it has a name and five descriptors', () => {
  expect(problemsOf(edited(addSubAttribute('skills', key)))).toHaveLength(6);
  expect(problemsOf(edited(...addLineout))).toEqual([]);
});

test('each problem names its field', () => {
  const pillars = edited(describeBand('tackle', 4, 'x'.repeat(401)), rename('mindset', ' '));
  expect(problemsOf(pillars)).toMatchObject([
    { pillarKey: 'skills', rubricKey: 'tackle', field: 'descriptor', level: 4 },
    { pillarKey: 'mindset', rubricKey: 'mindset', field: 'name', level: undefined },
  ]);
});

test('two pillars cannot share a name, nor two sub-attributes of one pillar', () => {
  const pillars = edited(rename('mindset', ' skills'), ...addLineout, rename(key, 'Tackle'));
  expect(problemsOf(pillars)).toMatchObject([
    { rubricKey: 'mindset', field: 'name', message: 'Another pillar has this name.' },
    { rubricKey: key, field: 'name' },
  ]);
});

test('a band is relabelled in every pillar and sub-attribute', () => {
  const rubrics = edited(relabel(3, 'Solid')).flatMap((pillar) => [
    pillar,
    ...pillar.subAttributes,
  ]);
  expect(new Set(rubrics.map(({ bands }) => bands[2]?.label))).toEqual(new Set(['Solid']));
});

describe('carrying edits over to a version that was published meanwhile', () => {
  const merge = (mine: Edit[], theirs: Edit[]) =>
    carryOver(edited(...mine), defaultPillars, edited(...theirs));

  test('keeps what each admin changed, added and removed', () => {
    const mine = [...addLineout, removeSubAttribute('tackle'), describeBand('mindset', 1, 'Mine')];
    const theirs = [
      relabel(3, 'Solid'),
      removeSubAttribute('catch-and-pass'),
      rename('mindset', 'Grit'),
    ];
    expect(merge(mine, theirs)).toEqual(edited(...mine, ...theirs));
    expect(merge(theirs, mine)).toEqual(edited(...mine, ...theirs));
  });

  test('keeps my words where we both edited a field', () => {
    expect(merge([rename('skills', 'Mine')], [rename('skills', 'Theirs')])[0]?.name).toBe('Mine');
  });

  test('keeps a sub-attribute that I rewrote and they removed', () => {
    const [skills] = merge([rename('tackle', 'Contact')], [removeSubAttribute('tackle')]);
    expect(skills?.subAttributes.at(-1)).toMatchObject({ key: 'tackle', name: 'Contact' });
  });
});
