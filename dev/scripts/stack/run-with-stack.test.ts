import { constants } from 'node:os';

import { startEmulators } from './emulators';
import { watchDevFunctions } from './functions-bundle';
import { startMailInbox } from './mail-inbox';
import { startMetro } from './metro';
import { runWithStack } from './run-with-stack';

jest.mock('./emulators', () => ({ startEmulators: jest.fn() }));
jest.mock('./functions-bundle', () => ({ watchDevFunctions: jest.fn() }));
jest.mock('./mail-inbox', () => ({ startMailInbox: jest.fn() }));
jest.mock('./metro', () => ({ startMetro: jest.fn() }));
jest.mock('./prerequisites');

function createService(overrides = {}) {
  return {
    exited: new Promise<number>(() => {}),
    waitUntilReady: async () => {},
    stop: jest.fn(async () => {}),
    ...overrides,
  };
}

/** Interrupts the run while the emulators start. They become ready during the shutdown. */
function runWithInterruptedStart() {
  let markReady = () => {};
  const emulators = createService({
    waitUntilReady() {
      process.emit('SIGINT');
      return new Promise<void>((resolve) => (markReady = resolve));
    },
    stop() {
      markReady();
      return new Promise(setImmediate);
    },
  });
  jest.mocked(startEmulators).mockReturnValue(emulators);
  return runWithStack({}, async () => 0);
}

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  jest.mocked(startMailInbox).mockResolvedValue(createService());
  jest.mocked(watchDevFunctions).mockResolvedValue(createService());
  jest.mocked(startEmulators).mockReturnValue(createService());
  jest.mocked(startMetro).mockReset().mockReturnValue(createService());
});

describe('runWithStack', () => {
  it('stops the emulators when the task fails', async () => {
    const emulators = createService();
    jest.mocked(startEmulators).mockReturnValue(emulators);
    await expect(runWithStack({}, () => Promise.reject(new Error('failed')))).rejects.toThrow();
    expect(emulators.stop).toHaveBeenCalled();
  });

  it('returns the exit code of the signal after an interrupt', async () => {
    expect(await runWithInterruptedStart()).toBe(128 + constants.signals.SIGINT);
  });

  it('does not start Metro after an interrupt', async () => {
    await runWithInterruptedStart();
    expect(startMetro).not.toHaveBeenCalled();
  });
});
