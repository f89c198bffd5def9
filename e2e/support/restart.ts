import { expect, type Page } from '@playwright/test';

/** Runs in the page. Waits behind the writes under way, and says if a first sync has been stored. */
async function isStored(): Promise<boolean> {
  const resultOf = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const db = await resultOf(indexedDB.open('gainline'));
  const values = () => db.transaction('values').objectStore('values');
  const keys = await resultOf(values().getAllKeys());
  // A second turn, since a note can have one write under way and another waiting for it.
  const manifest = await resultOf(
    values().get(keys.find((key) => /manifest$/.test(`${key}`)) ?? ''),
  );
  db.close();
  return Boolean(manifest && JSON.parse(manifest).cursor);
}

/** Loads the app afresh, once what it shows is in storage too: rows and notes are shown first. */
export async function restart(page: Page, path?: string): Promise<void> {
  await expect.poll(() => page.evaluate(isStored)).toBe(true);
  await (path ? page.goto(path) : page.reload());
}
