import { z } from 'zod';
import type { Folder } from './folder';

/** Raise this, with a tested migration here, whenever a stored value changes shape. */
const STORE_FORMAT = 1;

export class NewerStoreError extends Error {
  constructor() {
    super('A newer Gainline saved the work on this device. Update the app: nothing was changed.');
  }
}

export async function claimStore(root: Folder): Promise<void> {
  const stored = await root.read('format', z.int());
  if (stored !== undefined && stored > STORE_FORMAT) throw new NewerStoreError();
  if (stored !== undefined || (await root.names()).includes('format')) return;
  // A full disk must not keep the coach from what is already stored.
  await root.write('format', STORE_FORMAT).catch(() => {});
}
