/** What a run should come to, worked out from the coaches' taps with none of the product's rules. */

export interface ModelTap {
  id: string;
  type: string;
  side: 'us' | 'them';
  at: number;
  deviceId: string;
  targetActionId?: string;
  twinIds?: string[];
  playerOffId?: string;
  playerOnId?: string;
}

const POINTS: Record<string, number> = { try: 5, penalty: 3, dropGoal: 3, penaltyTry: 7 };
const TWINS_WITHIN_MS = 30_000;

/** Like taps from different phones, close together, are one event. Undone taps join last. */
function eventsOf(taps: ModelTap[], isUndone: (tap: ModelTap) => boolean): ModelTap[][] {
  const events: [ModelTap, ...ModelTap[]][] = [];
  for (const tap of [...taps.filter((each) => !isUndone(each)), ...taps.filter(isUndone)]) {
    const event = events.find(
      (others) =>
        (['type', 'side', 'playerOffId', 'playerOnId'] as const).every(
          (field) => others[0][field] === tap[field],
        ) &&
        Math.abs(others[0].at - tap.at) <= TWINS_WITHIN_MS &&
        others.every(({ deviceId }) => deviceId !== tap.deviceId),
    );
    if (event) event.push(tap);
    else events.push([tap]);
  }
  return events;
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
  const events = eventsOf(taps, isUndone).filter((event) => !event.every(isUndone));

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

/** The refusals that the rules allow an honest coach to meet. Every other write must be taken. */
export const allowedRefusals: Record<string, string[]> = {
  'windows update': ['forbidden', 'outOfDate', 'sealed', 'invalid'],
  'seals insert': ['forbidden', 'outOfDate', 'sealed', 'invalid'],
  'seals update': ['forbidden', 'orphaned'],
  'seals restore': ['sealed'],
};
