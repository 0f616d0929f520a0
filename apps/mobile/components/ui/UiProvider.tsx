import type { PropsWithChildren, ReactElement } from 'react';

import { ToastProvider } from './ToastProvider';

export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return <ToastProvider>{children}</ToastProvider>;
}
