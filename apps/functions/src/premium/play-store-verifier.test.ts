import { sendJson, startHttpServer } from '../../../../test/support/http-server';
import { createPlayStoreVerifier } from './play-store-verifier';

const EXPIRY_TIME = '2099-01-01T00:00:00Z';

function buildBody(state: string, productId = 'tallypaw.premium') {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId, expiryTime: EXPIRY_TIME }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'secret' },
  };
}

async function verifyAgainst(body: object, status = 200) {
  const store = await startHttpServer((response) => sendJson(response, body, status));
  const subscription = await createPlayStoreVerifier(() => ({
    baseUrl: store.url,
    packageName: 'com.tallypaw.app',
    getAccessToken: async () => 'access-token',
  }))('token');
  return { subscription, url: store.requests[0].url };
}

describe('the Google Play verifier', () => {
  it('asks for the token under the app’s package', async () => {
    expect((await verifyAgainst(buildBody('ACTIVE'))).url).toBe(
      '/androidpublisher/v3/applications/com.tallypaw.app/purchases/subscriptionsv2/tokens/token',
    );
  });

  it.each(['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'])(
    'grants %s until it expires',
    async (state) => {
      expect((await verifyAgainst(buildBody(state))).subscription).toEqual({
        id: 'token',
        accountToken: 'secret',
        expiresAt: Date.parse(EXPIRY_TIME),
      });
    },
  );

  it.each(['EXPIRED', 'ON_HOLD', 'PAUSED'])('ends access for %s', async (state) => {
    const { subscription } = await verifyAgainst(buildBody(state));
    expect(subscription?.expiresAt).toBeLessThanOrEqual(Date.now());
  });

  it('reports a pending payment', async () => {
    expect((await verifyAgainst(buildBody('PENDING'))).subscription?.expiresAt).toBeNull();
  });

  it('knows no subscription for another product', async () => {
    expect((await verifyAgainst(buildBody('ACTIVE', 'other'))).subscription).toBeNull();
  });

  it('knows no subscription for a forged token', async () => {
    expect((await verifyAgainst({}, 400)).subscription).toBeNull();
  });

  it('rejects when the store refuses our credentials', async () => {
    await expect(verifyAgainst({}, 401)).rejects.toThrow('HTTP 401');
  });
});
