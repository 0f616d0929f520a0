import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/services/document-picker';

/** Reads the picked file through the DOM, because expo-file-system does not run in a browser. */
export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    pickDocument: async () => {
      const result = await getDocumentAsync({ base64: false });
      const file = result.assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        discard: () => undefined,
      };
    },
  };
}
