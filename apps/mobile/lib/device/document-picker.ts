import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker, PickedDocument } from '@/lib/services/document-picker';

async function pickDocument(): Promise<PickedDocument | null> {
  // No MIME filter: Android providers report CSV files under many types, including application/octet-stream.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const cachedFile = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: cachedFile.size,
    readBytes: () => cachedFile.bytes(),
    discard: () => cachedFile.delete(),
  };
}

export function createDocumentPicker(): DocumentPicker {
  return { pickDocument };
}
