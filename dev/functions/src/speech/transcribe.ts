import { createHash } from 'node:crypto';
import path from 'node:path';

import type { SoundSwallowerModule } from 'soundswallower';

import { SPENDING_GRAMMAR } from './grammar';

const MIN_SPEECH_AMPLITUDE = 0.01;
const DITHER_AMPLITUDE = 0.002;
const PADDING_SECONDS = 0.3;

let moduleLoading: Promise<SoundSwallowerModule> | undefined;

async function loadSoundSwallower(): Promise<SoundSwallowerModule> {
  const { default: createModule } = await import('soundswallower');
  const packageDirectory = path.dirname(require.resolve('soundswallower'));
  const moduleOptions: object = { modelBase: path.join(packageDirectory, 'model/') };
  return createModule(moduleOptions);
}

/** Pads `samples` and adds repeatable noise: the acoustic model fails on digital silence. */
function addNoiseFloor(samples: Float32Array, sampleRate: number): Float32Array {
  const paddingLength = Math.round(sampleRate * PADDING_SECONDS);
  const noise = createHash('shake128', {
    outputLength: samples.length + 2 * paddingLength,
  }).digest();
  return Float32Array.from(
    noise,
    (byte, index) => (samples[index - paddingLength] ?? 0) + (byte / 255 - 0.5) * DITHER_AMPLITUDE,
  );
}

/** Recognises a spending phrase in M4A, WebM or WAV `audio`. Returns '' for silence. */
export async function transcribeWithSoundSwallower(audio: Uint8Array): Promise<string> {
  const { default: decodeAudio } = await import('@audio/decode');
  const { channelData, sampleRate } = await decodeAudio(audio);
  const [samples] = channelData;
  if (!samples?.some((sample) => sample > MIN_SPEECH_AMPLITUDE)) return '';

  moduleLoading ??= loadSoundSwallower();
  const { Decoder } = await moduleLoading;
  const decoder = new Decoder({ samprate: sampleRate });
  try {
    await decoder.initialize();
    decoder.set_grammar(SPENDING_GRAMMAR);
    decoder.start();
    decoder.process_audio(addNoiseFloor(samples, sampleRate), false, true);
    decoder.stop();
    return decoder.get_text();
  } finally {
    decoder.delete();
  }
}
