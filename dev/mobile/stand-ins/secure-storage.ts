import type { SecureStorage } from '@/lib/services/secure-storage';

/** Keeps values in `values`, which a test can pass to a restarted app. */
export function createSecureStorageStandIn(values = new Map<string, string>()): SecureStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
