import { spawnSync } from 'node:child_process';
import { root } from './stale.js';

/** Runs a step with its output on standard error, which keeps standard output for results. */
export function runStep(label, command, args, options = {}) {
  console.error(`${label}…`);
  const { status } = spawnSync(command, args, { cwd: root, stdio: ['ignore', 2, 2], ...options });
  if (status !== 0) process.exit(status ?? 1);
}
