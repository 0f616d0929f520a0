import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

interface LockSwitchView {
  /** Why the lock could not be turned on, or null. */
  refusalMessage: string | null;
  requestChange: (isEnabled: boolean) => Promise<void>;
}

/** Turns the lock on only after the user has passed the prompt once. */
export function useLockSwitch(onChange: (isEnabled: boolean) => void): LockSwitchView {
  const { t } = useTranslation('lock');
  const { deviceSecurity } = useServices();
  const [refusal, setRefusal] = useState<'notEnrolled' | 'unsupported' | 'unverified' | null>(null);

  async function requestChange(isEnabled: boolean): Promise<void> {
    setRefusal(null);
    if (!isEnabled) return onChange(false);

    const status = await deviceSecurity.getBiometricsStatus();
    if (status !== 'available') return setRefusal(status);
    const result = await deviceSecurity.authenticate(t('enablePrompt'));
    return result === 'verified' ? onChange(true) : setRefusal('unverified');
  }

  return { refusalMessage: refusal && t(`refusal.${refusal}`), requestChange };
}
