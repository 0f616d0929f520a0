export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}
