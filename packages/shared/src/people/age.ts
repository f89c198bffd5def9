import { follows, revisionOf, type Revision } from '../protocol/revision';

export const ADULT_AGE = 18;

function dateIn(timeZone: string, time: number): string {
  const digits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Date(time).toLocaleDateString('en-US', { timeZone, ...digits });
  } catch {
    // An older phone may lack the zone, such as Europe/Kyiv, and is most likely in it.
    return new Date(time).toLocaleDateString('en-US', digits);
  }
}

/** The calendar day, YYYY-MM-DD, that it is in `timeZone` at `time`. */
export function dayIn(timeZone: string, time: number): string {
  const [month, day, year] = dateIn(timeZone, time).split('/');
  return `${year}-${month}-${day}`;
}

/** Compared as text, so a 29 February birthday falls on 1 March in other years. */
export function ageOn(today: string, dob: string): number {
  const years = Number(today.slice(0, 4)) - Number(dob.slice(0, 4));
  return today.slice(5) < dob.slice(5) ? years - 1 : years;
}

interface Born {
  dob: string;
  lostDobEdit?: Revision;
  revisions?: Revision[];
}

/** Whether a restore lost a correction of the date that has not come back or been replaced. */
export function isDobInDoubt(player: Born): boolean {
  const [lost, held] = [player.lostDobEdit, revisionOf(player, 'dob')];
  if (!lost || (held && follows(held, lost))) return false;
  return !held || follows(lost, held) || held.at <= lost.at;
}

/** A player whose date of birth is in doubt counts as a child. */
export function isAdultOn(day: string, player: Born): boolean {
  return !isDobInDoubt(player) && ageOn(day, player.dob) >= ADULT_AGE;
}

export function isAdult(player: Born, timeZone: string, now: number): boolean {
  return isAdultOn(dayIn(timeZone, now), player);
}
