import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useAccountSession } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { AppLock } from '@/stores/app-lock';

interface AppLockView {
  isLocked: boolean;
  /** Also true in the app switcher during the grace period. */
  isCovered: boolean;
  hasUnlocked: boolean;
  unlock: () => void;
}

export function useAppLock(): AppLockView {
  const { t } = useTranslation('lock');
  const services = useServices();
  const session = useAccountSession();
  const isEnabled = useAccount((state) => state.profile.isLockEnabled);
  const [lock] = useState(
    () => new AppLock(services, () => session.getState().profile.isLockEnabled, t('prompt')),
  );
  const { isLocked, hasUnlocked, isInForeground } = useStore(lock.store);

  useEffect(() => lock.start(), [lock]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    void services.deviceSecurity.setSwitcherHidden(true);
    return () => void services.deviceSecurity.setSwitcherHidden(false);
  }, [services, isEnabled]);

  useEffect(() => {
    // The keyboard's suggestions show typed text above the cover.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return {
    isLocked,
    isCovered: isLocked || (isEnabled && !isInForeground),
    hasUnlocked,
    unlock: () => void lock.unlock(),
  };
}
