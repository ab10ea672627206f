import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from '@/lib/device/expo/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

it('stores a secret so that no backup carries it to another phone', async () => {
  await expoSecureStorage.setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'this-device-only',
  });
});
