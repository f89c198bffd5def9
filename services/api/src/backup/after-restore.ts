import { unshared } from '@gainline/shared/people/player';
import { deletePlayer, markErased } from '../admin/erase-player';
import { closeAccount } from '../admin/remove-account';
import { write } from '../ledger/ledger';
import { allProgramIds, readLedger, type LedgerState } from '../ledger/ledger-state';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';
import { readJournal, type Fact } from './journal';
import { withdrawLostAccess } from './lost-access';

/** These hold for good. The other kinds give way to later facts: see `withdrawLostAccess`. */
async function reapply(tx: Transaction, fact: Fact): Promise<void> {
  switch (fact.kind) {
    case 'playerErased':
      await markErased(tx, fact.rows);
      await deletePlayer(tx, fact.playerId);
      return;
    case 'accountRemoved':
      return closeAccount(tx, fact.userId);
    case 'signingKey':
      tx.ledger.signingKey = fact.key;
  }
}

async function endSignIns({ db, programId }: Transaction): Promise<void> {
  const userIds = db.selectFrom('accounts').select('userId').where('programId', '=', programId);
  await db.deleteFrom('signIns').where('programId', '=', programId).execute();
  await db.deleteFrom('oneTimeLinks').where('userId', 'in', userIds).execute();
  await db.deleteFrom('playerCodes').execute();
}

/** Does nothing if the program has meanwhile left `epoch`. Returns what the operator must do. */
async function makeSafe(services: Services, { programId, epoch }: LedgerState): Promise<string[]> {
  const { facts, endsAt } = (await readJournal(services.journal))(programId);
  return write(services, programId, async (tx) => {
    if (tx.ledger.epoch !== epoch) return [];
    const journalledAt = Math.max(tx.ledger.journalledAt, endsAt);
    Object.assign(tx.ledger, { epoch: services.newId(), restoredAt: tx.now, journalledAt });
    await endSignIns(tx);
    for (const fact of facts) await reapply(tx, fact);
    const advice = await withdrawLostAccess(tx, facts);
    for (const player of await tx.read((rows) => rows.all('players'))) {
      tx.put({ table: 'players', row: unshared(player, tx.now) });
    }
    return advice;
  });
}

async function requireJournal(services: Services, ledger: LedgerState): Promise<void> {
  const { facts, endsAt } = (await readJournal(services.journal))(ledger.programId);
  if (facts.length > 0 && endsAt >= ledger.journalledAt) return;
  throw new Error(
    'Nothing was changed: journal.jsonl is missing from the data folder, or older than this backup. ' +
      'Without it, players erased and coaches removed since the backup would come back. ' +
      'Copy it from the old server. If it is lost, add --without-journal and repeat those steps by hand.',
  );
}

/**
 * Makes a database that came from a backup safe to serve: phones are told to hand back their
 * rows, and nobody regains access that they had lost. It is safe to run twice.
 * Returns what is left for the operator to do.
 */
export async function afterRestore(
  services: Services,
  { withoutJournal = false } = {},
): Promise<string[]> {
  const { db } = services;
  const programIds = await allProgramIds(db);
  const ledgers = await Promise.all(programIds.map((id) => readLedger(db, id)));
  if (!withoutJournal) for (const ledger of ledgers) await requireJournal(services, ledger);
  await db.deleteFrom('oneTimeLinks').execute();
  const advice: string[] = [];
  for (const ledger of ledgers) advice.push(...(await makeSafe(services, ledger)));
  return advice;
}

/** For a database that went back in time with nobody saying so. */
export async function recoverFromRollback(services: Services, ledger: LedgerState): Promise<void> {
  const advice = await makeSafe(services, ledger);
  const news =
    `Program ${ledger.programId} has lost commits, as after a disk snapshot. Everyone is signed out, ` +
    'and phones hand back what they hold. If the journal went back too, repeat any erasure or removal since.';
  services.reportFault([news, ...advice].join('\n'));
}

/** At a start. A journal that is ahead of the database shows a rollback before any phone can. */
export async function recoverIfBehindJournal(services: Services): Promise<void> {
  const journalOf = await readJournal(services.journal);
  for (const programId of await allProgramIds(services.db)) {
    const isBehind = ({ journalledAt }: LedgerState): boolean =>
      journalOf(programId).endsAt > journalledAt;
    if (!isBehind(await readLedger(services.db, programId))) continue;
    // Again under the lock, since another server may be between its journal and its commit.
    const ledger = await write(services, programId, async (tx) => ({ ...tx.ledger }));
    if (isBehind(ledger)) await recoverFromRollback(services, ledger);
  }
}
