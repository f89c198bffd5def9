import { describe, expect, it } from 'vitest';
import { defaultPillars } from './default-standard';
import { pillarsSchema } from './pillar';

const descriptors = defaultPillars
  .flatMap((pillar) => [pillar, ...pillar.subAttributes])
  .flatMap(({ bands }) => bands.map(({ descriptor }) => descriptor));

describe('the default Standard', () => {
  it('can be published as it stands', () => {
    expect(pillarsSchema.parse(defaultPillars)).toEqual(defaultPillars);
  });

  it('has the six pillars, with four sub-attributes each', () => {
    expect(defaultPillars.map(({ key, subAttributes }) => [key, subAttributes.length])).toEqual([
      ['skills', 4],
      ['game-sense', 4],
      ['athleticism', 4],
      ['mindset', 4],
      ['self-care', 4],
      ['teamship', 4],
    ]);
  });

  it('has no two descriptors that even open with the same five words', () => {
    const openings = descriptors.map((text) => text.split(' ').slice(0, 5).join(' '));
    expect(openings.filter((opening, index) => openings.indexOf(opening) !== index)).toEqual([]);
  });

  it('keeps each descriptor to one or two sentences that fit a phone', () => {
    const fits = (text: string) => /^([A-Z][^.]+\. ?){1,2}$/.test(text) && text.length <= 150;
    expect(descriptors.filter((text) => !fits(text))).toEqual([]);
  });

  it('says nothing of body size or gender', () => {
    const unwanted = /\b(weight|size|fat|thin|tall|bulk|diet|he|she|his|her|boys?|girls?)\b/i;
    expect(descriptors.filter((text) => unwanted.test(text))).toEqual([]);
  });
});
