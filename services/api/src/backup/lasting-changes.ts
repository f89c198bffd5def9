import { keepErasedOffSheets } from '../admin/erase-player';
import type { Transaction } from '../ledger/transaction';
import type { Settings } from '../settings';
import { keepPlayersMoved } from './awaited-moves';
import { saveJournal } from './journal';
import { keepLinksReplaced } from './replaced-links';

const reactions = [keepLinksReplaced, keepErasedOffSheets, keepPlayersMoved];

/** Keeps erasures, removals, moves and replaced links in force against stale phones and backups. */
export async function keepLastingChanges(settings: Settings, tx: Transaction): Promise<void> {
  const changes = [...tx.changes];
  for (const react of reactions) await react(tx, changes);
  await saveJournal(settings, tx);
}
