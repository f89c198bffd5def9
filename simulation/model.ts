/** What a run should come to, worked out from the coaches' taps with none of the product's rules. */

export interface ModelTap {
  id: string;
  type: string;
  side: 'us' | 'them';
  at: number;
  deviceId: string;
  targetActionId?: string;
  twinIds?: string[];
  /** The latest tap that its phone held from each other phone. */
  seenIds?: string[];
  playerOffId?: string;
  playerOnId?: string;
}

const POINTS: Record<string, number> = { try: 5, penalty: 3, dropGoal: 3, penaltyTry: 7 };
const TWINS_WITHIN_MS = 30_000;
const UNSEEN_WITHIN_MS = 120_000;

type ModelEvent = [ModelTap, ...ModelTap[]];

const gap = (a: ModelTap, b: ModelTap): number => Math.abs(a.at - b.at);

/**
 * Like taps from different phones, close together, are one event. Undone taps join last. Given the
 * tries, two kicks are not one if either coach knew of the other's try and named another.
 */
function eventsOf(
  taps: ModelTap[],
  isUndone: (tap: ModelTap) => boolean,
  tries: ModelTap[][] = [],
): ModelTap[][] {
  const wasSeen = (a: ModelTap, b: ModelTap): boolean => {
    const [first, second] = a.at < b.at ? [a, b] : [b, a];
    const held = taps.filter(({ id }) => second.seenIds?.includes(id));
    return held.some(({ deviceId, at }) => deviceId === first.deviceId && at >= first.at);
  };
  const isLike = ([first]: ModelEvent, tap: ModelTap): boolean =>
    (['type', 'side', 'playerOffId', 'playerOnId'] as const).every(
      (key) => first[key] === tap[key],
    );
  const hasPhone = (event: ModelEvent, tap: ModelTap): boolean =>
    event.some(({ deviceId }) => deviceId === tap.deviceId);
  const tryOf = ({ targetActionId }: ModelTap): ModelTap[] =>
    tries
      .find((event) => event.some(({ id }) => id === targetActionId))
      ?.filter((tap) => !isUndone(tap)) ?? [];
  const namesAnotherTry = (kick: ModelTap, other: ModelTap): boolean =>
    kick.type === 'conversion' &&
    tryOf(kick).length > 0 &&
    tryOf(kick)[0] !== tryOf(other)[0] &&
    tryOf(other).some(
      (tap) => tap.at < kick.at && (tap.deviceId === kick.deviceId || wasSeen(tap, kick)),
    );
  const canJoin = (event: ModelEvent, tap: ModelTap): boolean =>
    isLike(event, tap) &&
    !hasPhone(event, tap) &&
    !event.some((other) => namesAnotherTry(tap, other) || namesAnotherTry(other, tap)) &&
    gap(event[0], tap) <= (wasSeen(event[0], tap) ? TWINS_WITHIN_MS : UNSEEN_WITHIN_MS);

  const events: ModelEvent[] = [];
  const join = (tap: ModelTap): unknown =>
    events.find((event) => canJoin(event, tap))?.push(tap) ?? events.push([tap]);
  taps.filter((tap) => !isUndone(tap)).forEach(join);

  // A second tap then goes to the nearest event that will have it, without passing its own phone's.
  for (const event of events.toReversed()) {
    for (const tap of event.slice(1)) {
      const later = events.slice(events.indexOf(event) + 1).filter((other) => isLike(other, tap));
      const own = later.findIndex((other) => hasPhone(other, tap));
      const open = later.slice(0, own < 0 ? undefined : own).filter((other) => canJoin(other, tap));
      const [nearest] = [event, ...open].sort((a, b) => gap(a[0], tap) - gap(b[0], tap));
      if (nearest !== event) nearest?.push(...event.splice(event.indexOf(tap), 1));
    }
  }
  taps.filter(isUndone).forEach(join);

  const place = (event: ModelTap[]): number =>
    taps.findIndex((tap) => event.includes(tap) && !isUndone(tap));
  return events
    .map((event) => taps.filter((tap) => event.includes(tap)))
    .sort((a, b) => place(a) - place(b));
}

export function modelMatch(
  log: ModelTap[],
  starters: string[],
): { score: { us: number; them: number }; lineup: string[] } {
  const taps = [...log].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const undoneIds = taps.flatMap(({ type, targetActionId, twinIds = [] }) =>
    type === 'undo' ? [targetActionId, ...twinIds] : [],
  );
  const isUndone = ({ id }: ModelTap): boolean => undoneIds.includes(id);
  const events = eventsOf(taps, isUndone, eventsOf(taps, isUndone)).filter(
    (event) => !event.every(isUndone),
  );

  const score = { us: 0, them: 0 };
  const lineup = [...starters];
  const converted = new Set<ModelTap[]>();
  for (const event of events) {
    const standing = event.filter((tap) => !isUndone(tap));
    for (const { type, side, playerOffId = '', playerOnId = '' } of standing.slice(0, 1)) {
      score[side] += POINTS[type] ?? 0;
      if (type === 'sub' && lineup.includes(playerOffId) && !lineup.includes(playerOnId)) {
        lineup[lineup.indexOf(playerOffId)] = playerOnId;
      }
      if (type !== 'conversion') continue;
      const itsTry = standing
        .map((tap) => events.find((other) => other.some(({ id }) => id === tap.targetActionId)))
        .find((named) => named && !converted.has(named));
      if (!itsTry) continue;
      converted.add(itsTry);
      score[side] += 2;
    }
  }
  return { score, lineup };
}

/** The mean, halves rounding up. */
export function modelDefaultBand(bands: number[]): number {
  return Math.floor(bands.reduce((sum, band) => sum + band) / bands.length + 0.5);
}
