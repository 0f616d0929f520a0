import { constants } from 'node:os';

import { PORTS } from '../../local-stack';
import type { ChildService, Service } from './child-service';
import { CommandError } from './command-error';
import { areEmulatorsReady, startEmulators, type EmulatorOptions } from './emulators';
import { watchDevFunctions } from './functions-bundle';
import { startMailInbox } from './mail-inbox';
import type { InboxMessage } from './mail-inbox-page';
import { startMetro } from './metro';
import { isPortInUse, requireEmulatorTools, requireFreePorts } from './prerequisites';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface StackOptions extends EmulatorOptions {
  /** Starts nothing and uses the stack of a running `npm run dev`. */
  isReused?: boolean;
  isInteractive?: boolean;
  onMail?(message: InboxMessage): void;
}

/**
 * Starts the emulators, the mail inbox and Metro, and runs `task`. Stops them when `task` settles,
 * one of them ends or the process is interrupted. Returns the exit code.
 */
export async function runWithStack(
  options: StackOptions,
  task: () => Promise<number>,
): Promise<number> {
  if (options.isReused) {
    if (await isPortInUse(PORTS.functions)) return task();
    throw new CommandError('--reuse-stack needs a running stack. Start one with: npm run dev');
  }
  requireEmulatorTools();
  await requireFreePorts(PORTS);
  console.log('Starting the emulators, the mail inbox and Metro. Logs are in .cache/logs.');

  const services: Service[] = [];
  const shutdown = new AbortController();
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });

  /** A process that started after an interrupt would be missed by the shutdown and keep its port. */
  function startChild(start: (options: StackOptions) => ChildService): ChildService {
    shutdown.signal.throwIfAborted();
    const child = start(options);
    services.push(child);
    return child;
  }

  async function startAndRunTask(): Promise<number> {
    services.push(await startMailInbox(options.onMail));
    services.push(await watchDevFunctions());
    const emulators = startChild(startEmulators);
    await emulators.waitUntilReady(areEmulatorsReady);
    const metro = startChild(startMetro);
    await metro.waitUntilReady(() => isPortInUse(PORTS.metro));
    return Promise.race([
      task(),
      reportExit('The emulators', emulators),
      // With the terminal, Metro reads Ctrl-C as a key press and exits by itself.
      reportExit('Metro', metro, options.isInteractive),
    ]);
  }

  try {
    return await Promise.race([startAndRunTask(), interrupted]);
  } finally {
    shutdown.abort();
    await Promise.all(services.map((service) => service.stop()));
  }
}

async function reportExit(
  name: string,
  service: ChildService,
  isExpected = false,
): Promise<number> {
  const exitCode = await service.exited;
  console.log(`${name} stopped.`);
  return isExpected ? exitCode : 1;
}
