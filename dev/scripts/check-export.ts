import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { requireProductionSources } from './production-sources';
import { TOOL_ENVIRONMENT } from './stack/child-service';
import { CommandError, runCommand } from './stack/command-error';
import { EXPO_CLI_PATH } from './stack/metro';
import { resolveFromRoot } from './stack/paths';

const APP_DIRECTORY = resolveFromRoot('apps/mobile');
const PLATFORMS = ['ios', 'android'];

// Exports the production entry with example settings, and checks what each bundle contains.
runCommand(async () => {
  exportApp();
  for (const platform of PLATFORMS) {
    requireProductionSources(`The ${platform} bundle`, listBundleSources(platform));
  }
});

function exportApp(): void {
  const exampleSettings = parseEnv(readFileSync(path.join(APP_DIRECTORY, '.env.example'), 'utf8'));
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const args = [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    env: { ...exampleSettings, ...process.env, ...TOOL_ENVIRONMENT },
  });
  if (status !== 0) throw new CommandError(`expo export failed with exit code ${status}`);
}

function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}
