import type { MediaStore } from '@/lib/services/media-store';

export interface MediaStoreStandIn extends MediaStore {
  /** While true, every call rejects. */
  isFailing: boolean;
  delayMs: number;
}

export function createMediaStoreStandIn(): MediaStoreStandIn {
  const files = new Map<string, Uint8Array>();

  async function simulateAccess(): Promise<void> {
    if (standIn.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, standIn.delayMs));
    if (standIn.isFailing) throw new Error('MediaStore call rejected: isFailing is true');
  }

  const standIn: MediaStoreStandIn = {
    isFailing: false,
    delayMs: 0,
    async put(bytes, key) {
      await simulateAccess();
      files.set(key, bytes);
    },
    async get(key) {
      await simulateAccess();
      return files.get(key) ?? null;
    },
    async delete(key) {
      await simulateAccess();
      files.delete(key);
    },
    async listKeys() {
      await simulateAccess();
      return [...files.keys()];
    },
  };
  return standIn;
}
