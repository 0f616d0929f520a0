import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/lib/services/app-services';

import { deviceAppLifecycle } from './app-lifecycle';
import { deviceAppearance } from './appearance';
import { deviceBilling } from './billing';
import { createDeviceCamera } from './camera';
import { deviceConnectivity } from './connectivity';
import { deviceDatePicker } from './date-picker';
import { deviceSecurity } from './device-security';
import { deviceDialogs } from './dialogs';
import { createDocumentPicker } from './document-picker';
import { deviceFileExporter } from './file-exporter';
import { deviceHaptics } from './haptics';
import { getDeviceLocale } from './locale';
import { createDeviceMediaStore } from './media-store';
import { createNotifier } from './notifier';
import { deviceRecorder } from './recorder';
import { deviceSystemSettings } from './system-settings';
import { createTextSharing } from './text-sharing';

export function createDeviceServices(): DeviceServices {
  return {
    appearance: deviceAppearance,
    appLifecycle: deviceAppLifecycle,
    billing: deviceBilling,
    camera: createDeviceCamera(),
    clock: { now: () => new Date() },
    connectivity: deviceConnectivity,
    createId: randomUUID,
    datePicker: deviceDatePicker,
    deviceSecurity,
    dialogs: deviceDialogs,
    documentPicker: createDocumentPicker(),
    fileExporter: deviceFileExporter,
    haptics: deviceHaptics,
    locale: getDeviceLocale(),
    mediaStore: createDeviceMediaStore(),
    notifier: createNotifier(),
    recorder: deviceRecorder,
    storage: AsyncStorage,
    systemSettings: deviceSystemSettings,
    textSharing: createTextSharing(),
  };
}
