import { isIncident } from './action';
import type { Clock } from './clock';
import { periodLengthMs, type MatchFormat } from './format';
import { elapsedAt, type Period } from './period';
import type { Moment, TimelineEntry } from './timeline';

/** A period that runs this far past its length and its last incident has a forgotten clock. */
const OVERRUN_MS = 5 * 60_000;

export interface TimedPeriod extends Period {
  /** How much of it counts if its clock turns out to have been forgotten. */
  vouchedMs: number;
}

export function timePeriods(
  periods: readonly Period[],
  timeline: readonly TimelineEntry[],
  clock: Clock,
  format: MatchFormat,
): TimedPeriod[] {
  const lastIncidents = new Map(
    timeline
      .filter(({ action, fault }) => isIncident(action.type) && !fault)
      .map(({ period, elapsedMs }) => [period, elapsedMs]),
  );
  return periods.map((period, index) => {
    const number = index + 1;
    const lengthMs = periodLengthMs(format, number);
    // A match that was ended with no break tapped has all its remaining periods in this one.
    const isLast = clock.phase === 'finished' && number === periods.length;
    const remaining = isLast ? format.periods - index : 1;
    const spanned = remaining > 1 ? Math.round(elapsedAt(period, period.to) / lengthMs) : 1;
    const scheduledMs = lengthMs * Math.max(1, Math.min(spanned, remaining));
    const vouchedMs = Math.max(scheduledMs, period.correctedMs, lastIncidents.get(number) ?? 0);
    return { ...period, vouchedMs: period.setLengthMs ?? vouchedMs };
  });
}

export function hasOverrun(period: TimedPeriod, now: number): boolean {
  return elapsedAt(period, period.to < Infinity ? period.to : now) > period.vouchedMs + OVERRUN_MS;
}

/** How much of the period counts towards minutes. */
export function countedMs(period: TimedPeriod, now: number): number {
  if (hasOverrun(period, now)) return period.vouchedMs;
  return elapsedAt(period, period.to < Infinity ? period.to : now);
}

/** The playing time of the whole match so far. */
export function playedMs(periods: readonly TimedPeriod[], now: number): number {
  return periods.reduce((total, period) => total + countedMs(period, now), 0);
}

/** The playing time from kick-off to that moment. */
export function playedBy(
  periods: readonly TimedPeriod[],
  { period, elapsedMs }: Pick<Moment, 'period' | 'elapsedMs'>,
): number {
  const played = periods[period - 1];
  const most = played && played.to < Infinity ? countedMs(played, played.to) : Infinity;
  return playedMs(periods.slice(0, period - 1), Infinity) + Math.min(elapsedMs, most);
}
