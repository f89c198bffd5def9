import { isOpen, type Conflict } from '@gainline/shared/conflicts/conflict';
import { useAllRows } from './use-rows';

/** The coach's edits that gave way to a later one, and that they have yet to deal with. */
export function useConflicts(): Conflict[] {
  return useAllRows('conflicts')
    .filter(isOpen)
    .sort((a, b) => a.createdAt - b.createdAt);
}
