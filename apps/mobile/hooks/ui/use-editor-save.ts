import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDiscardGuard } from './use-discard-guard';

export interface EditorStatus {
  isSaving: boolean;
  hasSaveFailed: boolean;
}

interface EditorSave extends EditorStatus {
  /** Runs `save` and closes the screen. A failure keeps the form, and a double tap saves once. */
  saveAndClose: (save: () => Promise<void>) => Promise<void>;
}

/** Also asks before the screen closes while `isDirty`. */
export function useEditorSave(isDirty: boolean): EditorSave {
  const navigation = useNavigation();
  const { allowLeave } = useDiscardGuard(isDirty);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const hasStarted = useRef(false);

  async function saveAndClose(save: () => Promise<void>): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setStatus('saving');
    try {
      await save();
    } catch {
      hasStarted.current = false;
      setStatus('failed');
      return;
    }
    allowLeave();
    navigation.goBack();
  }

  return { isSaving: status === 'saving', hasSaveFailed: status === 'failed', saveAndClose };
}
