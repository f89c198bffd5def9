import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { RunResult } from './run';

const USAGE = 'Usage: npm run simulate -- [--from SEED] [--runs N] [--workers N] [--trace]';

const PROGRESS_EVERY = 250;

const count = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  from: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 30)
    .default(1),
  runs: count.max(2 ** 30).default(100),
  workers: count.max(256).default(availableParallelism()),
  trace: z.boolean().default(false),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const text = { type: 'string' } as const;
  const options = { from: text, runs: text, workers: text, trace: { type: 'boolean' } } as const;
  try {
    return optionsSchema.parse(parseArgs({ options }).values);
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

const { from, runs, workers, trace: traced } = readOptions();
const totals = { runs: 0, taps: 0, faults: 0, refusals: 0, violations: 0 };
let nextSeed = from;

function printTotals(): void {
  const counts = Object.entries(totals).map(([name, total]) => `${total} ${name}`);
  console.log(counts.join(', '));
}

function report({ seed, taps, faults, refusals, violations, trace }: RunResult): void {
  // One trace is enough to start on. The other seeds can be run again.
  if (traced || (violations.length > 0 && totals.violations === 0)) console.log(trace.join('\n'));
  for (const violation of violations) console.log(`Seed ${seed} fails. ${violation}`);
  totals.runs++;
  totals.taps += taps;
  totals.faults += faults;
  totals.refusals += refusals;
  totals.violations += violations.length;
  if (totals.runs % PROGRESS_EVERY === 0 && totals.runs < runs) printTotals();
}

function work(): Promise<void> {
  const worker = fork(new URL('worker.ts', import.meta.url));
  let seed = nextSeed;
  worker.on('message', (message: RunResult | 'ready') => {
    if (message !== 'ready') report(message);
    if (nextSeed < from + runs) worker.send({ seed: (seed = nextSeed++), traced });
    else worker.disconnect();
  });
  return new Promise((resolve) => {
    worker.on('exit', (code) => {
      if (code !== 0) {
        console.log(`Seed ${seed} fails. It crashed the simulator.`);
        totals.violations++;
      }
      resolve();
    });
  });
}

await Promise.all(Array.from({ length: Math.min(workers, runs) }, work));
printTotals();
process.exitCode = totals.violations > 0 ? 1 : 0;
