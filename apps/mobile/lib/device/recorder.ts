import type { Recording } from '@tallypaw/domain/phrase/recording';
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { SILENCE_LEVEL, type Recorder, type RecordingSession } from '@/lib/services/recorder';

// HIGH_QUALITY is AAC in .m4a on both platforms. LOW_QUALITY is 3gp on Android, which
// transcription services refuse.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** The native constructor takes the current platform's options at the top level. */
function createAudioRecorder(): AudioRecorder {
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

async function releaseAudioRecorder(audioRecorder: AudioRecorder, file?: File): Promise<void> {
  audioRecorder.release();
  if (file?.exists) file.delete();
  await setAudioModeAsync({ allowsRecording: false });
}

async function startRecording(): Promise<RecordingSession> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const audioRecorder = createAudioRecorder();
  let file: File;
  try {
    await audioRecorder.prepareToRecordAsync();
    audioRecorder.record();
    if (!audioRecorder.uri) throw new Error('audioRecorder.uri is null after record()');
    file = new File(audioRecorder.uri);
  } catch (error) {
    await releaseAudioRecorder(audioRecorder);
    throw error;
  }

  return {
    getLevel: (): number => audioRecorder.getStatus().metering ?? SILENCE_LEVEL,
    async stop(): Promise<Recording> {
      try {
        await audioRecorder.stop();
        return { audioBase64: await file.base64(), format: 'm4a' };
      } finally {
        await releaseAudioRecorder(audioRecorder, file);
      }
    },
    async cancel(): Promise<void> {
      try {
        await audioRecorder.stop();
      } finally {
        await releaseAudioRecorder(audioRecorder, file);
      }
    },
  };
}

export const deviceRecorder: Recorder = {
  requestPermission: async (): Promise<boolean> =>
    (await requestRecordingPermissionsAsync()).granted,
  start: startRecording,
};
