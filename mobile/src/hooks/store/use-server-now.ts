import { useNow } from '../use-now';
import { useEngine } from './use-engine';

/** The time by the server's clock, which stamps are in, read every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs, useEngine());
}
