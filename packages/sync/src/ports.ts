import type { SyncRequest } from '@gainline/shared/protocol/sync';

/** Text by key. One `set` is all or nothing; nothing is promised across keys. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  getMany(keys: string[]): Promise<(string | null | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Rejects where no reply came. `body` is whatever the reply held, not yet checked. */
export type Transport = (
  request: SyncRequest,
  signal: AbortSignal,
) => Promise<{ status: number; body: unknown }>;

export interface Clock {
  /** The device's own time, which may be wrong. */
  now(): number;
  /** Returns a function that cancels the task. */
  after(delayMs: number, task: () => void): () => void;
}
