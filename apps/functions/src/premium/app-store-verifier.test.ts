import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify, UnsecuredJWT } from 'jose';

import { sendJson, startHttpServer } from '../../../../test/support/http-server';
import { createAppStoreVerifier } from './app-store-verifier';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const NOT_FOUND = { status: 404, body: { errorCode: 4040010 } };

function buildAnswer(status: number, transaction: object = {}, renewal: object = {}) {
  const signedTransactionInfo = new UnsecuredJWT({
    originalTransactionId: '1000',
    productId: 'tallypaw.premium',
    appAccountToken: 'secret',
    expiresDate: 5000,
    ...transaction,
  }).encode();
  const signedRenewalInfo = new UnsecuredJWT({ ...renewal }).encode();
  const lastTransactions = [{ status, signedTransactionInfo, signedRenewalInfo }];
  return { status: 200, body: { data: [{ lastTransactions }] } };
}

/** Verifies transaction 2000 against a mock store that gives `answers` in order. */
async function verifyAgainst(...answers: { status: number; body: object }[]) {
  const authorizations: string[] = [];
  const store = await startHttpServer((response) => {
    authorizations.push(response.req.headers.authorization!);
    const { status, body } = answers.shift()!;
    sendJson(response, body, status);
  });
  const subscription = await createAppStoreVerifier(() => ({
    productionUrl: `${store.url}/production`,
    sandboxUrl: `${store.url}/sandbox`,
    bundleId: 'com.tallypaw.app',
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  }))('2000');
  return { subscription, authorizations, urls: store.requests.map(({ url }) => url) };
}

describe('the App Store verifier', () => {
  it('returns an active subscription under its original transaction', async () => {
    const { subscription } = await verifyAgainst(buildAnswer(1));
    expect(subscription).toEqual({ id: '1000', accountToken: 'secret', expiresAt: 5000 });
  });

  it('signs the request for the app with the in-app purchase key', async () => {
    const { authorizations } = await verifyAgainst(buildAnswer(1));
    expect(await jwtVerify(authorizations[0].replace('Bearer ', ''), publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'key' },
      payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'com.tallypaw.app' },
    });
  });

  it('asks the sandbox when production does not know the transaction', async () => {
    const { urls } = await verifyAgainst(NOT_FOUND, buildAnswer(1));
    expect(urls).toEqual([
      '/production/inApps/v1/subscriptions/2000',
      '/sandbox/inApps/v1/subscriptions/2000',
    ]);
  });

  it('ends access at a refund', async () => {
    const { subscription } = await verifyAgainst(buildAnswer(5, { revocationDate: 3000 }));
    expect(subscription?.expiresAt).toBe(3000);
  });

  it('extends access through a grace period', async () => {
    const answer = buildAnswer(4, {}, { gracePeriodExpiresDate: 9000 });
    expect((await verifyAgainst(answer)).subscription?.expiresAt).toBe(9000);
  });

  it('knows no subscription for an unknown transaction', async () => {
    expect((await verifyAgainst(NOT_FOUND, NOT_FOUND)).subscription).toBeNull();
  });

  it('knows no subscription for another product', async () => {
    expect((await verifyAgainst(buildAnswer(1, { productId: 'other' }))).subscription).toBeNull();
  });

  it('rejects when the store fails', async () => {
    await expect(verifyAgainst({ status: 500, body: {} })).rejects.toThrow('HTTP 500');
  });
});
