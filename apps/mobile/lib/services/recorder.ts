import type { Recording } from '@tallypaw/domain/phrase/recording';

/** A recording in progress. Exactly one of `stop` and `cancel` ends it. */
export interface RecordingSession {
  /** Returns the current input level in dBFS, from -160 (silence) to 0. */
  getLevel(): number;
  /** Ends the recording and returns its audio. No file remains on the phone. */
  stop(): Promise<Recording>;
  /** Ends the recording and discards its audio. */
  cancel(): Promise<void>;
}

export interface Recorder {
  /** Resolves to whether the microphone may be used, prompting the user if undecided. */
  requestPermission(): Promise<boolean>;
  start(): Promise<RecordingSession>;
}

export const SILENCE_LEVEL = -160;
