import { createStore } from 'zustand/vanilla';

import { cancelReminders } from '@/lib/reminders/reminder-schedule';
import type { AppServices } from '@/lib/services/app-services';
import type { AuthUser } from '@/lib/services/auth';
import { AccountStorage } from '@/lib/storage/account-storage';
import { listDeviceValueKeys } from '@/lib/storage/device-values';
import { OUTBOX_PREFIX } from '@/lib/storage/outbox';
import { AccountDeletedError } from '@/lib/sync/synchronize';

import { removeAccount, removeDeletedAccounts } from './account-removal';
import { AccountSession } from './account-session';
import { watchPurchases } from './premium-actions';
import { PENDING_IMAGE_PREFIX } from './receipt-images';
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
  /** Aborts the latest attempt to open, so that it neither stores nor publishes anything more. */
  private attempt = new AbortController();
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
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    const { user } = this.store.getState();
    const setPhase = (phase: SessionPhase): void => {
      if (!signal.aborted) this.store.setState({ phase });
    };
    if (user === null) {
      setPhase({ status: 'signedOut' });
      await cancelReminders(this.services.notifier);
      return this.removeDeletedAccounts();
    }

    setPhase({ status: 'opening' });
    try {
      const session = await AccountSession.open(this.services, user.uid, {
        onDownloadProgress: (entryCount) => setPhase({ status: 'downloading', entryCount }),
        signal,
      });
      if (session === null) return setPhase({ status: 'onboarding' });
      if (!signal.aborted) this.startSession(session);
    } catch (error) {
      setPhase({ status: 'failed', error });
    }
  }

  /** Removes the account's data from the phone, except for receipt images, and signs out. */
  async signOut(): Promise<void> {
    const { user, phase } = this.store.getState();
    if (user === null) return;
    this.stopSession();
    this.store.setState({ phase: { status: 'opening' } });
    try {
      const storage = await AccountStorage.open(this.services.storage, user.uid);
      // Only an open session can warn about unsynced changes, so without one they are kept.
      const hasUnseenChanges =
        phase.status !== 'ready' && storage.listKeys(OUTBOX_PREFIX).length > 0;
      if (!hasUnseenChanges)
        await storage.clear(listDeviceValueKeys(storage, PENDING_IMAGE_PREFIX));
      await this.services.auth.signOut();
    } catch (error) {
      await this.reopen();
      throw error;
    }
  }

  /**
   * Like `signOut`, for an account that no longer exists. Its receipt images go too. A sync can
   * notice the deletion first, so by now nobody or another user may be signed in.
   */
  async signOutDeletedAccount(uid: string): Promise<void> {
    if (this.store.getState().user?.uid === uid) await this.signOut();
    await removeAccount(this.services, uid);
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
    this.attempt.abort();
    this.closeSession?.();
    this.closeSession = null;
  }
}
