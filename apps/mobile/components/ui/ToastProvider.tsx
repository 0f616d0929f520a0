import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CurrentToastContext, type Toast, ToastActionsContext } from '@/hooks/ui/use-toast';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [actions] = useState(() => ({ showToast: setToast, hideToast: () => setToast(null) }));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}
