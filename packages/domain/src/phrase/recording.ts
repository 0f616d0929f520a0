import { z } from 'zod';

export const MAX_RECORDING_SECONDS = 15;

/** Holds MAX_RECORDING_SECONDS of uncompressed 22 kHz mono audio; the phone's AAC needs 160,000. */
const MAX_AUDIO_BASE64_LENGTH = 1_000_000;

export const recordingSchema = z.object({
  audioBase64: z.base64().min(1).max(MAX_AUDIO_BASE64_LENGTH),
  /** The container, as the file extension that transcription services expect. */
  format: z.enum(['m4a', 'webm', 'wav']),
});

export type Recording = z.infer<typeof recordingSchema>;
