import { id, instant } from '../protocol/fields';
import { WHOLE } from '../protocol/merge';
import type { Revision } from '../protocol/revision';
import type { Authorship } from '../protocol/table';

export const editedFields = { updatedAt: instant, updatedBy: id };
type Edited = { updatedAt: number; updatedBy: string };

/** The later of this edit and the row's last. */
export function lastEdit({ stamp, userId }: Authorship, current?: Edited): Edited {
  return current && current.updatedAt > stamp
    ? { updatedAt: current.updatedAt, updatedBy: current.updatedBy }
    : { updatedAt: stamp, updatedBy: userId };
}

/** A row of version 1 has only its stamp. This gives it the revision that the server gave it. */
export function withFirstRevision<Stored extends Edited & { revisions?: Revision[] }>(
  row: Stored,
): Stored {
  const { updatedAt: at, updatedBy: by, revisions } = row;
  return revisions ? row : { ...row, revisions: [{ part: WHOLE, at, by, ids: [String(at)] }] };
}
