import { execFileSync } from 'node:child_process';

import { screen, waitFor } from '@testing-library/react-native';

import { readUserCollection, seedAccount } from '../support/emulators';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

function synthesizeSpeech(text: string) {
  const wavBytes = execFileSync('espeak-ng', ['-v', 'en-us', '-s', '140', '--stdout', text]);
  return { audioBase64: wavBytes.toString('base64'), format: 'wav' as const };
}

it('logs 15.00 in Groceries from the spoken "fifteen dollars at the supermarket"', async () => {
  const user = await seedAccount();
  const app = await renderApp({ user });
  app.services.recorder.recording = synthesizeSpeech('fifteen dollars at the supermarket');

  await press('Log');
  await press('Log by voice');
  await press('Stop recording');

  expect(await screen.findByText('fifteen dollars at the supermarket')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('15.00')).toBeOnTheScreen();
  expect(screen.getByText('Groceries')).toBeOnTheScreen();

  await press('Save');
  await waitFor(async () =>
    expect(await readUserCollection(user.uid, 'entries')).toMatchObject([
      { amountMinor: 1500, currency: 'USD', categoryId: 'groceries', mode: 'voice' },
    ]),
  );
});
