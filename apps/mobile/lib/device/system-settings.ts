import { Linking } from 'react-native';

import type { SystemSettings } from '@/lib/services/system-settings';

export const deviceSystemSettings: SystemSettings = {
  open: () => Linking.openSettings(),
};
