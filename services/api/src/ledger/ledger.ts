import type { Services } from '../services';
import { updateViews } from './views';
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
export type Reaction = (
  tx: Transaction,
  changes: readonly Change[],
  services: Services,
) => Promise<void>;

/** The one way to change a program's synced rows. It resolves once the commit is on disk. */
export async function write<Result>(
  services: Services,
  programId: string,
  work: (tx: Transaction) => Promise<Result>,
  { newProgram = false } = {},
): Promise<Result> {
  const { result, commit } = await services.db.transaction().execute(async (db) => {
    if (newProgram) await createLedger(db, programId, services.newId());
    const tx = new Transaction(db, await lockLedger(db, programId), services);
    const counterBefore = tx.ledger.counter;
    const result = await work(tx);

    for (const react of services.reactions) {
      await tx.flush();
      await react(tx, [...tx.changes], services);
    }
    const audience = await updateViews(tx);
    await tx.flush();
    const { ledger, changes } = tx;
    await saveLedger(db, ledger, ledger.counter > counterBefore ? services.newId() : undefined);
    return { result, commit: { programId, counter: ledger.counter, changes, audience } };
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
