import { entryOf } from '../collections/group-by';
import { targetsOf, type MatchAction, type Tap } from './match-action';

export const TWIN_WINDOW_MS = 30_000;

/** One thing that happened on the pitch, however many phones recorded it. */
export interface Play {
  /** The earliest tap that stands or, if all were undone, the earliest. */
  action: MatchAction;
  standing: MatchAction[];
  undone: MatchAction[];
}

export function byStamp(a: MatchAction, b: MatchAction): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : Number(a.id > b.id));
}

export function tapsOf(play: Play): MatchAction[] {
  return [...play.standing, ...play.undone];
}

/** Equal for taps of the same kind, for the same side and players. */
export function likenessOf(tap: Pick<Tap, 'type' | 'side' | 'playerOffId' | 'playerOnId'>): string {
  return `${tap.type}/${tap.side}/${tap.playerOffId}/${tap.playerOnId}`;
}

function canJoin(play: Play, tap: MatchAction): boolean {
  return (
    Math.abs(tap.createdAt - play.action.createdAt) <= TWIN_WINDOW_MS &&
    tapsOf(play).every((other) => other.deviceId !== tap.deviceId)
  );
}

/**
 * Takes like taps from different phones as one play, and applies undo and "count both".
 *
 * Standing taps are matched first. Otherwise a coach who tapped, undid and tapped again would have
 * the colleague's tap matched with the undone one, and the score would count twice.
 */
export function playsOf(actions: readonly MatchAction[]): Play[] {
  const log = [...new Map(actions.map((action) => [action.id, action])).values()].sort(byStamp);
  const namedBy = (type: Tap['type']): Set<string> =>
    new Set(log.filter((action) => action.type === type).flatMap(targetsOf));
  const undone = namedBy('undo');
  const apart = namedBy('countBoth');
  const taps = log.filter(({ type }) => type !== 'undo' && type !== 'countBoth');

  const plays: Play[] = [];
  const livePlays = new Map<string, Play[]>();

  function place(tap: MatchAction, list: 'standing' | 'undone'): void {
    // Whether a clock tap repeats another depends on the clock, so the timeline decides that.
    const canHaveTwin = !tap.half && tap.type !== 'clock';
    const like = canHaveTwin ? entryOf(livePlays, likenessOf(tap), () => []) : [];
    const accepts = (play: Play): boolean =>
      canJoin(play, tap) && (list === 'standing' || !apart.has(play.action.id));
    let play = apart.has(tap.id) ? undefined : like.find(accepts);
    if (!play) {
      play = { action: tap, standing: [], undone: [] };
      like.push(play);
      plays.push(play);
    }
    play[list].push(tap);
  }

  for (const tap of taps) if (!undone.has(tap.id)) place(tap, 'standing');
  for (const tap of taps) if (undone.has(tap.id)) place(tap, 'undone');
  return plays.sort((a, b) => byStamp(a.action, b.action));
}
