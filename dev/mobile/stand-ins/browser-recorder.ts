import type { Recording } from '@tallypaw/domain/phrase/recording';

import { SILENCE_LEVEL, type Recorder, type RecordingSession } from '@/lib/services/recorder';

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function startRecording(): Promise<RecordingSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const mediaRecorder = new MediaRecorder(stream);
  const recordedBlob = new Promise<Blob>((resolve) => {
    mediaRecorder.ondataavailable = (event): void => resolve(event.data);
  });
  mediaRecorder.start();

  async function endRecording(): Promise<void> {
    mediaRecorder.stop();
    closeStream(stream);
    await audioContext.close();
  }

  return {
    getLevel(): number {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.max(SILENCE_LEVEL, 20 * Math.log10(Math.max(...samples)));
    },
    async stop(): Promise<Recording> {
      await endRecording();
      const blob = await recordedBlob;
      const format = blob.type.includes('mp4') ? 'm4a' : 'webm';
      return { audioBase64: await encodeBase64(blob), format };
    },
    cancel: endRecording,
  };
}

/** Records the computer's microphone in the browser preview, where expo-file-system cannot run. */
export const browserRecorder: Recorder = {
  requestPermission: (): Promise<boolean> =>
    navigator.mediaDevices.getUserMedia({ audio: true }).then(
      (stream) => {
        closeStream(stream);
        return true;
      },
      () => false,
    ),
  start: startRecording,
};
