import type { AppLifecycle } from './app-lifecycle';
import type { AppearanceService } from './appearance';
import type { AuthService } from './auth';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './date-picker';
import type { DeviceSecurity } from './device-security';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { FileExporter } from './file-exporter';
import type { FunctionClient } from './functions';
import type { Haptics } from './haptics';
import type { IdentityProviders } from './identity-providers';
import type { KeyValueStorage } from './key-value-storage';
import type { Locale } from './locale';
import type { MediaStore } from './media-store';
import type { Notifier } from './notifier';
import type { Recorder } from './recorder';
import type { Remote } from './remote';
import type { SystemSettings } from './system-settings';
import type { TextSharing } from './text-sharing';

/** The services that need no configuration. */
export interface DeviceServices {
  appearance: AppearanceService;
  appLifecycle: AppLifecycle;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  createId: () => string;
  datePicker: DatePicker;
  deviceSecurity: DeviceSecurity;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
  haptics: Haptics;
  locale: Locale;
  mediaStore: MediaStore;
  notifier: Notifier;
  recorder: Recorder;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  textSharing: TextSharing;
}

/** Everything outside JavaScript that the app uses. Each entry point supplies its own. */
export interface AppServices extends DeviceServices {
  auth: AuthService;
  functions: FunctionClient;
  identityProviders: IdentityProviders;
  remote: Remote;
}
