/** `undetermined` means that the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationText {
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  schedule(time: Date, text: NotificationText): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once per tapped notification, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps(listener: () => void): () => void;
}
