import type { EntryDraft } from '@tallypaw/domain/documents/entry';
import { useRef, useState } from 'react';

import { useLogEntries } from '@/hooks/pet/use-log-entries';
import { useServices } from '@/hooks/use-services';

type SaveState = { status: 'editing' | 'saving' | 'failed' } | { status: 'saved'; entryId: string };

interface SaveEntry {
  saveState: SaveState;
  /** Ignores further calls from the first one until it fails or `resumeEditing` is called. */
  saveEntry: (draft: EntryDraft) => void;
  resumeEditing: () => void;
}

export function useSaveEntry(): SaveEntry {
  const { haptics } = useServices();
  const { logEntries } = useLogEntries();
  const [saveState, setSaveState] = useState<SaveState>({ status: 'editing' });
  const isLocked = useRef(false);

  function saveEntry(draft: EntryDraft): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setSaveState({ status: 'saving' });
    logEntries([draft]).then(
      ([result]) => {
        if (result) setSaveState({ status: 'saved', entryId: result.entry.id });
      },
      () => {
        isLocked.current = false;
        haptics.play('error');
        setSaveState({ status: 'failed' });
      },
    );
  }

  function resumeEditing(): void {
    isLocked.current = false;
    setSaveState({ status: 'editing' });
  }

  return { saveState, saveEntry, resumeEditing };
}
