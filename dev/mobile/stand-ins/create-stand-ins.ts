import type { DeviceServices } from '@/lib/services/app-services';

import { AppLifecycleStandIn } from './app-lifecycle';
import { createAppearanceStandIn, type AppearanceStandIn } from './appearance';
import { createCameraStandIn, type CameraStandIn } from './camera';
import { ClockStandIn } from './clock';
import { ConnectivityStandIn } from './connectivity';
import { datePickerStandIn } from './date-picker';
import { createDialogsStandIn, type DialogsStandIn } from './dialogs';
import { createDocumentPickerStandIn, type DocumentPickerStandIn } from './document-picker';
import { createFileExporterStandIn, type FileExporterStandIn } from './file-exporter';
import { createHapticsStandIn, type HapticsStandIn } from './haptics';
import { createLocaleStandIn } from './locale';
import { createMediaStoreStandIn, type MediaStoreStandIn } from './media-store';
import { createNotifierStandIn, type NotifierStandIn } from './notifier';
import { RecorderStandIn } from './recorder';
import { StorageStandIn } from './storage';
import { createSystemSettingsStandIn, type SystemSettingsStandIn } from './system-settings';
import { createTextSharingStandIn, type TextSharingStandIn } from './text-sharing';

/** The device services, each with the controls that tests use. */
export interface StandIns extends DeviceServices {
  appearance: AppearanceStandIn;
  appLifecycle: AppLifecycleStandIn;
  camera: CameraStandIn;
  clock: ClockStandIn;
  connectivity: ConnectivityStandIn;
  dialogs: DialogsStandIn;
  documentPicker: DocumentPickerStandIn;
  fileExporter: FileExporterStandIn;
  haptics: HapticsStandIn;
  mediaStore: MediaStoreStandIn;
  notifier: NotifierStandIn;
  recorder: RecorderStandIn;
  storage: StorageStandIn;
  systemSettings: SystemSettingsStandIn;
  textSharing: TextSharingStandIn;
}

export function createStandIns(): StandIns {
  return {
    appearance: createAppearanceStandIn(),
    appLifecycle: new AppLifecycleStandIn(),
    camera: createCameraStandIn(),
    clock: new ClockStandIn(),
    connectivity: new ConnectivityStandIn(),
    createId: () => crypto.randomUUID(),
    datePicker: datePickerStandIn,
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
