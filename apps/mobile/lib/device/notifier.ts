import * as Notifications from 'expo-notifications';

import { i18n } from '@/lib/i18n';
import type { Notifier } from '@/lib/services/notifier';

const CHANNEL_ID = 'daily-reminder';

/** Android 13 and later show no permission prompt until a channel exists. A no-op on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('pet:reminder.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifier(): Notifier {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },

    async schedule(time, { title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToTaps(listener) {
      // The library keeps the last response until it is cleared, which would replay the tap.
      const handleTap = (): void => {
        Notifications.clearLastNotificationResponse();
        listener();
      };
      if (Notifications.getLastNotificationResponse()) handleTap();
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}
