import { Appearance } from 'react-native';

import type { AppearanceService } from '@/lib/services/appearance';

export const deviceAppearance: AppearanceService = {
  applyPreference: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
