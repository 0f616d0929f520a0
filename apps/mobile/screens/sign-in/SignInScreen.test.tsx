import {
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { AuthError } from '@/lib/services/auth';
import { CallableError } from '@/lib/services/functions';

import { fill, press } from '../../../../test/support/interactions';
import { renderScreen } from '../../../../test/support/render-screen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'sam@example.com';

async function renderSignIn() {
  const routes = { SignInCode: SignInCodeScreen };
  return (await renderScreen(<SignInScreen />, { seed: null, routes })).services;
}

async function requestCode(email = EMAIL) {
  await fill('Email', email);
  await press('Send me a code');
}

async function renderCodeEntry() {
  const services = await renderSignIn();
  services.functions.call.mockResolvedValueOnce({ resendAfterSeconds: 30 });
  await requestCode();
  await screen.findByText('Check your email');
  services.functions.call.mockClear();
  return services;
}

describe('SignInScreen', () => {
  it('explains a malformed address without calling the server', async () => {
    const { functions } = await renderSignIn();
    await requestCode('sam@example');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(functions.call).not.toHaveBeenCalled();
  });

  it.each([
    ['offline', /needs a connection/],
    ['timeout', /taking too long/],
    ['mail-failed', /couldn’t send the email/],
    ['server-error', /couldn’t sign you in/],
  ] as const)('explains the failure %s and keeps the address', async (reason, expectedMessage) => {
    const { functions } = await renderSignIn();
    functions.call.mockRejectedValueOnce(new CallableError(requestSignInCodeContract, reason));
    await requestCode();
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('says how long a rate limit lasts', async () => {
    const { functions } = await renderSignIn();
    functions.call.mockRejectedValueOnce(
      new CallableError(requestSignInCodeContract, 'rate-limited', { retryAfterSeconds: 700 }),
    );
    await requestCode();
    expect(await screen.findByRole('alert')).toHaveTextContent(/in 12 minutes/);
  });

  it('points to the emailed code when the address belongs to another provider', async () => {
    const { auth } = await renderSignIn();
    auth.signInWithGoogle.mockRejectedValueOnce(new AuthError('use-email-code'));
    await press('Continue with Google');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Sign in with an emailed code/);
  });
});

describe('SignInCodeScreen', () => {
  it('submits the code from a pasted line at once', async () => {
    const { functions } = await renderCodeEntry();
    await fill('Sign-in code', '482913 is your Tallypaw code');
    await waitFor(() =>
      expect(functions.call).toHaveBeenCalledWith(verifySignInCodeContract, {
        email: EMAIL,
        code: '482913',
      }),
    );
  });

  it('empties the field after a wrong code', async () => {
    const { functions } = await renderCodeEntry();
    functions.call.mockRejectedValueOnce(new CallableError(verifySignInCodeContract, 'wrong-code'));
    await fill('Sign-in code', '482913');
    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('retries with the token when the connection drops after the code was accepted', async () => {
    const { auth, functions } = await renderCodeEntry();
    functions.call.mockResolvedValueOnce({ customToken: 'token' });
    auth.signInWithToken.mockRejectedValueOnce(new AuthError('offline'));
    await fill('Sign-in code', '482913');
    await press('Try again');
    await waitFor(() => expect(auth.signInWithToken.mock.calls).toEqual([['token'], ['token']]));
    expect(functions.call).toHaveBeenCalledTimes(1);
  });

  it('sends a new code once the timer has run out', async () => {
    const { clock, functions } = await renderCodeEntry();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
    functions.call.mockResolvedValueOnce({ resendAfterSeconds: 30 });
    clock.advance(30_000);
    await press('Send a new code');
    expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
  });
});
