import { isDobInDoubt } from '@gainline/shared/people/age';
import { changedParts, partsOf, withParts } from '@gainline/shared/protocol/revise';
import { revisionOf } from '@gainline/shared/protocol/revision';
import { tableRow, type Row, type TableName } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import { tableOf } from '@gainline/shared/protocol/tables';
import { inBatches } from '../db/batches';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { noteInJournal, type LastingEdit } from './journal';

function isLasting(table: TableName, part: string): boolean {
  const fields: string[] = tableOf(table).lasting ?? [];
  return fields.includes(part.split('.')[0] ?? '');
}

/** The journal outlives an erasure, so it learns that the date was edited and not what it is. */
function journalDobEdit(tx: Transaction, before: Row<'players'>, after: Row<'players'>): void {
  const revision = revisionOf(after, 'dob');
  // An earlier edit that is handed back must not take the place of the lost one.
  if (sameValue(revision, revisionOf(before, 'dob')) || isDobInDoubt(after)) return;
  const edit = { table: 'players', id: after.id, part: 'dob', value: null, revision } as const;
  noteInJournal(tx, { kind: 'edited', ...edit });
}

function doubtDob(tx: Transaction, player: Row<'players'>, { revision }: LastingEdit): void {
  const row = { ...player, lostDobEdit: revision };
  if (isDobInDoubt(row) && !sameValue(row, player)) tx.put({ table: 'players', row });
}

export const journalLastingEdits: Reaction = async (tx, changes) => {
  for (const { table, before, after } of changes) {
    if (!before || !tableOf(table).lasting) continue;
    if (table === 'players') journalDobEdit(tx, before, after);
    const parts = partsOf(table, after);
    for (const part of changedParts(partsOf(table, before), parts)) {
      if (!isLasting(table, part)) continue;
      const edit = { table, id: after.id, part, value: parts[part] ?? null };
      noteInJournal(tx, { kind: 'edited', ...edit, revision: revisionOf(after, part) });
    }
  }
};

/** Makes a journalled edit again or, where the backup lacks its row, keeps it until that arrives. */
export async function reapplyEdit(tx: Transaction, edit: LastingEdit): Promise<void> {
  const { table, id, part, value, revision } = edit;
  const row = await tx.read((rows) => rows.get(table, id));
  if (!row) {
    const json = JSON.stringify(edit);
    await tx.db
      .insertInto('awaitedEdits')
      .values({ programId: tx.programId, id, part: `${table}.${part}`, edit: json })
      .onConflict((key) => key.columns(['programId', 'id', 'part']).doUpdateSet({ edit: json }))
      .execute();
    return;
  }
  if (table === 'players' && part === 'dob') return doubtDob(tx, row as Row<'players'>, edit);
  const edited = withParts(table, row, { ...partsOf(table, row), [part]: value });
  if (revision) {
    edited.revisions = [...(row.revisions ?? []).filter((it) => it.part !== part), revision];
  }
  const isDone =
    sameValue(partsOf(table, row)[part], value) &&
    (!revision || sameValue(revision, revisionOf(row, part)));
  if (!isDone) tx.put(tableRow(table, edited));
}

/** A phone that never heard of the edit hands the row back without it. Nobody sees it so. */
export const applyAwaitedEdits: Reaction = async (tx, changes) => {
  if (tx.ledger.restoredAt === null) return;
  const added = changes.filter(({ table, before }) => !before && tableOf(table).lasting);
  const awaited = await inBatches(
    added.map(({ after }) => after.id),
    (ids) =>
      tx.db
        .deleteFrom('awaitedEdits')
        .where('programId', '=', tx.programId)
        .where('id', 'in', ids)
        .returning('edit')
        .execute(),
  );
  for (const { edit } of awaited) await reapplyEdit(tx, JSON.parse(edit));
};
