export interface SystemSettings {
  /** Opens this app's page in the phone's Settings. */
  open(): Promise<void>;
}
