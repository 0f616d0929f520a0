/** `unprotected` means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = 'verified' | 'failed' | 'unprotected';

export interface DeviceSecurity {
  getBiometricsStatus(): Promise<'available' | 'notEnrolled' | 'unsupported'>;
  /** Shows the system's biometric prompt, with the passcode as its fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setSwitcherHidden(isHidden: boolean): Promise<void>;
}
