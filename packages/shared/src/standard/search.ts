import { matcherFor } from '../text/matcher';
import type { Band, Pillar } from './pillar';

export interface RubricMatch {
  key: string;
  title: string;
  bands: Band[];
}

/** The bands in which every word of `query` appears, counting the names above each band. */
export function searchStandard(pillars: readonly Pillar[], query: string): RubricMatch[] {
  const matches = matcherFor(query);
  return pillars
    .flatMap((pillar) => [
      { ...pillar, title: pillar.name },
      ...pillar.subAttributes.map((sub) => ({ ...sub, title: `${pillar.name} · ${sub.name}` })),
    ])
    .map(({ key, title, bands }) => ({
      key,
      title,
      bands: bands.filter(({ label, descriptor }) => matches(`${title} ${label} ${descriptor}`)),
    }))
    .filter(({ bands }) => bands.length > 0);
}
