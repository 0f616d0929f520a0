import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppLock } from '@/hooks/lock/use-app-lock';
import { IsLockedContext } from '@/hooks/lock/use-is-locked';
import { useHardwareBack } from '@/hooks/onboarding/use-hardware-back';

import { LockCover } from './LockCover';

/** Hides `children` while locked. They stay mounted, so a half-typed entry survives. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { isLocked, isCovered, hasUnlocked, unlock } = useAppLock();
  useHardwareBack(isLocked, BackHandler.exitApp);

  const cover = <LockCover onUnlock={isLocked ? unlock : undefined} />;
  return (
    <IsLockedContext value={isLocked}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {hasUnlocked && children}
      </View>
      {isCovered &&
        // On iOS, modal screens are presented above every ordinary view.
        (Platform.OS === 'ios' ? (
          <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{cover}</FullWindowOverlay>
        ) : (
          cover
        ))}
    </IsLockedContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
