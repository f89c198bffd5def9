import type { Storage } from '@gainline/sync/ports';
import { createStore, promisifyRequest } from 'idb-keyval';
import { watched } from './watched-storage';

// On the web AsyncStorage is localStorage, which three seasons would overflow.
const store = createStore('gainline', 'values');

/** Commits at once: WebKit keeps the store locked if the page is left before that happens by itself. */
function transact<Result>(
  mode: IDBTransactionMode,
  ask: (values: IDBObjectStore) => IDBRequest<Result>[],
): Promise<Result[]> {
  return store(mode, async (values) => {
    const requests = ask(values);
    values.transaction.commit();
    await promisifyRequest(values.transaction);
    return requests.map(({ result }) => result);
  });
}

export const storage: Storage = watched({
  async keys() {
    const [keys] = await transact('readonly', (values) => [values.getAllKeys()]);
    return keys as string[];
  },
  getMany: (keys) => transact('readonly', (values) => keys.map((key) => values.get(key))),
  async set(key, value) {
    await transact('readwrite', (values) => [values.put(value, key)]);
  },
  async removeMany(keys) {
    await transact('readwrite', (values) => keys.map((key) => values.delete(key)));
  },
});
