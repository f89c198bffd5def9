import { open } from 'node:fs/promises';

/** Makes a file's bytes, or a folder's list of names, survive a power cut. */
export async function syncToDisk(path: string): Promise<void> {
  // Windows cannot sync a folder, or a file that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}
