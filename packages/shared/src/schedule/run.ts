import { z } from 'zod';
import { MINUTE_MS } from './local-time';
import type { Block, Drill } from './session';

const progressSchema = z.object({
  /** Null once the last drill is done. */
  drillId: z.string().nullable(),
  addedMinutes: z.number(),
  /** Time spent on this drill up to its latest pause. */
  spentMs: z.number(),
});

/** Where a run sheet stands. It holds times rather than a count, so it is right after a restart. */
export const runSchema = progressSchema.extend({
  /** Null while paused. */
  runningSince: z.number().nullable(),
  pausedAt: z.number().optional(),
  /** The drills that are behind, each as it was left. */
  passed: z.array(progressSchema).default([]),
  /** The drill that Previous left, and when. */
  ahead: progressSchema.extend({ leftAt: z.number() }).optional(),
});
export type Run = z.infer<typeof runSchema>;

/** A run that has overrun or been paused for this long was a try-out, or was left behind. */
const ABANDONED_MS = 60 * MINUTE_MS;

function waitingAt(drill: Drill | undefined, passed: Run['passed']): Run {
  return { drillId: drill?.id ?? null, addedMinutes: 0, spentMs: 0, runningSince: null, passed };
}

function spentAt({ spentMs, runningSince }: Run, now: number): number {
  return spentMs + Math.max(0, now - (runningSince ?? now));
}

export function paused(run: Run, now: number): Run {
  return { ...run, spentMs: spentAt(run, now), runningSince: null, pausedAt: now };
}

export function resumed(run: Run, now: number): Run {
  return { ...run, runningSince: run.runningSince ?? now };
}

/** A drill that has overrun gets a whole minute from now. */
export function withExtraMinute(run: Run, drill: Drill, now: number): Run {
  const overMs = Math.max(0, -timeLeft(run, drill, now).leftMs);
  return { ...run, addedMinutes: run.addedMinutes + 1, spentMs: run.spentMs - overMs };
}

/** `leftMs` goes below zero: a drill ends when the coach says so. */
export function timeLeft(run: Run, drill: Drill, now: number): { leftMs: number; ofMs: number } {
  const ofMs = (drill.minutes + run.addedMinutes) * MINUTE_MS;
  return { leftMs: ofMs - spentAt(run, now), ofMs };
}

export interface RunPlace {
  run: Run;
  block: Block;
  drill: Drill;
  previous: Drill | undefined;
  next: Drill | undefined;
  number: number;
  count: number;
}

function progressOf(run: Run, now: number): Run['passed'][number] {
  return { drillId: run.drillId, addedMinutes: run.addedMinutes, spentMs: spentAt(run, now) };
}

/** After a Previous by mistake, which was the shorter stay, the drill goes on where it was left. */
export function movedOn({ run, next }: RunPlace, now: number): Run {
  const others = run.passed.filter(({ drillId }) => drillId !== run.drillId);
  const fresh = waitingAt(next, [...others, progressOf(run, now)]);
  if (run.ahead?.drillId !== fresh.drillId) return resumed(fresh, now);
  const { leftAt, ...left } = run.ahead;
  return resumed(now - leftAt < left.spentMs ? { ...fresh, ...left } : fresh, now);
}

/** Takes an earlier drill up where it was left, so that a Next by mistake costs nothing. */
export function movedBack(run: Run, drill: Drill, now: number): Run {
  const left = run.passed.find(({ drillId }) => drillId === drill.id);
  const others = run.passed.filter((each) => each !== left);
  const ahead = { ...progressOf(run, now), leftAt: now };
  return resumed({ ...waitingAt(drill, others), ...left, ahead }, now);
}

function isAbandoned(run: Run, drill: Drill | undefined, now: number): boolean {
  if (run.runningSince === null) return now - (run.pausedAt ?? now) > ABANDONED_MS;
  const overMs = drill ? -timeLeft(run, drill, now).leftMs : now - run.runningSince;
  return overMs > ABANDONED_MS;
}

/** A run whose drill has left the plan waits at the drill that took its place. */
function runIn(drills: Drill[], stored: Run | undefined, now: number): Run {
  const drill = drills.find(({ id }) => id === stored?.drillId);
  if (!stored || isAbandoned(stored, drill, now)) return waitingAt(drills[0], []);
  if (drill || stored.drillId === null) return stored;
  const passedIds = new Set(stored.passed.map(({ drillId }) => drillId));
  const index = drills.map(({ id }) => passedIds.has(id)).lastIndexOf(true) + 1;
  return waitingAt(drills[index], stored.passed);
}

/** Undefined once the last drill is done, or where there is none. */
export function placeOf(
  blocks: readonly Block[],
  stored: Run | undefined,
  now: number,
): RunPlace | undefined {
  const steps = blocks.flatMap((block) => block.drills.map((drill) => ({ block, drill })));
  const drills = steps.map(({ drill }) => drill);
  const run = runIn(drills, stored, now);
  const index = drills.findIndex(({ id }) => id === run.drillId);
  const step = steps[index];
  const [previous, next] = [drills[index - 1], drills[index + 1]];
  return step && { ...step, run, previous, next, number: index + 1, count: steps.length };
}

export function hasBegun({ run, number }: RunPlace): boolean {
  return number > 1 || run.runningSince !== null || run.spentMs > 0;
}
