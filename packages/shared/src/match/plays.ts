import { entryOf } from '../collections/group-by';
import { isKickAfterTry, type MatchAction, type Tap } from './action';
import { byStamp, isAdded, isLegacy, type Log } from './log';
import { isCard } from './scoring';

/** Like taps from two phones this close are one event. */
const SAME_WITHIN_MS = 30_000;
/** And this close, if the later phone had not seen the other's. */
export const UNSEEN_WITHIN_MS = 120_000;

/** No real match comes near these. They keep the work on a freak log in step with its length. */
const MAX_CANDIDATES = 30;
const MAX_PHONES_IN_PLAY = 30;

/** One thing that happened on the pitch, however many phones recorded it. */
export interface Play {
  /** The earliest tap that stands or, if all were undone, the earliest. */
  action: MatchAction;
  standing: MatchAction[];
  undone: MatchAction[];
}

export function tapsOf(play: Play): MatchAction[] {
  return [...play.standing, ...play.undone];
}

/** Equal for taps of the same kind for the same side, and for subs of the same players. */
export function likenessOf(
  tap: Pick<Tap, 'type' | 'side' | 'kick' | 'playerOffId' | 'playerOnId'>,
): string {
  const detail = tap.type === 'sub' ? `${tap.playerOffId}/${tap.playerOnId}` : tap.kick;
  return `${tap.type}/${tap.side}/${detail}`;
}

/** Coaches can disagree on a scorer, but cards for two players are two cards. */
export function couldBeOne(a: MatchAction, b: MatchAction, log: Log): boolean {
  if (a.deviceId === b.deviceId) return false;
  if (!isCard(a.type)) return true;
  const [first, second] = [log.playerOf([a]), log.playerOf([b])];
  return first === second || ((!first || !second) && !(isLegacy(a) && isLegacy(b)));
}

/** Whether the kick's phone knew of the try that the other kick names, and named another. */
function namesAnotherTry(
  kick: MatchAction,
  other: MatchAction,
  tries: ReadonlyMap<string, Play>,
  log: Log,
): boolean {
  const [own, theirs] = [kick, other].map(({ targetActionId = '' }) => tries.get(targetActionId));
  if (!own?.standing.length || !theirs || own === theirs) return false;
  return theirs.standing.some((tap) => byStamp(tap, kick) < 0 && log.hadSeen(tap, kick));
}

/** Pairs the taps of one likeness. Each group's first tap is the one that the others must be near. */
class Pairing {
  readonly groups: [MatchAction, ...MatchAction[]][] = [];
  /** When each group's first tap happened. */
  private readonly times: number[] = [];

  constructor(
    private readonly log: Log,
    private readonly timeOf: (tap: MatchAction) => number,
    /** The play of each tap that a conversion can name. */
    private readonly tries: ReadonlyMap<string, Play>,
  ) {}

  /** Joining the earliest group that will have it leaves the fewest taps over. */
  add(tap: MatchAction): void {
    const at = this.timeOf(tap);
    const group = this.groups
      .filter((_, index) => Math.abs((this.times[index] ?? 0) - at) <= UNSEEN_WITHIN_MS)
      .slice(-MAX_CANDIDATES)
      .find((each) => this.accepts(each, tap));
    if (group) return void group.push(tap);
    this.groups.push([tap]);
    this.times.push(at);
  }

  /** Where a phone missed one of two events, moves its tap on to the one that it fits better. */
  refine(): void {
    const { groups } = this;
    for (let index = groups.length - 2; index >= 0; index--) {
      for (const tap of groups[index]?.slice(1) ?? []) {
        if (!isLegacy(tap)) this.moveOn(tap, index);
      }
    }
  }

  /** Joins the groups that a coach has said are one event. */
  joinAsTold(): void {
    const byAnswer = new Map<MatchAction, MatchAction[]>();
    for (const group of [...this.groups]) {
      const answers = group.flatMap((tap) => this.log.countingOf(tap) ?? []);
      const joins = answers.filter(({ type }) => type === 'countOnce');
      const earlier = joins.map((answer) => byAnswer.get(answer)).find(Boolean);
      earlier?.push(...group);
      if (earlier) this.groups.splice(this.groups.indexOf(group), 1);
      for (const answer of joins) byAnswer.set(answer, earlier ?? group);
    }
  }

