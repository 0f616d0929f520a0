import { createStore } from 'zustand/vanilla';

import { cancelReminders } from '@/lib/reminders/reminder-schedule';
import type { AppServices } from '@/lib/services/app-services';
import type { AuthUser } from '@/lib/services/auth';
import { AccountStorage } from '@/lib/storage/account-storage';
import { OUTBOX_PREFIX } from '@/lib/storage/outbox';
import { AccountDeletedError } from '@/lib/sync/synchronize';

import { removeDeletedAccounts } from './account-removal';
import { AccountSession } from './account-session';
import { watchPurchases } from './premium-actions';
import { deleteAccountImages } from './receipt-images';
import { startSessionTriggers } from './session-triggers';

export type SessionPhase =
  | { status: 'opening' }
  | { status: 'signedOut' }
  | { status: 'downloading'; entryCount: number }
  | { status: 'failed'; error: unknown }
  | { status: 'onboarding' }
  | { status: 'ready'; session: AccountSession };

interface SessionManagerState {
  user: AuthUser | null;
  phase: SessionPhase;
}

/** Opens and closes the account session as the signed-in user changes. */
export class SessionManager {
  readonly store = createStore<SessionManagerState>(() => ({
    user: null,
    phase: { status: 'opening' },
  }));
  /** Identifies the latest attempt to open, so that an earlier one cannot publish its result. */
  private attemptNumber = 0;
  private closeSession: (() => void) | null = null;

  constructor(private readonly services: AppServices) {}

  /** Follows the signed-in user until the returned function is called. */
  start(): () => void {
    let currentUid: string | null | undefined;
    const unsubscribe = this.services.auth.subscribe((user) => {
      this.store.setState({ user });
      if (currentUid === (user?.uid ?? null)) return;
      currentUid = user?.uid ?? null;
      void this.reopen();
    });
    return () => {
      unsubscribe();
      this.stopSession();
    };
  }

  /** Opens the current user's account again, as after onboarding or a failure. */
  async reopen(): Promise<void> {
    this.stopSession();
    const { attemptNumber } = this;
    const { user } = this.store.getState();
    const setPhase = (phase: SessionPhase): void => {
      if (attemptNumber === this.attemptNumber) this.store.setState({ phase });
    };
    if (user === null) {
      setPhase({ status: 'signedOut' });
      await cancelReminders(this.services.notifier);
      return this.removeDeletedAccounts();
    }

    setPhase({ status: 'opening' });
    try {
      const session = await AccountSession.open(this.services, user.uid, (entryCount) =>
        setPhase({ status: 'downloading', entryCount }),
      );
      if (session === null) return setPhase({ status: 'onboarding' });
      if (attemptNumber === this.attemptNumber) this.startSession(session);
    } catch (error) {
      setPhase({ status: 'failed', error });
    }
  }

  /** Removes the account's data from the phone, except for receipt images, and signs out. */
  async signOut(): Promise<void> {
    const { user, phase } = this.store.getState();
    this.stopSession();
    this.store.setState({ phase: { status: 'opening' } });
    try {
      const storage = user && (await AccountStorage.open(this.services.storage, user.uid));
      // Only an open session can warn about unsynced changes, so without one they are kept.
      const hasUnseenChanges = phase.status !== 'ready' && storage?.listKeys(OUTBOX_PREFIX).length;
      if (!hasUnseenChanges) await storage?.clear();
      await this.services.auth.signOut();
    } catch (error) {
      await this.reopen();
      throw error;
    }
  }

  /** Like `signOut`, for an account that no longer exists. Its receipt images go too. */
  async signOutDeletedAccount(uid: string): Promise<void> {
    await Promise.all([this.signOut(), deleteAccountImages(this.services.mediaStore, uid)]);
  }

  private startSession(session: AccountSession): void {
    const unsubscribe = session.store.subscribe(({ syncError }) => {
      if (syncError instanceof AccountDeletedError) void this.signOutDeletedAccount(session.uid);
    });
    const stopTriggers = startSessionTriggers(session);
    const stopWatchingPurchases = watchPurchases(session, this.services);
    this.closeSession = () => {
      unsubscribe();
      stopTriggers();
      stopWatchingPurchases();
      session.close();
    };
    this.store.setState({ phase: { status: 'ready', session } });
  }

  /** A failure, such as being offline, leaves the work for the next sign-out or signed-out launch. */
  private removeDeletedAccounts(): Promise<void> {
    return removeDeletedAccounts(this.services).catch((error: unknown) => {
      console.info('removeDeletedAccounts failed', error);
    });
  }

  private stopSession(): void {
    this.attemptNumber += 1;
    this.closeSession?.();
    this.closeSession = null;
  }
}
