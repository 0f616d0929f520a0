import {
  extractSignInCode,
  requestSignInCodeContract,
  verifySignInCodeContract,
} from '@tallypaw/domain/sign-in/sign-in-contracts';
import { getSignInCodeReference } from '@tallypaw/functions/sign-in/sign-in-codes';

import { adminAuth, createUniqueEmail, seedUser } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

jest.mock('firebase-functions/logger');

function createSignInClient({ email = createUniqueEmail(), backend = createTestBackend() } = {}) {
  const requestCode = (address = email) =>
    backend.call(null, requestSignInCodeContract, { email: address });
  const verifyCode = (code: string) =>
    backend.call(null, verifySignInCodeContract, { email, code });
  async function receiveCode(address = email) {
    await requestCode(address);
    return extractSignInCode(backend.sentMail.at(-1).text);
  }
  return { email, backend, requestCode, verifyCode, receiveCode };
}

function getOtherCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

function getTokenUid({ customToken }: { customToken: string }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

describe('requestSignInCode', () => {
  it('mails six digits to the address', async () => {
    const { email, backend, requestCode } = createSignInClient();
    await requestCode();
    expect(backend.sentMail).toMatchObject([
      { to: email, subject: expect.stringMatching(/^\d{6} /) },
    ]);
  });

  it('stores neither the code nor the address', async () => {
    const { email, backend, receiveCode } = createSignInClient();
    const code = await receiveCode();
    const stored = await getSignInCodeReference(backend.dependencies, email).get();
    expect(stored.get('codeHash')).toMatch(/^[0-9a-f]{64}$/);
    expect(JSON.stringify([stored.id, stored.data()])).not.toMatch(new RegExp(`\\b${code}\\b|@`));
  });

  it('refuses a malformed address', async () => {
    const { requestCode } = createSignInClient();
    const address = 'a@tallypaw.test\r\nBcc: b@tallypaw.test';
    expect(await getRefusalReason(requestCode(address))).toBe('invalid-request');
  });

  it('answers a retry within 30 seconds without a second mail', async () => {
    const { backend, requestCode } = createSignInClient();
    await requestCode();
    backend.advanceTime(10);
    expect(await requestCode()).toEqual({ resendAfterSeconds: 20 });
    expect(backend.sentMail).toHaveLength(1);
  });

  it('refuses the sixth code for one address within an hour', async () => {
    const { backend, requestCode } = createSignInClient();
    for (let index = 0; index < 5; index += 1) {
      await requestCode();
      backend.advanceTime(60);
    }
    await expect(requestCode()).rejects.toMatchObject({
      details: { reason: 'rate-limited', retryAfterSeconds: 3300 },
    });
  });

  it('refuses the sixteenth code for one address within a day', async () => {
    const { backend, requestCode } = createSignInClient();
    for (let index = 0; index < 15; index += 1) {
      await requestCode();
      backend.advanceTime(3600);
    }
    expect(await getRefusalReason(requestCode())).toBe('rate-limited');
  });

  it('refuses the twenty-first request from one IP address', async () => {
    const { requestCode } = createSignInClient();
    for (let index = 0; index < 20; index += 1) await requestCode(createUniqueEmail());
    expect(await getRefusalReason(requestCode())).toBe('rate-limited');
  });

  it('sends at once on a retry after the mail server failed', async () => {
    const send = jest.fn().mockRejectedValueOnce(new Error('connection refused'));
    const { requestCode } = createSignInClient({
      backend: createTestBackend({ mailer: { send } }),
    });
    expect(await getRefusalReason(requestCode())).toBe('mail-failed');
    await requestCode();
    expect(send).toHaveBeenCalledTimes(2);
  });
});

describe('a code whose mail failed', () => {
  /** Returns a client whose mails fail after `duringSend` has run. */
  function createFailingClient(duringSend: (client, code: string) => Promise<unknown>) {
    const send = jest.fn(async ({ text }) => {
      await duringSend(client, extractSignInCode(text));
      throw new Error('SMTP timeout');
    });
    const client = createSignInClient({ backend: createTestBackend({ mailer: { send } }) });
    return { ...client, send };
  }

  it('does not count against the limit of the address', async () => {
    const { requestCode } = createFailingClient(async () => {});
    for (let index = 0; index < 5; index += 1) await getRefusalReason(requestCode());
    expect(await getRefusalReason(requestCode())).toBe('mail-failed');
  });

  it('counts against the limit once someone has tried it', async () => {
    const { requestCode } = createFailingClient(({ verifyCode }, code) =>
      getRefusalReason(verifyCode(getOtherCode(code))),
    );
    for (let index = 0; index < 5; index += 1) await getRefusalReason(requestCode());
    expect(await getRefusalReason(requestCode())).toBe('rate-limited');
  });

  it('leaves a code valid that was issued during the failing send', async () => {
    const client = createFailingClient(({ backend, requestCode }) => {
      client.send.mockResolvedValueOnce(undefined);
      backend.advanceTime(30);
      return requestCode();
    });
    await getRefusalReason(client.requestCode());
    const newerCode = extractSignInCode(client.send.mock.calls[1][0].text);
    expect(await getRefusalReason(client.verifyCode(newerCode))).toBeNull();
  });
});

describe('verifySignInCode', () => {
  it('creates a verified user for a new address', async () => {
    const { email, receiveCode, verifyCode } = createSignInClient();
    const uid = getTokenUid(await verifyCode(await receiveCode()));
    expect(await adminAuth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('reaches the existing account however the address is typed', async () => {
    const user = await seedUser();
    const { receiveCode, verifyCode } = createSignInClient({ email: user.email });
    const code = await receiveCode(` ${user.email.toUpperCase()} `);
    expect(getTokenUid(await verifyCode(code))).toBe(user.uid);
  });

  it('removes the password of someone who registered the address without proving it', async () => {
    const { email, receiveCode, verifyCode } = createSignInClient();
    const { uid } = await adminAuth.createUser({ email, password: 'not-the-owner' });
    await verifyCode(await receiveCode());
    expect((await adminAuth.getUser(uid)).providerData).toEqual([]);
  });

  it('refuses a wrong code', async () => {
    const { receiveCode, verifyCode } = createSignInClient();
    const code = await receiveCode();
    expect(await getRefusalReason(verifyCode(getOtherCode(code)))).toBe('wrong-code');
  });

  it('accepts a code only once', async () => {
    const { receiveCode, verifyCode } = createSignInClient();
    const code = await receiveCode();
    await verifyCode(code);
    expect(await getRefusalReason(verifyCode(code))).toBe('expired-code');
  });

  it.each([
    [599, null],
    [600, 'expired-code'],
  ])(
    'gives a code that is %i seconds old the refusal reason %s',
    async (seconds, expectedReason) => {
      const { backend, receiveCode, verifyCode } = createSignInClient();
      const code = await receiveCode();
      backend.advanceTime(seconds);
      expect(await getRefusalReason(verifyCode(code))).toBe(expectedReason);
    },
  );

  it.each([
    [4, null],
    [5, 'too-many-attempts'],
  ])(
    'gives the right code after %i wrong attempts the refusal reason %s',
    async (count, expectedReason) => {
      const { receiveCode, verifyCode } = createSignInClient();
      const code = await receiveCode();
      for (let index = 0; index < count; index += 1) {
        await getRefusalReason(verifyCode(getOtherCode(code)));
      }
      expect(await getRefusalReason(verifyCode(code))).toBe(expectedReason);
    },
  );
});
