import type { AppearancePreference, AppearanceService } from '@/lib/services/appearance';

interface AppearanceStandIn extends AppearanceService {
  appliedPreferences: AppearancePreference[];
}

export function createAppearanceStandIn(): AppearanceStandIn {
  const appliedPreferences: AppearancePreference[] = [];
  return {
    appliedPreferences,
    applyPreference: (preference) => {
      appliedPreferences.push(preference);
    },
  };
}
