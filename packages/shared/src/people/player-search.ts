import { matcherFor } from '../text/matcher';
import type { Player } from './player';

const collator = new Intl.Collator(undefined, { numeric: true });

/** The one order of teams and people: U8, U9, U10. */
export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);

/** The players whose name or position holds every word of `query`, in order of name. */
export function searchPlayers(players: readonly Player[], query: string): Player[] {
  const matches = matcherFor(query);
  return players.filter(({ name, position }) => matches(`${name} ${position ?? ''}`)).sort(byName);
}
