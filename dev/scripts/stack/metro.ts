import { PORTS } from '../../local-stack';
import { startChildService, type ChildService } from './child-service';
import { resolveFromRoot } from './paths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

interface MetroOptions {
  isLan?: boolean;
  isInteractive?: boolean;
}

/** Serves dev/mobile to the browser and to a development build. */
export function startMetro({ isLan, isInteractive }: MetroOptions): ChildService {
  const hostArgument = isLan ? '--lan' : '--localhost';
  return startChildService({
    name: 'metro',
    command: process.execPath,
    args: [EXPO_CLI_PATH, 'start', '--dev-client', hostArgument, '--port', String(PORTS.metro)],
    cwd: resolveFromRoot('dev/mobile'),
    isInteractive,
  });
}
