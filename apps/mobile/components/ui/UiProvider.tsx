import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { z } from 'zod';

import { AppearanceSettingContext } from '@/hooks/ui/use-appearance-preference';
import { useServices } from '@/hooks/use-services';
import { APPEARANCE_PREFERENCES, type AppearancePreference } from '@/lib/services/appearance';
import { ColorSchemeContext } from '@/theme/use-theme';

import { ToastProvider } from './ToastProvider';

/** Not tied to an account: the sign-in screen keeps the chosen appearance too. */
const STORAGE_KEY = 'tallypaw/appearance';

const preferenceSchema = z.enum(APPEARANCE_PREFERENCES).catch('system');

/** Provides the colour scheme and the toast. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance, storage } = useServices();
  const [preference, setCurrentPreference] = useState<AppearancePreference>('system');

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (storedValue) => setCurrentPreference(preferenceSchema.parse(storedValue)),
      () => setCurrentPreference('system'),
    );
  }, [storage]);

  useEffect(() => appearance.applyPreference(preference), [appearance, preference]);

  function setPreference(selectedPreference: AppearancePreference): Promise<void> {
    setCurrentPreference(selectedPreference);
    return storage.setItem(STORAGE_KEY, selectedPreference);
  }

  return (
    <AppearanceSettingContext value={{ preference, setPreference }}>
      <ColorSchemeContext value={preference}>
        <ToastProvider>{children}</ToastProvider>
      </ColorSchemeContext>
    </AppearanceSettingContext>
  );
}
