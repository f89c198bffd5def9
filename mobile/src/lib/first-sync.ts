import type { Engine } from '@gainline/sync/engine';

/** False until the device holds the coach's data, which signing out takes away again. */
export function holdsEverything({ status, rows }: Engine): boolean {
  return status.syncedAt !== null && status.progress === null && rows.all('programs').length > 0;
}
