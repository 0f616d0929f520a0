import { hide as hideSplashScreen } from 'expo-splash-screen';

import { renderScreen } from '../../../../test/support/render-screen';
import { CrashScreen } from './CrashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

describe('CrashScreen', () => {
  it('hides the splash screen', async () => {
    await renderScreen(<CrashScreen onReset={() => {}} />, { seed: null });

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});
