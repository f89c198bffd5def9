import type { Workspace } from '../ledger/workspace';

/** Reading the request and storing its rows take about as long again. */
const CPU_MICROSECONDS = 400_000;

/** Of stored rows, read into memory. */
const CHARACTERS_READ = 16_000_000;

/**
 * Gives a function that says when one push has had its share of the server. The groups after that
 * point are answered "later", and the device sends them again at once.
 */
export function startAllowance(workspace: Workspace): () => boolean {
  const [start, readBefore] = [process.cpuUsage(), workspace.charactersRead];
  return () =>
    workspace.charactersRead - readBefore > CHARACTERS_READ ||
    process.cpuUsage(start).user > CPU_MICROSECONDS;
}
