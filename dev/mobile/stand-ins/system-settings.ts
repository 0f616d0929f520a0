import type { SystemSettings } from '@/lib/services/system-settings';

interface SystemSettingsStandIn extends SystemSettings {
  getOpenCount(): number;
}

export function createSystemSettingsStandIn(): SystemSettingsStandIn {
  let openCount = 0;
  return {
    getOpenCount: () => openCount,
    open: async () => {
      openCount += 1;
    },
  };
}
