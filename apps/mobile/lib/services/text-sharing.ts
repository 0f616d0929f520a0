/** Hands plain text to other apps. */
export interface TextSharing {
  copy(text: string): Promise<void>;
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  share(text: string): Promise<void>;
}
