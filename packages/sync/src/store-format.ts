import { z } from 'zod';
import type { Folder } from './folder';

/**
 * Raise this, with a tested migration here, whenever a stored value changes shape or place.
 * Formats 1 and 2 need none: a shard is read whatever its name, and old rows are upgraded as
 * they are shown.
 */
const STORE_FORMAT = 3;

export class NewerStoreError extends Error {
  constructor() {
    super('A newer Gainline saved the work on this device. Update the app: nothing was changed.');
  }
}

export async function claimStore(root: Folder): Promise<void> {
  const stored = await root.read('format', z.int());
  if (stored !== undefined && stored > STORE_FORMAT) throw new NewerStoreError();
  const isUnreadable = stored === undefined && (await root.names()).includes('format');
  if (stored === STORE_FORMAT || isUnreadable) return;
  // A full disk must not keep the coach from what is already stored.
  await root.write('format', STORE_FORMAT).catch(() => {});
}
