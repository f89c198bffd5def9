import { keepLastingChanges } from '../backup/lasting-changes';
import { notifyCoaches } from '../notifications/reactions';
import { reactForPlayers } from '../pathway/reactions';
import type { Services } from '../services';
import { audienceOf, resetChangedViews } from '../sync/audience';
import { createLedger, lockLedger, saveLedger } from './ledger-state';
import { Transaction } from './transaction';
import type { Change } from './workspace';

export interface Commit {
  programId: string;
  counter: number;
  changes: readonly Change[];
  /** The coaches who now have something to pull. */
  audience: string[];
}

/** Runs in the transaction of the changes, after they are written, and may stage more. */
export type Reaction = (tx: Transaction, changes: readonly Change[]) => Promise<void>;

const reactions: Reaction[] = [resetChangedViews, notifyCoaches, reactForPlayers];

/** The one way to change a program's synced rows. It resolves once the commit is on disk. */
export async function write<Result>(
  services: Services,
  programId: string,
  work: (tx: Transaction) => Promise<Result>,
  { newProgram = false } = {},
): Promise<Result> {
  const { result, commit } = await services.db.transaction().execute(async (db) => {
    if (newProgram) await createLedger(db, programId, services.newId());
    const tx = new Transaction(db, await lockLedger(db, programId), services.now());
    const result = await work(tx);

    await tx.flush();
    const changes = [...tx.changes];
    for (const react of reactions) await react(tx, changes);
    await keepLastingChanges(services.settings, tx);
    await tx.flush();
    await saveLedger(db, tx.ledger, tx.viewResets);

    const audience = await audienceOf(tx);
    return {
      result,
      commit: { programId, counter: tx.ledger.counter, changes: tx.changes, audience },
    };
  });

  for (const listener of services.commitListeners) {
    try {
      listener(commit);
    } catch (error) {
      services.reportFault(error);
    }
  }
  return result;
}
