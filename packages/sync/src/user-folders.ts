import { Folder } from './folder';
import { Outbox } from './outbox';
import type { Storage } from './ports';

function serverFolder(storage: Storage, server: string): Folder {
  return new Folder(storage, `gainline/${encodeURIComponent(server)}/`);
}

/** Storage is kept apart for each server and user. */
export function userFolder(storage: Storage, server: string, userId: string): Folder {
  return serverFolder(storage, server).folder(userId);
}

/** Everyone of that server who has left anything on this device. */
export async function storedUserIds(storage: Storage, server: string): Promise<string[]> {
  const names = await serverFolder(storage, server).names();
  return [...new Set(names.map((name) => name.slice(0, name.indexOf('/'))))];
}

/** For an account that is gone for good. Returns how many unsent changes went with it. */
export async function forgetUser(
  storage: Storage,
  server: string,
  userId: string,
): Promise<number> {
  const root = userFolder(storage, server, userId);
  const outbox = new Outbox(root);
  await outbox.load();
  await root.remove(await root.names());
  return outbox.groups.length;
}
