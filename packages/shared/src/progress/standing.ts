import type { Band, Pillar } from '../standard/pillar';

/** A band, or a mean of bands, for each pillar or sub-attribute key. */
export type BandsByKey = Readonly<Record<string, number>>;

/** Where a player stands on one pillar. */
export interface Standing {
  pillar: Pillar;
  band: Band;
  /** Bands gained since the evaluation before, where there was one. */
  change: number | undefined;
  /** Absent at the top band. */
  next: Band | undefined;
}

export function standingsOf(
  pillars: readonly Pillar[],
  bands: BandsByKey,
  earlierBands?: BandsByKey,
): Standing[] {
  return pillars.flatMap((pillar) => {
    const band = pillar.bands.find(({ level }) => level === bands[pillar.key]);
    if (!band) return [];
    const earlier = earlierBands?.[pillar.key];
    const change = earlier === undefined ? undefined : band.level - earlier;
    return { pillar, band, change, next: pillar.bands[band.level] };
  });
}

/** The lowest first, and among equals the one that has gained least. */
export function inOrderOfNeed(standings: readonly Standing[]): Standing[] {
  return [...standings].sort(
    (a, b) => a.band.level - b.band.level || (a.change ?? 0) - (b.change ?? 0),
  );
}

/** The pillar to work on first. */
export function focusOf(standings: readonly Standing[]): Standing | undefined {
  return inOrderOfNeed(standings).find(({ next }) => next);
}

/** The sub-attributes that were scored, each at the band nearest its mean. */
export function subAttributeStandings(
  pillar: Pillar,
  means: BandsByKey,
): { key: string; name: string; band: Band }[] {
  return pillar.subAttributes.flatMap(({ key, name, bands }) => {
    const band = bands.find(({ level }) => level === Math.round(means[key] ?? 0));
    return band ? { key, name, band } : [];
  });
}

/** "+1" or "−2", and nothing where there is no change. */
export function signedChange(change: number | undefined): string {
  if (!change) return '';
  return change > 0 ? `+${change}` : `−${-change}`;
}

export function changeInWords(change: number): string {
  if (change === 0) return 'No change';
  return change > 0 ? `Up ${change}` : `Down ${-change}`;
}

export function spokenStandings(standings: readonly Standing[]): string {
  const parts = standings.map(({ pillar, band, change }) => {
    const moved = change ? `, ${changeInWords(change).toLowerCase()}` : '';
    return `${pillar.name} ${band.level}${moved}`;
  });
  return `Bands out of 5. ${parts.join('. ')}.`;
}