  private moveOn(tap: MatchAction, index: number): void {
    const [home, ...later] = this.groups.slice(index, index + MAX_CANDIDATES);
    if (!home) return;
    let best = home;
    for (const group of later) {
      const passesOwnTap = group.some(({ deviceId }) => deviceId === tap.deviceId);
      if (passesOwnTap || this.timeOf(group[0]) - this.timeOf(tap) > UNSEEN_WITHIN_MS) break;
      const fitsBetter = this.distance(group[0], tap) < this.distance(best[0], tap);
      if (fitsBetter && this.accepts(group, tap)) best = group;
    }
    if (best !== home) best.push(...home.splice(home.indexOf(tap), 1));
  }

  /** Naming the same player counts for more than any gap in time. */
  private distance(a: MatchAction, b: MatchAction): number {
    const [first, second] = [this.log.playerOf([a]), this.log.playerOf([b])];
    const naming = first && second ? (first === second ? -1 : 1) : 0;
    return naming * 2 * UNSEEN_WITHIN_MS + Math.abs(this.timeOf(a) - this.timeOf(b));
  }

  private accepts(group: [MatchAction, ...MatchAction[]], tap: MatchAction): boolean {
    const { log, tries } = this;
    const [first] = group;
    const gap = Math.abs(this.timeOf(tap) - this.timeOf(first));
    if (gap > UNSEEN_WITHIN_MS || group.length >= MAX_PHONES_IN_PLAY) return false;

    const isApart = (each: MatchAction): boolean => log.countingOf(each)?.type === 'countBoth';
    if (isApart(tap) || (isApart(first) && !log.stands(tap))) return false;
    const isOld = isLegacy(tap) && isLegacy(first);
    if (isOld && (isAdded(tap) || isAdded(first))) return false;
    const isOfAnotherTry = (other: MatchAction): boolean =>
      namesAnotherTry(tap, other, tries, log) || namesAnotherTry(other, tap, tries, log);
    if (!isOld && isKickAfterTry(tap) && group.some(isOfAnotherTry)) return false;
    const isNear = gap <= SAME_WITHIN_MS || !log.hadSeen(first, tap);
    return isNear && group.every((other) => couldBeOne(other, tap, log));
  }
}

/**
 * Takes like taps from different phones as one play. `timeOf` gives when each happened.
 *
 * Standing taps are paired first. Otherwise a coach who tapped, undid and tapped again would have
 * the colleague's tap paired with the undone one, and the score would count twice.
 */
export function pairTaps(
  taps: readonly MatchAction[],
  log: Log,
  timeOf: (tap: MatchAction) => number,
): Play[] {
  const inOrder = (a: MatchAction, b: MatchAction): number =>
    timeOf(a) - timeOf(b) || byStamp(a, b);
  const alike = new Map<string, MatchAction[]>();
  for (const tap of [...taps].sort(inOrder)) entryOf(alike, likenessOf(tap), () => []).push(tap);

  const tries = new Map<string, Play>();
  const kicksLast = [...alike.values()].sort(
    (a, b) => Number(a.some(isKickAfterTry)) - Number(b.some(isKickAfterTry)),
  );
  return kicksLast.flatMap((like) => {
    const pairing = new Pairing(log, timeOf, tries);
    for (const tap of like) if (log.stands(tap)) pairing.add(tap);
    pairing.refine();
    for (const tap of like) if (!log.stands(tap)) pairing.add(tap);
    pairing.joinAsTold();
    return pairing.groups.map((group) => {
      group.sort(inOrder);
      const standing = group.filter((tap) => log.stands(tap));
      const undone = group.filter((tap) => !log.stands(tap));
      const play = { action: standing[0] ?? group[0], standing, undone };
      for (const { id, type } of group) if (type === 'try') tries.set(id, play);
      return play;
    });
  });
}
