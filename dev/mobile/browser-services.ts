import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { deviceAppLifecycle } from '@/lib/device/app-lifecycle';
import { deviceConnectivity } from '@/lib/device/connectivity';
import { getDeviceLocale } from '@/lib/device/locale';
import { createTextSharing } from '@/lib/device/text-sharing';
import type { AppServices } from '@/lib/services/app-services';

import { createDevFirebaseServices, type DevFirebaseServices } from './dev-firebase-services';
import { createEmulatorClients } from './emulator-clients';
import { createBrowserCamera } from './stand-ins/browser-camera';
import { createBrowserDialogs } from './stand-ins/browser-dialogs';
import { createBrowserDocumentPicker } from './stand-ins/browser-document-picker';
import { browserRecorder } from './stand-ins/browser-recorder';
import { createStandIns, type StandIns } from './stand-ins/create-stand-ins';
import { createFileExporterStandIn, downloadSharedFile } from './stand-ins/file-exporter';

type UncontrolledService =
  'connectivity' | 'dialogs' | 'documentPicker' | 'recorder' | 'storage' | 'textSharing';

export type BrowserServices = Omit<StandIns, UncontrolledService> &
  Pick<AppServices, UncontrolledService> &
  DevFirebaseServices;

/** Uses the real adapter where its library runs in a browser, and a stand-in elsewhere. */
export function createBrowserServices(): BrowserServices {
  const standIns = createStandIns();
  deviceAppLifecycle.subscribe((state) => standIns.appLifecycle.setState(state));
  const clients = createEmulatorClients({
    host: window.location.hostname,
    persistence: browserLocalPersistence,
  });

  return {
    ...standIns,
    ...createDevFirebaseServices(clients, AsyncStorage),
    camera: createBrowserCamera(),
    connectivity: deviceConnectivity,
    createId: randomUUID,
    dialogs: createBrowserDialogs(),
    documentPicker: createBrowserDocumentPicker(),
    fileExporter: createFileExporterStandIn(downloadSharedFile),
    locale: getDeviceLocale(),
    recorder: browserRecorder,
    storage: AsyncStorage,
    textSharing: createTextSharing(),
  };
}
