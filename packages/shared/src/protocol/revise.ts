import { syncLimits } from './limits';
import type { Parts } from './merge';
import { ancestryOf, follows, revisionOf, type Revision } from './revision';
import type { Row, TableName } from './rows';
import { sameValue } from './same-value';
import { tableOf } from './tables';

/** Stands for the fields that are in no part. Rules alone decide those. */
const REST = '*';

/** One version of one part. */
export interface Edit {
  revision: Revision;
  value: unknown;
}

/** An edit that gave way to another. */
export interface Loss extends Edit {
  table: TableName;
  id: string;
  to: Revision;
  /** The winner had not seen it, and says something else. */
  unseen: boolean;
}

export function partsOf(table: TableName, row: Row | undefined): Parts {
  return Object.assign({}, ...(row ? tableOf(table).merge.map(({ split }) => split(row)) : []));
}

export function withParts(table: TableName, row: Row, parts: Parts): Row {
  return tableOf(table).merge.reduce((joined, { join }) => join(joined, parts), row);
}

export function changedParts(before: Parts, after: Parts): string[] {
  return Object.keys({ ...before, ...after }).filter((it) => !sameValue(before[it], after[it]));
}

function withRevisions(row: Row, old: Revision[] = [], added: Revision[]): Row {
  const byPart = new Map([...old, ...added].map((revision) => [revision.part, revision]));
  return byPart.size > 0 ? { ...row, revisions: [...byPart.values()] } : row;
}

/** An edit made in sight of the other wins. Otherwise the later does, unless a clock was fast. */
function beats(offered: Revision, held: Revision | undefined, now: number): boolean {
  if (!held || follows(offered, held)) return true;
  if (follows(held, offered)) return false;
  const stampOf = ({ at }: Revision): number => (at > now + syncLimits.clockToleranceMs ? 0 : at);
  return (stampOf(offered) - stampOf(held) || (offered.ids > held.ids ? 1 : -1)) > 0;
}

/** `current` with those of the edits that win, and with `base`'s other fields. */
export function applyEdits(
  table: TableName,
  base: Row,
  current: Row | undefined,
  edits: readonly Edit[],
  now: number,
): { row: Row; losses: Loss[] } {
  const parts = partsOf(table, current ?? base);
  const won: Revision[] = [];
  const losses: Loss[] = [];
  for (const offered of edits) {
    const { part } = offered.revision;
    const revision = revisionOf(current, part);
    if (revision && follows(revision, offered.revision)) continue;
    const held = revision && { revision, value: parts[part] ?? null };
    const wins = beats(offered.revision, revision, now);
    if (wins) {
      parts[part] = offered.value;
      won.push(offered.revision);
    }
    if (!held) continue;
    const [winner, loser] = wins ? [offered, held] : [held, offered];
    const unseen =
      !follows(winner.revision, loser.revision) && !sameValue(winner.value, loser.value);
    losses.push({ ...loser, table, id: base.id, to: winner.revision, unseen });
  }
  const isAsProposed = changedParts(parts, partsOf(table, base)).length === 0;
  const row = isAsProposed ? base : withParts(table, base, parts);
  return { row: withRevisions(row, current?.revisions, won), losses };
}

/** Joins two copies of a row that have each had edits which the other lacks. */
export function mergeCopies(
  table: TableName,
  current: Row,
  copy: Row,
  now: number,
): { row: Row; losses: Loss[] } {
  const parts = partsOf(table, copy);
  const edits = (copy.revisions ?? [])
    .filter(({ part }) => part !== REST)
    .map((revision) => ({ revision, value: parts[revision.part] ?? null }));
  const [rest, ownRest] = [revisionOf(copy, REST), revisionOf(current, REST)];
  const isLater = rest && !(ownRest && follows(ownRest, rest)) && beats(rest, ownRest, now);
  const { row, losses } = applyEdits(table, isLater ? copy : current, current, edits, now);
  return { row: isLater ? withRevisions(row, row.revisions, [rest]) : row, losses };
}

/**
 * Gives a revision to whatever a change altered without one, so that copies can be ordered. A part
 * that a merge only mended, such as a shirt given out twice, stays its author's.
 */
export function revised(
  table: TableName,
  before: Row,
  after: Row,
  { at, newId, isMerge }: { at: number; newId: () => string; isMerge: boolean },
): Row {
  const parts = partsOf(table, before);
  const rest = { ...withParts(table, after, parts), revisions: before.revisions };
  const added = [
    ...(isMerge ? [] : changedParts(parts, partsOf(table, after))),
    ...(sameValue(rest, before) ? [] : [REST]),
  ].flatMap((part) => {
    const [old, given] = [revisionOf(before, part), revisionOf(after, part)];
    if (given && !sameValue(given, old)) return [];
    return { part, at, by: null, ids: ancestryOf(newId(), old?.ids) };
  });
  return withRevisions(after, [...(before.revisions ?? []), ...(after.revisions ?? [])], added);
}
