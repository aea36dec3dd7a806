import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorageService } from './createStorageService';

const storage = createStorageService();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads what it wrote', async () => {
  await storage.setItem('work', 'dented');

  await expect(storage.getItem('work')).resolves.toBe('dented');
});

it('reads a missing key as null', async () => {
  await expect(storage.getItem('work')).resolves.toBeNull();
});

it('removes only the given keys', async () => {
  await storage.setItem('work', '1');
  await storage.setItem('cache', '2');

  await storage.removeItems(['cache']);

  await expect(storage.getAllKeys()).resolves.toEqual(['work']);
});

it('makes no native call for an empty key list', async () => {
  await storage.removeItems([]);

  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});

it('rejects a failed read, so that it is not taken for a missing key', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));

  await expect(storage.getItem('work')).rejects.toThrow('Row too big');
});

it('rejects a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('work', 'dented')).rejects.toThrow('disk is full');
});
