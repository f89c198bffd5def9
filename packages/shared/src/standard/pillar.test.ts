import { describe, expect, it } from 'vitest';
import { defaultPillars } from './default-standard';
import { MAX_DESCRIPTOR_LENGTH, type Pillar, pillarsSchema } from './pillar';

function complaintsAfter(edit: (first: Pillar, all: Pillar[]) => unknown): string[] {
  const pillars = structuredClone(defaultPillars);
  edit(pillars[0]!, pillars);
  return pillarsSchema.safeParse(pillars).error?.issues.map(({ message }) => message) ?? [];
}

describe('an edited Standard', () => {
  it('may do without sub-attributes', () => {
    expect(complaintsAfter((first) => (first.subAttributes = []))).toEqual([]);
  });

  it.each<[string, Parameters<typeof complaintsAfter>[0], RegExp]>([
    ['five pillars', (_, all) => all.pop(), /six pillars/],
    ['pillars out of order', (_, all) => all.reverse(), /six pillars/],
    ['four bands', (first) => first.bands.pop(), /five bands/],
    ['bands out of order', (first) => first.subAttributes[0]!.bands.reverse(), /five bands/],
    ['a blank name', (first) => (first.name = '  '), /a name/],
    ['a key with spaces', (first) => (first.subAttributes[0]!.key = 'Set piece'), /lower-case/],
    ['a key used twice', (first) => (first.subAttributes[0]!.key = 'focus'), /"focus" is used/],
    ['a stray sub-attribute', (first) => (first.subAttributes[0]!.pillarKey = 'mindset'), /belong/],
    [
      'an overlong descriptor',
      (first) => (first.bands[0]!.descriptor = 'a'.repeat(MAX_DESCRIPTOR_LENGTH + 1)),
      /400/,
    ],
    [
      'nine sub-attributes in a pillar',
      (first) =>
        (first.subAttributes = [...'abcdefghi'].map((key) => ({
          ...first.subAttributes[0]!,
          key,
        }))),
      /at most 8/,
    ],
  ])('is refused with %s', (_, edit, message) => {
    expect(complaintsAfter(edit)).toEqual([expect.stringMatching(message)]);
  });
});
