import { descendantsOf, linksTo, rowsNaming } from '@gainline/shared/protocol/references';
import {
  tableRow,
  type RowReader,
  type RowRef,
  type TableRow,
} from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import { readersOf } from '@gainline/shared/protocol/scope';
import { endSignInsOf } from '../accounts/sign-ins';
import { noteInJournal } from '../backup/journal';
import { decodeRow } from '../db/row-codec';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { Workspace } from '../ledger/workspace';
import { erasedFrom, markAbsent } from '../sync/absent-rows';
import { newlyNamed } from '../sync/access';

/** The player's row, and every row that goes with it. */
export function rowsOfPlayer(rows: RowReader, id: string): TableRow[] {
  const player = rows.get('players', id);
  const root = { table: 'players', id } as const;
  const others = descendantsOf(rows, root, ({ onErase }) => onErase === 'cascade');
  return player ? [tableRow('players', player), ...others] : others;
}

/** Rewrites the rows that outlive an erased one and must not go on naming it. */
async function detach(tx: Transaction, { table, id }: RowRef): Promise<void> {
  for (const link of linksTo(table)) {
    const { onErase } = link;
    if (typeof onErase !== 'function') continue;
    const rewritten = await tx.read((rows) =>
      rowsNaming(rows, link, id).flatMap((row) => {
        const after = onErase(row, id, rows);
        return sameValue(after, row) ? [] : tableRow(link.from, after);
      }),
    );
    for (const row of rewritten) tx.put(row);
  }
}

export async function markErased(tx: Transaction, refs: RowRef[]): Promise<void> {
  for (const ref of refs) await markAbsent(tx, ref, 'erased');
}

/** An erasure without its entry in the journal. Returns the rows that went. */
export async function deletePlayer(tx: Transaction, playerId: string): Promise<RowRef[]> {
  await tx.flush();
  // A row that cannot be read must go with the rest.
  const everything = new Workspace(tx.db, tx.programId, (table, records) =>
    records.map((record) => decodeRow(table, record)),
  );
  const going = await everything.read((rows) =>
    rowsOfPlayer(rows, playerId).map(({ table, row }) => ({
      ref: { table, id: row.id },
      readers: readersOf(rows, table, row),
    })),
  );
  const refs = going.map(({ ref }) => ref);
  // The database lets a seal go only once its player is marked as erased.
  await markErased(tx, refs);
  await tx.delete(refs);
  for (const { ref, readers } of going) {
    tx.withdraw(ref, readers);
    await detach(tx, ref);
  }
  await endSignInsOf(tx.db, { programId: tx.programId, subjectId: playerId, kind: 'player' });
  return refs;
}

/** Deletes a player and all that is held about them, for good. */
export async function erasePlayer(tx: Transaction, playerId: string): Promise<void> {
  noteInJournal(tx, { kind: 'playerErased', playerId, rows: await deletePlayer(tx, playerId) });
}

/** A phone that has not heard of an erasure may still send a row that names the player. */
export const forgetErased: Reaction = async (tx, changes) => {
  const named = new Map<string, RowRef>();
  for (const { table, before, after } of changes) {
    for (const { link, id } of newlyNamed(table, before, after)) {
      if (typeof link.onErase === 'function') named.set(id, { table: link.table, id });
    }
  }
  for (const ref of named.values()) {
    if ((await erasedFrom(tx, ref.table)).has(ref.id)) await detach(tx, ref);
  }
};
