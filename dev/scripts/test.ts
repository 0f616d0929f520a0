import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { fetchPreviewBundle } from './screenshots/browser';
import { TOOL_ENVIRONMENT } from './stack/child-service';
import { runCommand } from './stack/command-error';
import { findChromium } from './stack/prerequisites';
import { runWithStack } from './stack/run-with-stack';

const REUSE_FLAG = '--reuse-stack';

runCommand(async () => {
  const args = process.argv.slice(2);
  const jestArgs = args.filter((argument) => argument !== REUSE_FLAG);
  findChromium();

  return runWithStack({ isReused: args.includes(REUSE_FLAG) }, async () => {
    // Metro's first build would otherwise compete with the tests and exceed their timeouts.
    if (jestArgs.length === 0) await fetchPreviewBundle();
    return runJest(jestArgs);
  });
});

async function runJest(args: string[]): Promise<number> {
  const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...TOOL_ENVIRONMENT },
  });
  process.once('exit', () => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
}
