import { Directory, File, Paths } from 'expo-file-system';

import type { MediaStore } from '@/lib/services/media-store';

export function createDeviceMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, 'media');

  return {
    async put(bytes, key) {
      directory.create({ idempotent: true });
      new File(directory, key).write(bytes);
    },
    async get(key) {
      const file = new File(directory, key);
      return file.exists ? file.bytes() : null;
    },
    async delete(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    },
    async listKeys() {
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
  };
}
