import { MAX_RECORDING_SECONDS, type Recording } from '@tallypaw/domain/phrase/recording';
import { createStore, type StoreApi } from 'zustand';

import type { Recorder, RecordingSession } from '@/lib/services/recorder';

export const LEVEL_INTERVAL_MS = 100;

/** A recording whose level stays below this many dBFS holds no speech, and is not sent. */
export const MIN_SPEECH_LEVEL = -50;

interface RecordingState {
  status: 'idle' | 'starting' | 'recording' | 'stopping' | 'denied' | 'silent' | 'failed';
  /** The input level in dBFS at each LEVEL_INTERVAL_MS since the start. */
  levels: readonly number[];
  /** Records until `stop` or MAX_RECORDING_SECONDS, then passes any speech to `onRecorded`. */
  start: (onRecorded: (recording: Recording) => void) => Promise<void>;
  stop: () => void;
  /** Discards the recording in progress, also one that is still starting. */
  cancel: () => void;
}

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(recorder: Recorder): RecordingStore {
  return createStore<RecordingState>((set, get) => {
    let endRecording = (): void => undefined;
    let isCancelled = false;

    /** Samples the level of `session` until the user or the time limit ends it. */
    async function waitForEnd(session: RecordingSession): Promise<void> {
      const sampleLevel = (): void => set({ levels: [...get().levels, session.getLevel()] });
      const samplingInterval = setInterval(sampleLevel, LEVEL_INTERVAL_MS);
      const durationTimeout = setTimeout(() => endRecording(), MAX_RECORDING_SECONDS * 1000);
      set({ status: 'recording' });
      await new Promise<void>((resolve) => {
        endRecording = resolve;
      });
      clearInterval(samplingInterval);
      clearTimeout(durationTimeout);
      sampleLevel();
      set({ status: 'stopping' });
    }

    async function record(
      onRecorded: (recording: Recording) => void,
    ): Promise<RecordingState['status']> {
      if (!(await recorder.requestPermission())) return 'denied';
      if (isCancelled) return 'idle';
      const session = await recorder.start();
      if (!isCancelled) await waitForEnd(session);
      const hasSpeech = get().levels.some((level) => level >= MIN_SPEECH_LEVEL);
      if (isCancelled || !hasSpeech) {
        await session.cancel();
        return isCancelled ? 'idle' : 'silent';
      }
      const recording = await session.stop();
      if (!isCancelled) onRecorded(recording);
      return 'idle';
    }

    return {
      status: 'idle',
      levels: [],
      async start(onRecorded) {
        const { status } = get();
        if (status === 'recording' || status === 'stopping') return;
        isCancelled = false;
        // Clearing `isCancelled` has resumed the start that is in progress.
        if (status === 'starting') return;
        set({ status: 'starting', levels: [] });
        set({ status: await record(onRecorded).catch(() => 'failed' as const) });
      },
      stop: () => endRecording(),
      cancel() {
        isCancelled = true;
        endRecording();
      },
    };
  });
}
