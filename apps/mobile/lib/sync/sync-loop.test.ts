import { SyncLoop } from './sync-loop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createLoop(isOnline = true) {
  const runSync = jest.fn(async (_shouldPull: boolean) => {});
  return { runSync, loop: new SyncLoop(runSync, isOnline) };
}

describe('SyncLoop', () => {
  it('merges waiting requests into one run', async () => {
    const { runSync, loop } = createLoop();
    await Promise.all([loop.push(), loop.sync(), loop.push()]);
    expect(runSync.mock.calls).toEqual([[true]]);
  });

  it('starts no run while one is in progress', async () => {
    const { runSync, loop } = createLoop();
    runSync.mockReturnValue(new Promise(() => {}));
    void loop.sync();
    await jest.advanceTimersByTimeAsync(0);
    void loop.sync();
    await jest.advanceTimersByTimeAsync(0);
    expect(runSync).toHaveBeenCalledTimes(1);
  });

  it('does not run while offline', async () => {
    const { runSync, loop } = createLoop(false);
    expect(await loop.sync()).toBe(false);
    expect(runSync).not.toHaveBeenCalled();
  });

  it('pushes and pulls on reconnect', async () => {
    const { runSync, loop } = createLoop(false);
    loop.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(runSync.mock.calls).toEqual([[true]]);
  });

  it('retries a failure after 1, 2 and 4 seconds', async () => {
    const { runSync, loop } = createLoop();
    const startTime = Date.now();
    const runTimes: number[] = [];
    runSync.mockImplementation(async () => {
      runTimes.push(Date.now() - startTime);
      throw new Error('unavailable');
    });
    await loop.sync();
    await jest.advanceTimersByTimeAsync(7000);
    expect(runTimes).toEqual([0, 1000, 3000, 7000]);
  });

  it('does not retry once stopped', async () => {
    const { runSync, loop } = createLoop();
    runSync.mockRejectedValue(new Error('unavailable'));
    await loop.sync();
    loop.stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(runSync).toHaveBeenCalledTimes(1);
  });
});
