import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { seedAccount } from '../support/emulators';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

const PROVIDER_NAMES = Platform.OS === 'ios' ? ['Apple', 'Google'] : ['Google'];

describe('provider sign-in', () => {
  it.each(PROVIDER_NAMES)('with %s reaches the account of the same address', async (provider) => {
    const { email } = await seedAccount({ pet: { name: 'Biscuit' } });
    const app = await renderApp();
    app.services.identityProviders.email = email;

    await press(`Continue with ${provider}`);

    expect(await screen.findByText('Biscuit answers and grows')).toBeOnTheScreen();
  });
});
