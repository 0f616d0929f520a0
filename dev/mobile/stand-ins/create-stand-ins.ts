import type { DeviceServices } from '@/lib/services/app-services';

import { AppLifecycleStandIn } from './app-lifecycle';
import { createAppearanceStandIn } from './appearance';
import { BillingStandIn } from './billing';
import { createCameraStandIn } from './camera';
import { ClockStandIn } from './clock';
import { ConnectivityStandIn } from './connectivity';
import { datePickerStandIn } from './date-picker';
import { DeviceSecurityStandIn } from './device-security';
import { createDialogsStandIn } from './dialogs';
import { createDocumentPickerStandIn } from './document-picker';
import { createFileExporterStandIn } from './file-exporter';
import { createHapticsStandIn } from './haptics';
import { createLocaleStandIn } from './locale';
import { createMediaStoreStandIn } from './media-store';
import { createNotifierStandIn } from './notifier';
import { RecorderStandIn } from './recorder';
import { StorageStandIn } from './storage';
import { createSystemSettingsStandIn } from './system-settings';
import { createTextSharingStandIn } from './text-sharing';

/** The device services, each with the controls that tests use. */
export interface StandIns extends DeviceServices {
  appearance: ReturnType<typeof createAppearanceStandIn>;
  appLifecycle: AppLifecycleStandIn;
  billing: BillingStandIn;
  camera: ReturnType<typeof createCameraStandIn>;
  clock: ClockStandIn;
  connectivity: ConnectivityStandIn;
  deviceSecurity: DeviceSecurityStandIn;
  dialogs: ReturnType<typeof createDialogsStandIn>;
  documentPicker: ReturnType<typeof createDocumentPickerStandIn>;
  fileExporter: ReturnType<typeof createFileExporterStandIn>;
  haptics: ReturnType<typeof createHapticsStandIn>;
  mediaStore: ReturnType<typeof createMediaStoreStandIn>;
  notifier: ReturnType<typeof createNotifierStandIn>;
  recorder: RecorderStandIn;
  storage: StorageStandIn;
  systemSettings: ReturnType<typeof createSystemSettingsStandIn>;
  textSharing: ReturnType<typeof createTextSharingStandIn>;
}

export function createStandIns(): StandIns {
  const createId = (): string => crypto.randomUUID();
  return {
    appearance: createAppearanceStandIn(),
    appLifecycle: new AppLifecycleStandIn(),
    billing: new BillingStandIn(createId),
    camera: createCameraStandIn(),
    clock: new ClockStandIn(),
    connectivity: new ConnectivityStandIn(),
    createId,
    datePicker: datePickerStandIn,
    deviceSecurity: new DeviceSecurityStandIn(),
    dialogs: createDialogsStandIn(),
    documentPicker: createDocumentPickerStandIn(),
    fileExporter: createFileExporterStandIn(),
    haptics: createHapticsStandIn(),
    locale: createLocaleStandIn(),
    mediaStore: createMediaStoreStandIn(),
    notifier: createNotifierStandIn(),
    recorder: new RecorderStandIn(),
    storage: new StorageStandIn(),
    systemSettings: createSystemSettingsStandIn(),
    textSharing: createTextSharingStandIn(),
  };
}
