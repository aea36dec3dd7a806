import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageService } from '../StorageService';

export function createStorageService(): StorageService {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
