import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { FUNCTIONS_URL, LOOPBACK_HOST, PROJECT_ID } from '../../local-stack';
import { getLogPath, startChildService, type ChildService } from './child-service';
import { resolveFromRoot } from './paths';

const SERVICE_NAME = 'emulators';
const CONFIG_PATH = resolveFromRoot('firebase.dev.json');
const LAN_CONFIG_PATH = resolveFromRoot('firebase.lan.json');

export interface EmulatorOptions {
  /** Listens on every network interface, so that a phone can connect. */
  isLan?: boolean;
  /** Loads the data from this directory and saves it there on stop. */
  dataDirectory?: string;
}

export function startEmulators({ isLan, dataDirectory }: EmulatorOptions): ChildService {
  return startChildService({
    name: SERVICE_NAME,
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${isLan ? writeLanConfig() : CONFIG_PATH}`,
      ...(dataDirectory ? prepareDataArguments(dataDirectory) : []),
    ],
    // The default of 10 seconds for loading the bundle is too short under CPU load.
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
  });
}

export async function areEmulatorsReady(): Promise<boolean> {
  return readFileSync(getLogPath(SERVICE_NAME), 'utf8').includes('All emulators ready');
}

/** Starts the process of a function, which otherwise delays its first call by seconds. */
export async function warmUpFunction(name: string): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, { method: 'OPTIONS' });
  await response.arrayBuffer();
}

function writeLanConfig(): string {
  const config = readFileSync(CONFIG_PATH, 'utf8');
  writeFileSync(LAN_CONFIG_PATH, config.replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return LAN_CONFIG_PATH;
}

function prepareDataArguments(dataDirectory: string): string[] {
  mkdirSync(path.dirname(dataDirectory), { recursive: true });
  const importArguments = existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : [];
  return [...importArguments, `--export-on-exit=${dataDirectory}`];
}
