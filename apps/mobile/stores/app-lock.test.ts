import { createStandIns } from '../../../dev/mobile/stand-ins/create-stand-ins';
import { AppLock } from './app-lock';

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Returns a lock that has been opened once. Later prompts fail. */
async function startUnlocked(isEnabled = true) {
  const services = createStandIns();
  const lock = new AppLock(services, () => isEnabled, 'Unlock');
  lock.start();
  await flushPromises();
  services.deviceSecurity.result = 'failed';

  async function leaveApp(durationMs: number, state: 'background' | 'inactive' = 'background') {
    services.appLifecycle.setState(state);
    services.clock.advance(durationMs);
    services.appLifecycle.setState('active');
    await flushPromises();
    return lock.store.getState().isLocked;
  }
  return { ...services, lock, leaveApp };
}

describe('AppLock', () => {
  it('is locked on open', () => {
    expect(new AppLock(createStandIns(), () => true, '').store.getState().isLocked).toBe(true);
  });

  it('prompts only once a launch has reached the foreground', async () => {
    const services = createStandIns();
    services.appLifecycle.setState('inactive');
    new AppLock(services, () => true, '').start();
    expect(services.deviceSecurity.promptCount).toBe(0);
    services.appLifecycle.setState('active');
    expect(services.deviceSecurity.promptCount).toBe(1);
  });

  it.each([
    ['stays open after 30 seconds in the background', 30_000, false],
    ['locks after 60 seconds in the background', 60_000, true],
    ['locks when the clock was set back', -60_000, true],
  ])('%s', async (_, durationMs, isLocked) => {
    expect(await (await startUnlocked()).leaveApp(durationMs)).toBe(isLocked);
  });

  it('does not count time under a system prompt', async () => {
    expect(await (await startUnlocked()).leaveApp(120_000, 'inactive')).toBe(false);
  });

  it('never locks while turned off', async () => {
    expect(await (await startUnlocked(false)).leaveApp(120_000)).toBe(false);
  });

  it('shows one prompt at a time', async () => {
    const { deviceSecurity, lock, leaveApp } = await startUnlocked();
    deviceSecurity.result = new Promise(() => {});
    await leaveApp(60_000);
    await leaveApp(60_000);
    void lock.unlock();
    expect(deviceSecurity.promptCount).toBe(2);
  });

  it('does not prompt again by itself after a cancelled prompt', async () => {
    const { deviceSecurity, leaveApp } = await startUnlocked();
    await leaveApp(60_000);
    await leaveApp(0, 'inactive');
    expect(deviceSecurity.promptCount).toBe(2);
  });

  it('opens on a phone whose passcode was removed', async () => {
    const { deviceSecurity, leaveApp } = await startUnlocked();
    deviceSecurity.result = 'unprotected';
    expect(await leaveApp(60_000)).toBe(false);
  });
});
