import type { ScoreSheet } from './score-sheet';

export type SheetEdit = (sheet: ScoreSheet) => ScoreSheet;

export type Mark = ScoreSheet['pillars'][string];

/** Stands for the comment on the whole score. No pillar can have this key. */
export const OVERALL = '*';

function withEntry<Value>(
  entries: Record<string, Value>,
  key: string,
  value: Value | undefined,
): Record<string, Value> {
  const others = Object.fromEntries(Object.entries(entries).filter(([other]) => other !== key));
  return value === undefined ? others : { ...others, [key]: value };
}

/** No mark clears the pillar. */
export function markPillar(key: string, mark: Mark | undefined): SheetEdit {
  return (sheet) => ({ ...sheet, pillars: withEntry(sheet.pillars, key, mark) });
}

export function markSubAttribute(key: string, band: number | undefined): SheetEdit {
  return (sheet) => ({ ...sheet, subAttributes: withEntry(sheet.subAttributes, key, band) });
}

export function commentOn(sheet: ScoreSheet, key: string): string {
  return key === OVERALL ? sheet.comment : (sheet.pillarComments[key] ?? '');
}

/** Sets comments by their pillar's key, or by `OVERALL`. */
export function writeComments(comments: Readonly<Record<string, string>>): SheetEdit {
  const write = (sheet: ScoreSheet, [key, text]: [string, string]): ScoreSheet =>
    key === OVERALL
      ? { ...sheet, comment: text }
      : { ...sheet, pillarComments: withEntry(sheet.pillarComments, key, text || undefined) };
  return (sheet) => Object.entries(comments).reduce(write, sheet);
}
