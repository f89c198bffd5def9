/** Real time through which the clock ran. `to` is Infinity while it still does. */
interface Run {
  from: number;
  to: number;
}

/** One period of a match: how real time maps to the playing time since its kick-off. */
export interface Period {
  from: number;
  /** Infinity until it ends. */
  to: number;
  runs: Run[];
  /** Playing time from before `from`, where a correction left no room for it after the last period. */
  leadMs: number;
  /** Its length, where a coach has set that afterwards. */
  setLengthMs?: number;
  /** The playing time that it was last corrected to. */
  correctedMs: number;
  /** The clock actions that began and ended it. */
  openedBy?: string;
  closedBy?: string;
}

export function newPeriod(from: number, openedBy?: string): Period {
  return {
    from,
    to: Infinity,
    runs: [{ from, to: Infinity }],
    leadMs: 0,
    correctedMs: 0,
    openedBy,
  };
}

export function elapsedAt({ runs, leadMs, setLengthMs, to }: Period, instant: number): number {
  if (setLengthMs !== undefined && instant >= to) return setLengthMs;
  let ms = leadMs;
  for (const run of runs) ms += Math.max(0, Math.min(run.to, instant) - run.from);
  return Math.min(ms, setLengthMs ?? Infinity);
}

/** The first instant with that much playing time, or the last at which the clock ran. */
export function instantOf({ runs, leadMs, from }: Period, elapsedMs: number): number {
  let left = Math.max(0, elapsedMs - leadMs);
  for (const run of runs) {
    if (left <= run.to - run.from) return run.from + left;
    left -= run.to - run.from;
  }
  return runs[runs.length - 1]?.to ?? from;
}

/** Takes that stretch of real time out of the playing time. */
export function stopClock(period: Period, from: number, to = Infinity): void {
  period.runs = period.runs.flatMap((run) => [
    ...(run.from < from ? [{ from: run.from, to: Math.min(run.to, from) }] : []),
    ...(run.to > to ? [{ from: Math.max(run.from, to), to: run.to }] : []),
  ]);
}

export function endPeriod(period: Period, at: number): void {
  period.to = Math.max(period.from, at);
  stopClock(period, at);
}

/** Moves the kick-off, though not to before `earliest`. */
export function moveStart(period: Period, start: number, earliest: number): void {
  const from = Math.min(Math.max(start, earliest), period.to);
  if (from < period.from) period.runs.unshift({ from, to: period.from });
  else stopClock(period, -Infinity, from);
  period.leadMs = Math.max(0, from - start);
  period.from = from;
}

/** A coach's correction is rough, so a stoppage this much of it is taken to be its cause. */
const CAUSE_SHARE = 0.5;

/**
 * Puts playing time that the clock missed into the latest stoppage that can explain it, as when Resume
 * was tapped late. Returns what is left over.
 */
export function fillStoppage({ runs }: Period, missedMs: number, now: number): number {
  for (let index = runs.length - 1; index >= 0; index--) {
    const [run, next] = [runs[index], runs[index + 1]];
    const filledMs = run ? Math.min(missedMs, (next?.from ?? now) - run.to) : 0;
    if (!run || filledMs < missedMs * CAUSE_SHARE) continue;
    if (next) next.from -= filledMs;
    else run.to += filledMs;
    return missedMs - filledMs;
  }
  return missedMs;
}

/**
 * Takes out time that was not played: from the latest spell between `taps` that can explain it, since
 * nothing happens in a stoppage, or else from the end.
 */
export function dropIdleTime(period: Period, excessMs: number, taps: number[], now: number): void {
  const marks = [0, ...[...taps, now].map((instant) => elapsedAt(period, instant))];
  const spellEnds = marks.filter(
    (ms, index) => ms - (marks[index - 1] ?? ms) >= excessMs * CAUSE_SHARE,
  );
  const toMs = Math.max(excessMs, spellEnds.pop() ?? elapsedAt(period, now));
  const fromLead = Math.max(0, Math.min(toMs, period.leadMs) - (toMs - excessMs));
  stopClock(period, instantOf(period, toMs - excessMs), instantOf(period, toMs));
  period.leadMs -= fromLead;
}

/** Ends the period at that playing time, and returns what ran from `restart` as the next one. */
export function splitPeriod(period: Period, lengthMs: number, restart: number): Period {
  const next = { ...period, from: restart, leadMs: 0, correctedMs: 0, setLengthMs: undefined };
  stopClock(next, -Infinity, restart);
  endPeriod(period, Math.min(instantOf(period, lengthMs), restart));
  Object.assign(period, { setLengthMs: lengthMs, closedBy: undefined });
  return next;
}
