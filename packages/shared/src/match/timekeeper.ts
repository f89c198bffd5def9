import { isIncident, type MatchAction } from './action';
import { isInPlay, type Clock, type ClockKind, type Phase } from './clock';
import { MAX_PERIODS, periodLengthMs, periodStartMs, type MatchFormat } from './format';
import { isAdded, isLegacy, type Log } from './log';
import {
  dropIdleTime,
  elapsedAt,
  endPeriod,
  fillStoppage,
  instantOf,
  moveStart,
  newPeriod,
  splitPeriod,
  stopClock,
  type Period,
} from './period';
import { isScore } from './scoring';

/** A colleague's tap this soon after a pause may be of the incident that stopped play. */
const PAUSE_GRACE_MS = 30_000;

/** How many incidents back a correction looks for the stoppage. */
const RECENT_INCIDENTS = 20;

/** Runs the clock through a log. Each step says whether its action changed anything. */
export class Timekeeper {
  readonly periods: Period[] = [];
  /** The clock actions that stand and changed nothing. */
  readonly idle = new Set<string>();
  private phase: Phase = 'scheduled';
  private since = 0;
  private hasScore = false;
  private readonly incidents: number[] = [];
  private readonly live: MatchAction[];

  constructor(
    private readonly log: Log,
    private readonly format: MatchFormat,
  ) {
    this.live = log.taps.filter((tap) => !isAdded(tap));
    for (const tap of this.live) {
      const stands = log.stands(tap);
      if (isIncident(tap.type)) this.incidents.push(tap.createdAt);
      if (isScore(tap.type)) {
        this.hasScore ||= stands;
        // Undoing the score that started the clock leaves the clock running.
        if (this.phase === 'scheduled' && (stands || !isLegacy(tap))) this.open(tap.createdAt);
      } else if (tap.clockKind && stands) {
        const wasOver = this.isOver();
        if (!this.step(tap.clockKind, tap)) this.idle.add(tap.id);
        // A later repair does not move full time, which the live link's expiry counts from.
        else if (!(wasOver && this.isOver())) this.since = tap.createdAt;
      }
    }
  }

  get clock(): Clock {
    const { phase, format, periods, current } = this;
    const since = Math.max(this.since, current?.from ?? 0);
    const period = Math.max(1, periods.length);
    const displayMs = periodStartMs(format, period) + (current ? elapsedAt(current, since) : 0);
    return { phase, period, periodCount: format.periods, displayMs, since };
  }

  finish(at: number): void {
    if (this.phase === 'finished') return;
    this.close('finished', at);
    this.since = Math.max(this.since, at);
  }

  private get current(): Period | undefined {
    return this.periods[this.periods.length - 1];
  }

  private isOver(): boolean {
    return this.phase === 'finished';
  }

  private step(kind: ClockKind, tap: MatchAction): boolean {
    const { phase, periods, current } = this;
    const { id, createdAt: at } = tap;
    if (kind === 'start') return phase === 'scheduled' && this.open(at, id);
    if (kind === 'end') return phase !== 'finished' && this.close('finished', at, id);
    if (!current) return false;

    // A phone that is a period behind must not stop or move the clock of this one.
    const number = tap.period ?? (kind === 'halfTime' ? 1 : periods.length);
    const isOfThisPlay = number === periods.length && isInPlay({ phase });
    switch (kind) {
      case 'pause':
        if (!isOfThisPlay || phase === 'paused' || this.isOverruled(tap)) return false;
        stopClock(current, at);
        this.phase = 'paused';
        return true;
      case 'halfTime':
        return isOfThisPlay && number < MAX_PERIODS && this.close('break', at, id);
      case 'resume':
        if (!isOfThisPlay) return this.startNext(tap, current);
        if (phase === 'running') return false;
        current.runs.push({ from: Math.max(at, current.from), to: Infinity });
        this.phase = 'running';
        return true;
      case 'correct':
        return isOfThisPlay && this.correct(current, this.elapsedNamed(tap, number), at);
      case 'reset':
        if (this.hasScore || phase === 'finished') return false;
        periods.length = 0;
        this.phase = 'scheduled';
        return true;
      default:
        return this.repair(kind, tap, number);
    }
  }

