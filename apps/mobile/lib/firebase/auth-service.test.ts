import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../../dev/local-stack';
import { createSecureStorageStandIn } from '../../../../dev/mobile/stand-ins/secure-storage';
import { startHttpServer } from '../../../../test/support/http-server';
import { createAuthService } from './auth-service';

const EMULATOR_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}`;

/** Returns a function that starts the service as a new launch of the same phone would. */
function createPhone() {
  const appName = randomUUID();
  const secureStorage = createSecureStorageStandIn();
  return (serverUrl: string) => {
    const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'key' }, appName);
    const auth = initializeAuth(app, { persistence: getReactNativePersistence(secureStorage) });
    connectAuthEmulator(auth, serverUrl, { disableWarnings: true });
    const service = createAuthService(auth, secureStorage);
    const firstUser = new Promise((resolve) => service.subscribe(resolve));
    return { service, firstUser, stop: () => deleteApp(app) };
  };
}

describe('createAuthService', () => {
  it('reports the stored user at launch while the server does not answer', async () => {
    const launch = createPhone();
    const uid = randomUUID();
    const firstLaunch = launch(EMULATOR_URL);
    await firstLaunch.service.signInWithToken(JSON.stringify({ uid }));
    await firstLaunch.stop();
    const stalledServer = await startHttpServer(() => {});

    expect(await launch(stalledServer.url).firstUser).toMatchObject({ uid });
  });

  it('reports no user at the launch after signing out', async () => {
    const launch = createPhone();
    const firstLaunch = launch(EMULATOR_URL);
    await firstLaunch.service.signInWithToken(JSON.stringify({ uid: randomUUID() }));
    await firstLaunch.service.signOut();
    await firstLaunch.stop();

    expect(await launch(EMULATOR_URL).firstUser).toBeNull();
  });

  it('fails a sign-in without a connection as offline', async () => {
    const droppingServer = await startHttpServer((response) => response.destroy());
    const { service } = createPhone()(droppingServer.url);
    await expect(service.signInWithToken('token')).rejects.toMatchObject({ reason: 'offline' });
  });
});
