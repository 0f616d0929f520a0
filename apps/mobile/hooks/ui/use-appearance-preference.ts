import { createContext, use } from 'react';

import type { AppearancePreference } from '@/lib/services/appearance';

interface AppearanceSetting {
  preference: AppearancePreference;
  /** Applies at once, and rejects when the choice could not be stored for the next launch. */
  setPreference: (preference: AppearancePreference) => Promise<void>;
}

export const AppearanceSettingContext = createContext<AppearanceSetting | null>(null);

export function useAppearancePreference(): AppearanceSetting {
  const setting = use(AppearanceSettingContext);
  if (!setting) throw new Error('useAppearancePreference must be called inside UiProvider');
  return setting;
}
