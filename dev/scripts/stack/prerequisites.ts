import { spawnSync } from 'node:child_process';
import net from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '../../local-stack';
import { CommandError } from './command-error';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function requireEmulatorTools(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new CommandError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools');
  }
  // macOS has a `java` command even without a JDK, so it must run, not merely exist.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('Java is not on PATH. Install JDK 21 for the Firestore emulator.');
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new CommandError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop what uses it; if that is npm run dev, ` +
          'tests and screenshots can share it with -- --reuse-stack.',
      );
    }
  }
}
