import type { DocumentPicker, PickedDocument } from '@/lib/services/document-picker';

export interface DocumentPickerStandIn extends DocumentPicker {
  /** Sets the file that the next pick returns. Without one, a pick behaves as cancelled. */
  setNextDocument(name: string, content: string | Uint8Array): void;
}

function createPickedDocument(name: string, bytes: Uint8Array): PickedDocument {
  return { name, byteCount: bytes.length, readBytes: async () => bytes, discard: () => undefined };
}

export function createDocumentPickerStandIn(): DocumentPickerStandIn {
  const pendingDocuments: PickedDocument[] = [];
  return {
    pickDocument: async () => pendingDocuments.shift() ?? null,
    setNextDocument: (name, content) => {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pendingDocuments.push(createPickedDocument(name, bytes));
    },
  };
}
