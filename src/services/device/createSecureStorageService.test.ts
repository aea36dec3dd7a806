import * as SecureStore from 'expo-secure-store';

import { createSecureStorageService } from './createSecureStorageService';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('writes items that need no prompt, stay on this device and are readable in the background', async () => {
  await createSecureStorageService().setItem('session.1', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.1', 'tokens', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
