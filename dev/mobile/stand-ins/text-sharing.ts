import type { TextSharing } from '@/lib/services/text-sharing';

export interface TextSharingStandIn extends TextSharing {
  copiedTexts: string[];
  sharedTexts: string[];
}

/** Records the text instead of handing it to the system. */
export function createTextSharingStandIn(): TextSharingStandIn {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  return {
    copiedTexts,
    sharedTexts,
    async copy(text) {
      copiedTexts.push(text);
    },
    async share(text) {
      sharedTexts.push(text);
    },
  };
}
