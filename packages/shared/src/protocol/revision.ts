import { z } from 'zod';
import { id, instant } from './fields';

/** Past this many edits, an old copy that is handed back can raise a needless notice. */
const ANCESTORS_KEPT = 8;

export const MOST_PARTS = 2000;

export const partName = z.string().max(64);

/** An edit's id, then the ids of the edits that its author had seen, latest first. */
export const ancestry = z.array(z.string().max(16)).max(ANCESTORS_KEPT);

/** The last edit to one part of a row. A part that is as it was inserted has none. */
export const revisionSchema = z.object({
  part: partName,
  at: instant,
  /** Null where the server made the change. */
  by: id.nullable(),
  ids: ancestry,
});
export type Revision = z.infer<typeof revisionSchema>;

/** A device's entry ids differ in their last digits, and two devices' in their first. */
export function ancestryOf(editId: string, seen: readonly string[] = []): string[] {
  return [editId.slice(0, 6) + editId.slice(-5), ...seen].slice(0, ANCESTORS_KEPT);
}

/** Whether the author of `later` had seen `earlier`, or the two are one edit. */
export function follows(later: Pick<Revision, 'ids'>, earlier: Pick<Revision, 'ids'>): boolean {
  return later.ids.includes(earlier.ids[0] ?? '');
}

export function revisionOf(
  row: { revisions?: Revision[] } | null | undefined,
  part: string,
): Revision | undefined {
  return row?.revisions?.find((revision) => revision.part === part);
}
