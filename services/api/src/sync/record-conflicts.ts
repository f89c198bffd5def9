import { groupBy } from '@gainline/shared/collections/group-by';
import { isOpen, without, type Conflict, type LostEdit } from '@gainline/shared/conflicts/conflict';
import { WHOLE } from '@gainline/shared/protocol/merge';
import type { Loss } from '@gainline/shared/protocol/revise';
import { follows, MOST_PARTS, type Revision } from '@gainline/shared/protocol/revision';
import type { RowReader, RowRef } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import { scopeRefsOf } from '@gainline/shared/protocol/scope';
import type { Transaction } from '../ledger/transaction';

/** The nearest player or team above a row. */
function ownerOf(rows: RowReader, { table, id }: RowRef): Pick<Conflict, 'playerId' | 'teamId'> {
  if (table === 'players') return { playerId: id, teamId: null };
  if (table === 'teams') return { playerId: null, teamId: id };
  const [parent] = scopeRefsOf(table, rows.get(table, id) ?? {});
  return parent ? ownerOf(rows, parent) : { playerId: null, teamId: null };
}

const samePart = (edit: LostEdit, { table, revision }: Loss): boolean =>
  edit.table === table && edit.part === revision.part;

/** Of a coach's successive edits only the last is worth putting back, and none if that one won. */
function withoutOutdated(conflict: Conflict, losses: Loss[]): Conflict {
  const outdates = (edit: LostEdit, revision: Revision): boolean =>
    revision.by === conflict.coachId && revision.ids[0] !== edit.ids[0] && follows(revision, edit);
  return without(conflict, (edit) =>
    losses.some(
      (loss) => samePart(edit, loss) && (outdates(edit, loss.revision) || outdates(edit, loss.to)),
    ),
  );
}

/** Every conflict on a row is read for the next one, so their number needs a bound. */
const MOST_FOR_COACH_AND_ROW = 20;

/** Once the coach has too many: the oldest that is settled, or else the oldest. */
function placeToReuse(conflicts: Conflict[], coachId: string): Conflict | undefined {
  const theirs = conflicts.filter((conflict) => conflict.coachId === coachId);
  if (theirs.length < MOST_FOR_COACH_AND_ROW) return undefined;
  return theirs.sort(
    (a, b) => Number(isOpen(a)) - Number(isOpen(b)) || a.createdAt - b.createdAt,
  )[0];
}

async function recordForRow(tx: Transaction, rowId: string, losses: Loss[]): Promise<void> {
  const earlier = await tx.read((rows) => rows.where('conflicts', 'rowId', rowId));
  const conflicts = earlier.map((conflict) => withoutOutdated(conflict, losses));
  const isTold = (loss: Loss): boolean =>
    earlier.some(({ lost }) => lost.some((it) => samePart(it, loss) && follows(it, loss.revision)));

  const untold = losses.filter((loss) => !isTold(loss));
  for (const [coachId, theirs] of groupBy(untold, ({ revision }) => revision.by)) {
    const first = theirs.find(({ unseen }) => unseen);
    if (!coachId || !first) continue;
    // What stands or falls together is put back together.
    const kept = theirs.filter(({ unseen, revision }) => unseen || revision.part === WHOLE);
    const lost = kept.map(({ table, revision: { part, ids }, value }) => {
      return { table, part, ids, json: JSON.stringify(value) };
    });
    const isFree = (conflict: Conflict): boolean =>
      conflict.coachId === coachId &&
      conflict.lost.length < MOST_PARTS / 4 &&
      conflict.lost.some(({ table }) => table === first.table) &&
      earlier.some((was) => was.id === conflict.id && isOpen(was)) &&
      !conflict.lost.some((edit) => edit.json !== null && kept.some((it) => samePart(edit, it)));
    const open = conflicts.find(isFree);
    if (open) {
      open.lost = [...open.lost, ...lost];
      continue;
    }
    const owner = await tx.read((rows) => ownerOf(rows, first));
    const about = { coachId, rowId, winnerId: first.to.by, createdAt: tx.now };
    const replaced = placeToReuse(conflicts, coachId);
    if (replaced) Object.assign(replaced, owner, about, { lost });
    else conflicts.push({ ...owner, ...about, id: tx.newId(), lost });
  }
  conflicts.forEach((row, index) => {
    if (!sameValue(row, earlier[index])) tx.put({ table: 'conflicts', row });
  });
}

/** Keeps each edit that gave way to someone who had not seen it, for its author to put back. */
export async function recordConflicts(tx: Transaction, losses: Loss[]): Promise<void> {
  for (const [rowId, ofRow] of groupBy(losses, ({ id }) => id)) {
    const wereConcurrent = ofRow.some(({ to, revision }) => !follows(to, revision));
    if (wereConcurrent) await recordForRow(tx, rowId, ofRow);
  }
}
