import { parseArgs } from 'node:util';

import { APP_URL, INBOX_URL } from '../local-stack';
import { getTestLoginEmail, seedMissingTestLogins, TEST_LOGINS } from './seed/test-logins';
import { runCommand } from './stack/command-error';
import { warmUpFunction } from './stack/emulators';
import { resolveFromRoot } from './stack/paths';
import { runWithStack } from './stack/run-with-stack';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
    },
  });

  return runWithStack(
    {
      isLan: values.lan,
      isInteractive: true,
      dataDirectory: resolveFromRoot('.dev-data/emulators'),
      onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
    },
    async () => {
      await Promise.all([seedMissingTestLogins(), warmUpFunction('generatePetReply')]);
      printInstructions();
      // Never settles: the stack runs until it is interrupted or a service exits.
      return new Promise<never>(() => undefined);
    },
  );
});

function printInstructions(): void {
  console.log('\nTallypaw is running. Ctrl-C stops everything and keeps the data.');
  console.log(`  App    ${APP_URL}\n  Inbox  ${INBOX_URL}`);
  console.log('Sign in with any address or a test login. The code appears here and in the inbox.');
  for (const [name, { description }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${getTestLoginEmail(name).padEnd(26)}${description}`);
  }
}
