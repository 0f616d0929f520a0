import type { NotificationPermission, NotificationText, Notifier } from '@/lib/services/notifier';

export interface NotifierStandIn extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the next permission prompt. */
  promptAnswer: NotificationPermission;
  scheduled: (NotificationText & { time: Date })[];
  tapNotification(): void;
}

/** Records the schedule instead of notifying. */
export function createNotifierStandIn(): NotifierStandIn {
  const listeners = new Set<() => void>();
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
      return () => listeners.delete(listener);
    },
    tapNotification: () => listeners.forEach((listener) => listener()),
  };
  return notifier;
}
