import { z } from 'zod';
import type { Band, Pillar, SubAttribute } from './pillar';
import { publishablePillarsSchema } from './publication';

const draftRubric = z.object({
  key: z.string(),
  name: z.string(),
  bands: z.array(z.object({ level: z.int(), label: z.string(), descriptor: z.string() })),
});

/** Edits that are not published yet. Its words may be empty or too long. */
export const draftSchema = z.object({
  basedOn: z.int(),
  pillars: z.array(
    draftRubric.extend({
      order: z.int(),
      subAttributes: z.array(draftRubric.extend({ pillarKey: z.string() })),
    }),
  ),
});

/** What pillars and sub-attributes have in common. */
export type Rubric = Pick<Pillar, 'key' | 'name' | 'bands'>;

export type Edit = (pillars: readonly Pillar[]) => Pillar[];

function eachRubric(change: (rubric: Rubric) => Partial<Rubric>): Edit {
  return (pillars) =>
    pillars.map((pillar) => ({
      ...pillar,
      ...change(pillar),
      subAttributes: pillar.subAttributes.map((sub) => ({ ...sub, ...change(sub) })),
    }));
}

function withBand({ bands }: Rubric, level: number, words: Partial<Band>): Partial<Rubric> {
  return { bands: bands.map((band) => (band.level === level ? { ...band, ...words } : band)) };
}

export const rename = (key: string, name: string): Edit =>
  eachRubric((rubric) => (rubric.key === key ? { name } : {}));

export const describeBand = (key: string, level: number, descriptor: string): Edit =>
  eachRubric((rubric) => (rubric.key === key ? withBand(rubric, level, { descriptor }) : {}));

/** A band has one label throughout the Standard. */
export const relabel = (level: number, label: string): Edit =>
  eachRubric((rubric) => withBand(rubric, level, { label }));

/** A key owes nothing to the name, so renaming keeps it and a removed one never comes back. */
export const subAttributeKey = (uuid: string): string => `sub-${uuid}`;

export function addSubAttribute(pillarKey: string, key: string): Edit {
  return (pillars) =>
    pillars.map((pillar) => {
      if (pillar.key !== pillarKey) return pillar;
      const bands = pillar.bands.map((band) => ({ ...band, descriptor: '' }));
      const added = { key, pillarKey, name: '', bands };
      return { ...pillar, subAttributes: [...pillar.subAttributes, added] };
    });
}

export function removeSubAttribute(key: string): Edit {
  return (pillars) =>
    pillars.map((pillar) => ({
      ...pillar,
      subAttributes: pillar.subAttributes.filter((sub) => sub.key !== key),
    }));
}

export const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export interface DraftProblem {
  pillarKey: string;
  rubricKey: string;
  field: 'name' | 'label' | 'descriptor' | 'subAttributes';
  level: number | undefined;
  message: string;
}

/** What stops these pillars being published, each with the field that it belongs beside. */
export function problemsOf(pillars: readonly Pillar[]): DraftProblem[] {
  const issues = publishablePillarsSchema.safeParse(pillars).error?.issues ?? [];
  return issues.flatMap(({ path, message }) => {
    const indexAfter = (name: string): number =>
      path.includes(name) ? Number(path[path.indexOf(name) + 1]) : NaN;
    const pillar = pillars[Number(path[0])];
    if (!pillar) return [];
    const rubric = pillar.subAttributes[indexAfter('subAttributes')] ?? pillar;
    return {
      pillarKey: pillar.key,
      rubricKey: rubric.key,
      field: path.at(-1) as DraftProblem['field'],
      level: rubric.bands[indexAfter('bands')]?.level,
      message,
    };
  });
}

const find = <Item extends Rubric>(items: readonly Item[], { key }: Rubric): Item | undefined =>
  items.find((item) => item.key === key);

function mergeWords<Item extends Rubric>(theirs: Item, base?: Rubric, mine?: Rubric): Item {
  if (!base || !mine) return theirs;
  const pick = (read: (rubric: Rubric) => string | undefined): string =>
    read(read(mine) === read(base) ? theirs : mine) ?? '';
  return {
    ...theirs,
    name: pick(({ name }) => name),
    bands: theirs.bands.map(({ level }, index) => ({
      level,
      label: pick(({ bands }) => bands[index]?.label),
      descriptor: pick(({ bands }) => bands[index]?.descriptor),
    })),
  };
}

function mergeSubAttributes(
  theirs: SubAttribute[],
  base: SubAttribute[],
  mine: SubAttribute[],
): SubAttribute[] {
  const removedByMe = (sub: SubAttribute): boolean => Boolean(find(base, sub) && !find(mine, sub));
  const wordsOf = (sub?: Rubric) => sub && [sub.name, sub.bands.map((band) => band.descriptor)];
  const writtenByMe = (sub: SubAttribute) => !isSame(wordsOf(sub), wordsOf(find(base, sub)));
  return [
    ...theirs
      .filter((sub) => !removedByMe(sub))
      .map((sub) => mergeWords(sub, find(base, sub), find(mine, sub))),
    ...mine.filter((sub) => !find(theirs, sub) && writtenByMe(sub)),
  ];
}

/** Carries my edits of `base` over to a version published meanwhile. Where both edited, mine win. */
export function carryOver(
  mine: readonly Pillar[],
  base: readonly Pillar[],
  theirs: readonly Pillar[],
): Pillar[] {
  return theirs.map((pillar) => {
    const [was, edited] = [find(base, pillar), find(mine, pillar)];
    if (!was || !edited) return pillar;
    const merged = mergeWords(pillar, was, edited);
    const subs = mergeSubAttributes(pillar.subAttributes, was.subAttributes, edited.subAttributes);
    // One of us may have relabelled the bands while the other added a sub-attribute.
    const labelled = (band: Band): Band => ({
      ...band,
      label: merged.bands[band.level - 1]?.label ?? band.label,
    });
    return {
      ...merged,
      subAttributes: subs.map((sub) => ({ ...sub, bands: sub.bands.map(labelled) })),
    };
  });
}
