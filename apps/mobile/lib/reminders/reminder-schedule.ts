import type { PlannedReminder } from '@tallypaw/domain/pet/reminder-plan';
import { Mutex } from 'async-mutex';

import type { Notifier } from '@/lib/services/notifier';

/** The schedule belongs to the phone. Interleaved updates would duplicate or revive reminders. */
const scheduleMutex = new Mutex();

/** Replaces all pending reminders. Without the permission it only cancels. */
export function replaceReminders(
  notifier: Notifier,
  title: string,
  reminders: readonly PlannedReminder[],
): Promise<void> {
  return scheduleMutex.runExclusive(async () => {
    await notifier.cancelAll();
    if ((await notifier.getPermission()) !== 'granted') return;
    await Promise.all(
      reminders.map(({ time, text }) => notifier.schedule(time, { title, body: text })),
    );
  });
}

/** Cancels all pending reminders, after any update in progress. */
export function cancelReminders(notifier: Notifier): Promise<void> {
  return scheduleMutex.runExclusive(() => notifier.cancelAll());
}
