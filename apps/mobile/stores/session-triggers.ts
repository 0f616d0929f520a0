import type { AccountSession } from './account-session';
import { expandRecurringRules } from './recurring-actions';

const DATE_CHECK_INTERVAL_MS = 30_000;

/**
 * Syncs and generates due recurring entries now, on foreground, on reconnect and when the date or a
 * rule changes. Returns the function that stops this.
 */
export function startSessionTriggers(session: AccountSession): () => void {
  const { appLifecycle, connectivity } = session.services;

  function generateDueEntries(): void {
    // The payments stay due after a storage failure, so the next trigger repeats the attempt.
    expandRecurringRules(session).catch((error: unknown) => {
      console.warn('expandRecurringRules failed', error);
    });
  }

  async function handleForeground(): Promise<void> {
    generateDueEntries();
    session.setOnline(await connectivity.isOnline());
    await session.sync();
  }

  const dateTimer = setInterval(() => session.refreshToday(), DATE_CHECK_INTERVAL_MS);
  const unsubscribers = [
    connectivity.subscribe((isOnline) => session.setOnline(isOnline)),
    appLifecycle.subscribe((state) => {
      if (state === 'active') void handleForeground();
    }),
    session.store.subscribe((state, previous) => {
      if (state.today !== previous.today || state.recurringRules !== previous.recurringRules) {
        generateDueEntries();
      }
    }),
  ];
  void handleForeground();

  return () => {
    clearInterval(dateTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
