import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { CommandError } from './command-error';
import { resolveFromRoot } from './paths';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 250;

/** Keeps the tools from looking for updates, sending telemetry or probing for cloud metadata. */
export const TOOL_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // The repository has its own tsconfig files, which Expo would otherwise rewrite.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export interface Service {
  stop(): Promise<void>;
}

export interface ChildService extends Service {
  /** Resolves to the exit code when the process has ended, for whatever reason. */
  exited: Promise<number>;
  waitUntilReady(isReady: () => Promise<boolean>): Promise<void>;
}

interface ChildServiceOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Attaches the process to the terminal. Otherwise its output goes to the log file of `name`. */
  isInteractive?: boolean;
}

export function getLogPath(name: string): string {
  return resolveFromRoot('.cache/logs', `${name}.log`);
}

export function startChildService(options: ChildServiceOptions): ChildService {
  const { name, command, args, cwd = resolveFromRoot(), env, isInteractive = false } = options;
  mkdirSync(resolveFromRoot('.cache/logs'), { recursive: true });
  const logDescriptor = openSync(getLogPath(name), 'w');
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...env },
    stdio: isInteractive ? 'inherit' : ['ignore', logDescriptor, logDescriptor],
    // Its own process group keeps Ctrl-C from reaching it: a second SIGINT aborts a data export.
    detached: !isInteractive,
  });
  const exited = once(child, 'exit').then(() => child.exitCode ?? 1);
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;

  return {
    exited,
    async waitUntilReady(isReady) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isReady())) {
        if (hasExited() || Date.now() > deadline) {
          throw new CommandError(`Starting ${name} failed; see ${getLogPath(name)}`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      if (hasExited()) return;
      child.kill('SIGINT');
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
  };
}
