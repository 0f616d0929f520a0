import { Mutex } from 'async-mutex';

import type { SecureStorage } from '@/lib/services/secure-storage';

/** At most 500 code points, so at most 2,000 bytes: some iOS releases refuse larger values. */
const CHUNK_PATTERN = /[^]{1,500}/gu;
/** expo-secure-store accepts only letters, digits, ".", "-" and "_" in a key. */
const ESCAPED_KEY_CHARACTERS = /[^A-Za-z0-9-]/g;

/**
 * Adapts `store`, which limits key characters and value size, to any key and value. A key holds the
 * list of its chunk keys. That list is replaced last, so an interrupted write keeps the old value.
 */
export function createChunkedStorage(store: SecureStorage): SecureStorage {
  const mutex = new Mutex();

  async function readChunkKeys(listKey: string): Promise<string[] | null> {
    return JSON.parse((await store.getItem(listKey)) ?? 'null') as string[] | null;
  }

  async function removeChunks(chunkKeys: string[] | null): Promise<void> {
    await Promise.all((chunkKeys ?? []).map((chunkKey) => store.removeItem(chunkKey)));
  }

  async function readValue(listKey: string): Promise<string | null> {
    const chunkKeys = await readChunkKeys(listKey);
    if (!chunkKeys) return null;
    const chunks = await Promise.all(chunkKeys.map((chunkKey) => store.getItem(chunkKey)));
    return chunks.includes(null) ? null : chunks.join('');
  }

  async function writeValue(listKey: string, value: string): Promise<void> {
    const previousKeys = await readChunkKeys(listKey);
    const generation = previousKeys?.includes(`${listKey}.a0`) ? 'b' : 'a';
    const chunkKeys: string[] = [];
    for (const chunk of value.match(CHUNK_PATTERN) ?? []) {
      const chunkKey = `${listKey}.${generation}${chunkKeys.length}`;
      await store.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    await store.setItem(listKey, JSON.stringify(chunkKeys));
    await removeChunks(previousKeys);
  }

  async function removeValue(listKey: string): Promise<void> {
    await removeChunks(await readChunkKeys(listKey));
    await store.removeItem(listKey);
  }

  return {
    getItem: (key) => mutex.runExclusive(() => readValue(escapeKey(key))),
    setItem: (key, value) => mutex.runExclusive(() => writeValue(escapeKey(key), value)),
    removeItem: (key) => mutex.runExclusive(() => removeValue(escapeKey(key))),
  };
}

function escapeKey(key: string): string {
  return key.replace(ESCAPED_KEY_CHARACTERS, (character) => `_${character.charCodeAt(0)}_`);
}
