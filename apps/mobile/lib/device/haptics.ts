import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/lib/services/haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  play: (feedback) => {
    // A device without a vibration motor must not fail the action that requested feedback.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
