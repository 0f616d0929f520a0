import { randomUUID } from 'node:crypto';

import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { App } from '@/App';
import type { FirebaseClients } from '@/lib/firebase/firebase-clients';

import { LOOPBACK_HOST } from '../../dev/local-stack';
import {
  createDevFirebaseServices,
  type DevFirebaseServices,
} from '../../dev/mobile/dev-firebase-services';
import { createEmulatorClients } from '../../dev/mobile/emulator-clients';
import { createStandIns, type StandIns } from '../../dev/mobile/stand-ins/create-stand-ins';
import { createSecureStorageStandIn } from '../../dev/mobile/stand-ins/secure-storage';
import { createSignInToken, type SeededUser } from '../../dev/scripts/seed/seed-account';
import { startEmulatorProxy } from './emulator-proxy';
import { allowUpdatesOutsideAct } from './interactions';

// The SDK logs each lost connection, which these tests cause on purpose.
setLogLevel('silent');

interface AppOptions {
  /** Signs this user in before the first render. Without one the app opens on Sign-in. */
  user?: SeededUser;
  /** The phone's time. The rules refuse entries dated after the server's tomorrow. */
  time?: Date | string;
  /** Stand-ins that the test has prepared. */
  standIns?: StandIns;
}

const openApps = new Set<TestApp>();

afterEach(async () => {
  for (const app of openApps) await app.close();
});

/** The real `App` on the emulators, with stand-ins for the device. */
class TestApp {
  services!: StandIns & DevFirebaseServices;
  private readonly appName = randomUUID();
  private readonly secureStorage = createSecureStorageStandIn();
  private readonly navigationRef = createNavigationContainerRef();
  private clients!: FirebaseClients;
  private unmount = () => {};

  constructor(
    private readonly standIns: StandIns,
    private readonly proxy: Awaited<ReturnType<typeof startEmulatorProxy>>,
  ) {}

  async start(user?: SeededUser) {
    this.clients = createEmulatorClients({
      host: LOOPBACK_HOST,
      ports: this.proxy.ports,
      appName: this.appName,
      persistence: getReactNativePersistence(this.secureStorage),
    });
    const firebaseServices = createDevFirebaseServices(this.clients, this.secureStorage);
    this.services = { ...this.standIns, ...firebaseServices };
    if (user) await this.services.auth.signInWithToken(await createSignInToken(user));
    allowUpdatesOutsideAct();
    this.unmount = render(
      <App services={this.services} navigationRef={this.navigationRef} />,
    ).unmount;
    await screen.findAllByRole('button', { includeHiddenElements: true });
  }

  /** Ends the app and starts it again with only what it stored. */
  async restart() {
    await this.stop();
    await this.start();
  }

  /** Closes or restores the connections, and notifies the app. */
  setOnline(isOnline: boolean) {
    this.proxy.setConnected(isOnline);
    act(() => this.standIns.connectivity.setOnline(isOnline));
  }

  navigate(name: string, params?: object) {
    act(() => this.navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  }

  async close() {
    openApps.delete(this);
    await this.stop();
    this.proxy.close();
  }

  private async stop() {
    this.unmount();
    await deleteApp(this.clients.app);
  }
}

/** Renders the app and resolves when its first screen shows. `screen` queries the latest app. */
export async function renderApp({ user, time, standIns = createStandIns() }: AppOptions = {}) {
  if (time) standIns.clock.setTime(time);
  const app = new TestApp(standIns, await startEmulatorProxy());
  openApps.add(app);
  await app.start(user);
  return app;
}
