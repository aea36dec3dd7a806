import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from '../SecureStorageService';

export function createSecureStorageService(): SecureStorageService {
  // The background task reads tokens while the device is locked. iOS fixes an item's
  // accessibility at its first write.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
