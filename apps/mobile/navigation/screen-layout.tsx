import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/**
 * Gives a screen its own `SafeAreaProvider`. iOS presents a modal screen outside the root provider's
 * native view, where `SafeAreaView` gets no inset updates and can stay at zero.
 */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}
