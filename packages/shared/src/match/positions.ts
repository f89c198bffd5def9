import type { SheetPlace, TeamSheet } from './team-sheet';

const fifteen = [
  'Loosehead prop',
  'Hooker',
  'Tighthead prop',
  'Lock',
  'Lock',
  'Blindside flanker',
  'Openside flanker',
  'Number eight',
  'Scrum-half',
  'Fly-half',
  'Left wing',
  'Inside centre',
  'Outside centre',
  'Right wing',
  'Full-back',
];

const frontRow = ['Prop', 'Hooker', 'Prop'];
const halfBacks = ['Scrum-half', 'Fly-half'];

/** Smaller sides than these play with no set positions. */
const positionsBySide: Record<number, string[]> = {
  7: [...frontRow, ...halfBacks, 'Centre', 'Wing'],
  10: [...frontRow, 'Lock', 'Lock', ...halfBacks, 'Centre', 'Wing', 'Full-back'],
  12: [...fifteen.slice(0, 5), ...fifteen.slice(8)],
  13: [...fifteen.slice(0, 5), ...fifteen.slice(7)],
  15: fifteen,
};

/** A starting place in the side, numbered as its shirt usually is. */
export interface Slot {
  number: number;
  position: string | undefined;
  place: SheetPlace | undefined;
}

/** The side's slots. Starters beyond the format, or who both claim one slot, take what is free or follow. */
export function slotsOf(sheet: TeamSheet, playersASide: number): Slot[] {
  const places: (SheetPlace | undefined)[] = Array.from({ length: playersASide });
  const unplaced: SheetPlace[] = [];
  for (const place of sheet.filter(({ starts }) => starts)) {
    const index = (place.slot ?? place.shirt) - 1;
    if (index < playersASide && !places[index]) places[index] = place;
    else unplaced.push(place);
  }
  return [...places.map((place) => place ?? unplaced.shift()), ...unplaced].map((place, index) => ({
    number: index + 1,
    position: positionsBySide[playersASide]?.[index],
    place,
  }));
}

/** The ways in which a position is written, for the family that it belongs to. */
const families = [
  /prop|loose ?head|tight ?head|front row/,
  /hooker|front row/,
  /lock|second row|2nd row/,
  /flank|blind ?side|open ?side|back row/,
  /eight|no\.? ?8|number 8|back row/,
  /scrum ?half|half ?back/,
  /fly ?half|out ?half|stand ?off|first five/,
  /cent(re|er)|second five/,
  /wing(er)?\b(?! forward)|back three/,
  /full ?back|back three/,
];

const plain = (position: string): string => position.toLowerCase().replaceAll('-', ' ');

/** 2 where a player's own position names the slot's, 1 where it is of the same family, or else 0. */
export function fitFor(slotPosition: string | undefined, own: string | null | undefined): number {
  if (!slotPosition || !own) return 0;
  const [wanted, played] = [plain(slotPosition), plain(own)];
  if (!families.some((family) => family.test(wanted) && family.test(played))) return 0;
  return played.includes(wanted.split(' ')[0] ?? wanted) ? 2 : 1;
}

/** The free slot that suits that position best. */
export function bestSlot(
  slots: readonly Slot[],
  position: string | null | undefined,
): Slot | undefined {
  return slots
    .filter(({ place }) => !place)
    .sort((a, b) => fitFor(b.position, position) - fitFor(a.position, position))[0];
}
