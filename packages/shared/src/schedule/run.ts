import { z } from 'zod';
import { MINUTE_MS } from './local-time';
import type { Block, Drill } from './session';

/** Where a run sheet stands. It holds times rather than a count, so it is right after a restart. */
export const runSchema = z.object({
  /** Null once the last drill is done. */
  drillId: z.string().nullable(),
  addedMinutes: z.number(),
  /** Time spent on this drill up to its latest pause. */
  spentMs: z.number(),
  /** Null while paused. */
  runningSince: z.number().nullable(),
});
export type Run = z.infer<typeof runSchema>;

export function runFrom(drill: Drill | undefined, now: number): Run {
  return { drillId: drill?.id ?? null, addedMinutes: 0, spentMs: 0, runningSince: now };
}

function spentAt({ spentMs, runningSince }: Run, now: number): number {
  return spentMs + Math.max(0, now - (runningSince ?? now));
}

export function paused(run: Run, now: number): Run {
  return { ...run, spentMs: spentAt(run, now), runningSince: null };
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
  next: Drill | undefined;
  number: number;
  count: number;
}

/** A run that has not begun, or whose drill has left the plan, waits at the first drill. */
export function placeOf(blocks: readonly Block[], stored: Run | undefined): RunPlace | undefined {
  if (stored?.drillId === null) return undefined;
  const steps = blocks.flatMap((block) => block.drills.map((drill) => ({ block, drill })));
  const found = steps.findIndex(({ drill }) => drill.id === stored?.drillId);
  const index = Math.max(0, found);
  const step = steps[index];
  if (!step) return undefined;
  const run = stored && found >= 0 ? stored : paused(runFrom(step.drill, 0), 0);
  return { ...step, run, next: steps[index + 1]?.drill, number: index + 1, count: steps.length };
}

export function hasBegun({ run, number }: RunPlace): boolean {
  return number > 1 || run.runningSince !== null || run.spentMs > 0;
}
