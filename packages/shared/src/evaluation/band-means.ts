import type { Pillar } from '../standard/pillar';
import type { ScoreSheet } from './score-sheet';
import { mean } from './statistics';

/** The mean of the bands among `marks`. "Not observed" and blanks stay out of it. */
export function meanBand(marks: readonly (number | string | undefined)[]): number | null {
  const bands = marks.filter((mark) => typeof mark === 'number');
  return bands.length > 0 ? mean(bands) : null;
}

/** Each pillar's mean, halves rounding up, or null where nobody observed it. */
export function defaultBands(
  sheets: readonly ScoreSheet[],
  pillars: readonly Pillar[],
): Record<string, number | null> {
  return Object.fromEntries(
    pillars.map(({ key }) => {
      const band = meanBand(sheets.map((sheet) => sheet.pillars[key]));
      return [key, band && Math.round(band)];
    }),
  );
}

export function subAttributeMeans(
  sheets: readonly ScoreSheet[],
  pillars: readonly Pillar[],
): Record<string, number> {
  return Object.fromEntries(
    pillars
      .flatMap((pillar) => pillar.subAttributes)
      .flatMap(({ key }) => {
        const band = meanBand(sheets.map((sheet) => sheet.subAttributes[key]));
        return band === null ? [] : [[key, band]];
      }),
  );
}
