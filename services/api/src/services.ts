import { randomUUID } from 'node:crypto';
import { journalFileIn, type Journal } from './backup/journal';
import { openDatabase, type Database } from './db/open-database';
import { blindScoring } from './evaluation/reveal';
import type { Commit, Reaction } from './ledger/ledger';
import { reactions } from './reactions';
import type { Settings } from './settings';
import type { PullPolicy } from './sync/sync';

/** What the server's code needs from outside itself. Tests pass in their own clock and ids. */
export interface Services extends Database {
  settings: Settings;
  now(): number;
  newId(): string;
  journal: Journal;
  reactions: readonly Reaction[];
  pullPolicy: PullPolicy;
  /** Called once a write is on disk. */
  commitListeners: Set<(commit: Commit) => void>;
  reportFault(error: unknown): void;
}

export async function openServices(settings: Settings): Promise<Services> {
  return servicesOn(await openDatabase(settings), settings);
}

export function servicesOn(database: Database, settings: Settings): Services {
  return {
    ...database,
    settings,
    now: Date.now,
    newId: randomUUID,
    journal: journalFileIn(settings),
    reactions,
    pullPolicy: blindScoring,
    commitListeners: new Set(),
    // Only the stack: a database error's other fields can quote a player's row.
    reportFault: (error) => console.error(error instanceof Error ? error.stack : error),
  };
}
