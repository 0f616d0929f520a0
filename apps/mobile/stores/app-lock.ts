import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LifecycleState } from '@/lib/services/app-lifecycle';
import type { AppServices } from '@/lib/services/app-services';

const GRACE_PERIOD_MS = 60_000;

interface AppLockState {
  isLocked: boolean;
  /** False until the first unlock, so that no data is rendered before it. */
  hasUnlocked: boolean;
  isInForeground: boolean;
  isPrompting: boolean;
}

type LockServices = Pick<AppServices, 'appLifecycle' | 'clock' | 'deviceSecurity'>;

/** Locks on open and after 60 seconds in the background, while `isEnabled` returns true. */
export class AppLock {
  readonly store: StoreApi<AppLockState>;
  private backgroundedAt: number | null = null;

  constructor(
    private readonly services: LockServices,
    private readonly isEnabled: () => boolean,
    private readonly promptMessage: string,
  ) {
    this.store = createStore<AppLockState>(() => ({
      isLocked: isEnabled(),
      hasUnlocked: !isEnabled(),
      isInForeground: services.appLifecycle.getState() === 'active',
      isPrompting: false,
    }));
  }

  /** Prompts when locked, and follows the app's state until the returned function is called. */
  start(): () => void {
    const { appLifecycle } = this.services;
    // A launch passes through `inactive`, and the system refuses a prompt until it has ended.
    const isLaunching = appLifecycle.getState() !== 'active';
    if (isLaunching) this.backgroundedAt = this.services.clock.now().getTime();
    this.store.setState({ isInForeground: !isLaunching });
    if (!isLaunching) void this.unlock();
    return appLifecycle.subscribe((state) => this.handleLifecycleState(state));
  }

  async unlock(): Promise<void> {
    const { isLocked, isPrompting } = this.store.getState();
    if (!isLocked || isPrompting) return;

    this.store.setState({ isPrompting: true });
    const result = await this.services.deviceSecurity
      .authenticate(this.promptMessage)
      .catch(() => 'failed');
    // A phone without a passcode cannot verify anyone, and must not shut its owner out.
    const unlockedState = result === 'failed' ? {} : { isLocked: false, hasUnlocked: true };
    this.store.setState({ ...unlockedState, isPrompting: false });
  }

  private handleLifecycleState(state: LifecycleState): void {
    const now = this.services.clock.now().getTime();
    const { isLocked, isPrompting } = this.store.getState();
    // The prompt itself takes the app out of the foreground.
    if (state === 'background' && !isPrompting) this.backgroundedAt ??= now;
    if (state !== 'active' || this.backgroundedAt === null) {
      this.store.setState({ isInForeground: state === 'active' });
      return;
    }
    const awayMs = now - this.backgroundedAt;
    this.backgroundedAt = null;
    // Setting the clock back must not extend the grace period.
    const hasGraceEnded = awayMs >= GRACE_PERIOD_MS || awayMs < 0;
    this.store.setState({
      isInForeground: true,
      isLocked: isLocked || (hasGraceEnded && this.isEnabled()),
    });
    void this.unlock();
  }
}
