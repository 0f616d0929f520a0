import { createContext, use } from 'react';

export interface Toast {
  message: string;
  /** Adds an Undo button. A rejection is reported in a second toast. */
  onUndo?: () => Promise<unknown> | void;
}

interface ToastActions {
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export const CurrentToastContext = createContext<Toast | null>(null);
export const ToastActionsContext = createContext<ToastActions | null>(null);

export function useToast(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('useToast must be called inside UiProvider');
  return actions;
}
