import { unshared } from '@gainline/shared/people/player';
import { deletePlayer, markErased } from '../admin/erase-player';
import { closeAccount } from '../admin/remove-account';
import { write } from '../ledger/ledger';
import { allProgramIds } from '../ledger/ledger-state';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';
import { readJournal, type Fact } from './journal';
import { withdrawLostAccess } from './lost-access';
import { dropReplacedLink, retireLink } from './replaced-links';

/** These hold for good. The other kinds give way to later facts: see `withdrawLostAccess`. */
async function reapply(tx: Transaction, fact: Fact): Promise<void> {
  switch (fact.kind) {
    case 'playerErased':
      await markErased(tx, fact.rows);
      await deletePlayer(tx, fact.playerId);
      return;
    case 'accountRemoved':
      return closeAccount(tx, fact.userId);
    case 'linkReplaced':
      return retireLink(tx, fact);
  }
}

/**
 * Makes a database that came from a backup safe to serve: phones are told to hand back their
 * work, and nobody regains access that they had lost. It is safe to run twice.
 * Returns what is left for the operator to do.
 */
export async function afterRestore(services: Services): Promise<string[]> {
  const { db, settings } = services;
  const advice: string[] = [];
  for (const table of ['signIns', 'oneTimeLinks', 'playerCodes'] as const) {
    await db.deleteFrom(table).execute();
  }
  for (const programId of await allProgramIds(db)) {
    const { facts, endsAt } = await readJournal(settings, programId);
    await write(services, programId, async (tx) => {
      tx.ledger.journalledAt = Math.max(tx.ledger.journalledAt, endsAt);
      for (const fact of facts) await reapply(tx, fact);
      for (const fact of facts) {
        if (fact.kind === 'linkReplaced') await dropReplacedLink(tx, fact.matchId);
      }
    });
    await write(services, programId, async (tx) => {
      advice.push(...(await withdrawLostAccess(tx, facts)));
      Object.assign(tx.ledger, { epoch: services.newId(), restoredAt: tx.now });
      for (const player of await tx.read((rows) => rows.all('players'))) {
        tx.put({ table: 'players', row: unshared(player, tx.now) });
      }
    });
  }
  return advice;
}
