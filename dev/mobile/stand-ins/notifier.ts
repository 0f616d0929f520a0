import type { NotificationPermission, NotificationText, Notifier } from '@/lib/services/notifier';

export interface NotifierStandIn extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the next permission prompt. */
  promptAnswer: NotificationPermission;
  scheduled: (NotificationText & { time: Date })[];
  /** A tap without a subscriber is delivered to the next one, as when it launches the app. */
  tapNotification(): void;
}

/** Records the schedule instead of notifying. */
export function createNotifierStandIn(): NotifierStandIn {
  const listeners = new Set<() => void>();
  let hasLaunchTap = false;
  const notifier: NotifierStandIn = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },
    async schedule(time, text) {
      notifier.scheduled.push({ time, ...text });
    },
    async cancelAll() {
      notifier.scheduled = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (hasLaunchTap) notifier.tapNotification();
      return () => listeners.delete(listener);
    },
    tapNotification() {
      hasLaunchTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
  return notifier;
}
