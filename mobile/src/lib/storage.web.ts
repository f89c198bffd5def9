import type { Storage } from '@gainline/sync/ports';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

// On the web AsyncStorage is localStorage, which three seasons would overflow.
const store = createStore('gainline', 'values');

// Asks the browser not to clear the outbox when the disk runs low.
void navigator.storage?.persist();

export const storage: Storage = {
  keys: () => keys<string>(store),
  getMany: (names) => getMany<string>(names, store),
  set: (key, value) => set(key, value, store),
  removeMany: (names) => delMany(names, store),
};
