import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/lib/services/secure-storage';

import { createChunkedStorage } from './chunked-storage';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores values in the iOS Keychain, or on Android encrypted with a Keystore key. */
export function createDeviceSecureStorage(): SecureStorage {
  return createChunkedStorage({
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  });
}
