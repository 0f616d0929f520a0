import { completeOnboardingContract } from '@tallypaw/domain/onboarding/onboarding-contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { createLocaleStandIn } from '../../../../dev/mobile/stand-ins/locale';
import { fill, press } from '../../../../test/support/interactions';
import { createTestServices, renderScreen } from '../../../../test/support/render-screen';
import { OnboardingScreen } from './OnboardingScreen';

async function renderOnboarding(currencyCode: string | null = 'USD') {
  const services = { ...createTestServices(), locale: createLocaleStandIn({ currencyCode }) };
  await renderScreen(<OnboardingScreen />, { seed: null, services });
  return services;
}

async function continueToStep(stepNumber: number) {
  await press('Continue');
  await screen.findByLabelText(`Step ${stepNumber} of 4`);
}

async function openStep(stepNumber: number) {
  await press('Hatch the egg');
  await fill('Name', ' Miso ');
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber += 1)
    await continueToStep(nextNumber);
}

describe('OnboardingScreen', () => {
  it('asks for a name before it continues', async () => {
    await renderOnboarding();
    await press('Hatch the egg');
    await press('Continue');
    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('keeps the name after going back', async () => {
    await renderOnboarding();
    await openStep(2);
    await press('Back');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(' Miso ');
  });

  it.each([
    ['JPY', 'JPY'],
    ['ZZZ', 'USD'],
    [null, 'USD'],
  ])('suggests for the locale currency %s the currency %s', async (currencyCode, expectedCode) => {
    await renderOnboarding(currencyCode);
    await openStep(3);
    expect(screen.getByText(expectedCode)).toBeOnTheScreen();
  });

  it('does not finish without an answer about the AI service', async () => {
    const { functions } = await renderOnboarding();
    await openStep(4);
    await press('Start logging');
    expect(await screen.findByText('Choose one to continue.')).toBeOnTheScreen();
    expect(functions.call).not.toHaveBeenCalled();
  });

  it('sends the same choices again on a retry', async () => {
    const { functions } = await renderOnboarding('EUR');
    await openStep(2);
    await press(/^Strict/);
    await continueToStep(3);
    await continueToStep(4);
    await press(/^No, keep it off/);
    await press('Start logging');
    await press('Try again');

    await waitFor(() => expect(functions.call).toHaveBeenCalledTimes(2));
    expect(functions.call).toHaveBeenLastCalledWith(completeOnboardingContract, {
      petName: 'Miso',
      personality: 'strict',
      defaultCurrency: 'EUR',
      reminderTime: null,
      isAiEnabled: false,
      isLockEnabled: false,
    });
  });

  it('offers to sign out from the first step', async () => {
    const { auth, dialogs } = await renderOnboarding();
    dialogs.answerNextWith('Sign out');
    await press('Back');
    await waitFor(() => expect(auth.signOut).toHaveBeenCalled());
  });
});
