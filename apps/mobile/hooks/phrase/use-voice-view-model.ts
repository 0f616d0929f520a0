import { transcribePhraseContract, type Purchase } from '@tallypaw/domain/phrase/phrase-contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline, useProfile } from '@/hooks/account/use-account';
import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';
import { createRecordingStore, type RecordingStore } from '@/stores/recording-store';

import { usePhraseContext } from './use-phrase-context';

export type VoiceProblem =
  | 'aiDisabled'
  | 'permissionDenied'
  | 'silence'
  | 'noPurchase'
  | 'recorderFailed'
  | 'offline'
  | 'rateLimited'
  | 'serviceFailed';

export type CapturePhase = 'ready' | 'starting' | 'listening' | 'transcribing';

type VoiceState =
  | { kind: 'capture'; phase: CapturePhase }
  | { kind: 'problem'; problem: VoiceProblem; transcript?: string }
  | { kind: 'review'; transcript: string; purchases: Purchase[] };

interface VoiceViewModel {
  state: VoiceState;
  recordingStore: RecordingStore;
  startRecording: () => void;
  /** Resends the recording if the request failed, and otherwise records again. */
  retry: () => void;
}

const PROBLEM_BY_REASON: Partial<Record<string, VoiceProblem>> = {
  'ai-disabled': 'aiDisabled',
  'no-speech': 'silence',
  'rate-limited': 'rateLimited',
  offline: 'offline',
};

const STATE_BY_RECORDING_STATUS = {
  idle: { kind: 'capture', phase: 'ready' },
  starting: { kind: 'capture', phase: 'starting' },
  recording: { kind: 'capture', phase: 'listening' },
  stopping: { kind: 'capture', phase: 'transcribing' },
  denied: { kind: 'problem', problem: 'permissionDenied' },
  silent: { kind: 'problem', problem: 'silence' },
  failed: { kind: 'problem', problem: 'recorderFailed' },
} satisfies Record<string, VoiceState>;

export function useVoiceViewModel(): VoiceViewModel {
  const { recorder, appLifecycle } = useServices();
  const { defaultCurrency, isAiEnabled } = useProfile();
  const isOnline = useIsOnline();
  const context = usePhraseContext(defaultCurrency);
  const transcription = useCallable(transcribePhraseContract);
  const [recordingStore] = useState(() => createRecordingStore(recorder));
  const recordingStatus = useStore(recordingStore, ({ status }) => status);

  function startRecording(): void {
    transcription.reset();
    if (!isAiEnabled || !isOnline) return;
    void recordingStore
      .getState()
      .start((recording) => transcription.mutate({ ...context, recording }));
  }

  const startOnOpen = useEffectEvent(startRecording);
  useEffect(() => {
    startOnOpen();
    return recordingStore.getState().cancel;
  }, [recordingStore]);

  useEffect(
    () =>
      appLifecycle.subscribe((lifecycleState) => {
        const { status, cancel } = recordingStore.getState();
        // Android's permission prompt also reports `background`, while the status is `starting`.
        if (lifecycleState === 'background' && status === 'recording') cancel();
      }),
    [appLifecycle, recordingStore],
  );

  function getState(): VoiceState {
    const { data, error, isPending } = transcription;
    if (isPending) return { kind: 'capture', phase: 'transcribing' };
    if (data?.purchases.length === 0) {
      return { kind: 'problem', problem: 'noPurchase', transcript: data.transcript };
    }
    if (data) return { kind: 'review', ...data };
    if (error)
      return { kind: 'problem', problem: PROBLEM_BY_REASON[error.reason] ?? 'serviceFailed' };
    if (!isAiEnabled) return { kind: 'problem', problem: 'aiDisabled' };
    if (!isOnline && recordingStatus === 'idle') return { kind: 'problem', problem: 'offline' };
    return STATE_BY_RECORDING_STATUS[recordingStatus];
  }

  function retry(): void {
    if (transcription.isError && transcription.error.reason !== 'no-speech') {
      transcription.mutate(transcription.variables);
    } else {
      startRecording();
    }
  }

  return { state: getState(), recordingStore, startRecording, retry };
}
