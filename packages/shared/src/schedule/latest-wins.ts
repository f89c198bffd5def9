import { z } from 'zod';
import { id, instant } from '../protocol/fields';
import type { Authorship } from '../protocol/table';

/** The columns of a row that resolves whole: the edit with the latest stamp wins. */
export const editedFields = { updatedAt: instant, updatedBy: id };
export type Edited = { updatedAt: number; updatedBy: string };

/** The `updatedAt` that the coach had in view, by which the server tells whose edit was lost. */
export const basedOnField = { basedOn: z.int().min(0) };

export function editedBy({ stamp, userId }: Authorship): Edited {
  return { updatedAt: stamp, updatedBy: userId };
}

export function isLater(edit: Edited, current: Edited): boolean {
  return edit.updatedAt === current.updatedAt
    ? edit.updatedBy >= current.updatedBy
    : edit.updatedAt > current.updatedAt;
}