  private open(at: number, tapId?: string): true {
    this.periods.push(newPeriod(at, tapId));
    this.phase = 'running';
    return true;
  }

  private close(phase: Phase, at: number, tapId?: string): true {
    if (this.current && isInPlay({ phase: this.phase })) {
      endPeriod(this.current, at);
      this.current.closedBy = tapId;
    }
    this.phase = phase;
    return true;
  }

  private startNext({ id, period, createdAt, startedAt }: MatchAction, last: Period): boolean {
    const next = this.periods.length + 1;
    if ((period ?? next) !== next) return false;
    const from = Math.max(last.to, Math.min(startedAt ?? createdAt, createdAt));
    if (this.phase === 'break') return this.open(from, id);
    if (!this.isOver() || period === undefined) return false;
    if (next > this.format.periods) return this.open(from, id);
    if (startedAt === undefined) return false;
    // The match was ended in what its clock took for a break, so this period ran until then.
    return from < this.since && this.open(from, id) && this.close('finished', this.since);
  }

  /** Nobody who knew of the pause ended it, and a colleague who did not went on recording. */
  private isOverruled(pause: MatchAction): boolean {
    let playedOn = false;
    let pausedAgain = false;
    for (const tap of this.live.slice(this.live.indexOf(pause) + 1)) {
      if (!this.log.stands(tap)) continue;
      if (!this.log.hadSeen(pause, tap)) {
        playedOn ||= tap.createdAt - pause.createdAt > PAUSE_GRACE_MS;
      } else if (tap.clockKind && !pausedAgain) {
        if (tap.clockKind === 'resume' && tap.period === pause.period) return false;
        pausedAgain = tap.clockKind !== 'correct';
      }
    }
    return playedOn;
  }

  private elapsedNamed({ atSec }: MatchAction, number: number): number {
    return atSec * 1000 - periodStartMs(this.format, number);
  }

  private correct(period: Period, elapsedMs: number, at: number): boolean {
    if (elapsedMs < 0) return false;
    const missedMs = elapsedMs - elapsedAt(period, at);
    if (missedMs < 0) dropIdleTime(period, -missedMs, this.incidents.slice(-RECENT_INCIDENTS), at);
    else {
      const earlyMs = fillStoppage(period, missedMs, at);
      this.setStart(this.periods.length, period, period.from - period.leadMs - earlyMs);
    }
    period.correctedMs = elapsedMs;
    return true;
  }

  /** An earlier start takes over from the period before only what that one overran. */
  private setStart(number: number, period: Period, start: number): void {
    const before = this.periods[number - 2];
    if (!before) return moveStart(period, start, -Infinity);
    const keptMs = Math.max(periodLengthMs(this.format, number - 1), before.correctedMs);
    const kept = instantOf(before, before.setLengthMs ?? keptMs);
    moveStart(period, start, Math.max(before.from, Math.min(before.to, kept)));
    if (period.from < before.to) endPeriod(before, period.from);
  }

  private repair(kind: ClockKind, tap: MatchAction, number: number): boolean {
    const { periods, format } = this;
    const period = periods[number - 1];
    if (!period) return false;
    const start = Math.min(tap.startedAt ?? Infinity, tap.createdAt);
    if (kind === 'setStart') {
      this.setStart(number, period, start);
      return true;
    }

    const lengthMs = this.elapsedNamed(tap, number);
    if (lengthMs < 0) return false;
    if (kind === 'setEnd') {
      if (period.to === Infinity) {
        const at = Math.min(instantOf(period, lengthMs), tap.createdAt);
        this.close(number < format.periods ? 'break' : 'finished', at, tap.id);
      }
      period.setLengthMs = lengthMs;
      return true;
    }

    if (start <= period.from || start >= period.to || periods.length >= MAX_PERIODS) return false;
    periods.splice(number, 0, { ...splitPeriod(period, lengthMs, start), openedBy: tap.id });
    return true;
  }
}
