import type { Storage } from '@gainline/sync/ports';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { watched } from './watched-storage';

export const storage: Storage = watched({
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key));
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
});
