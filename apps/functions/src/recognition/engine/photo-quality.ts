import sharp from 'sharp';

import { openBitmap, type Bitmap } from './bitmap';
import type { RecognizedPage } from './recognize-page';

export type PhotoQuality = 'legible' | 'blurred' | 'illegible';

const MIN_CHARACTER_COUNT = 12;
/** At this confidence the text is legible however soft the photo is. */
const CLEAR_CONFIDENCE = 0.85;
/** A sharp photo may score less, because print shows through from the back of the paper. */
const MIN_CONFIDENCE = 0.7;
const SAMPLE_SIDE_PIXELS = 800;
/** Sharp receipts measure about 0.1, and receipts too blurred to read under 0.025. */
const MIN_SHARPNESS_TO_CONTRAST = 0.025;
/** A surface with less contrast has no edges that could be blurred. */
const MIN_CONTRAST = 5;

function getMedianConfidence({ lines }: RecognizedPage): number {
  const confidences = lines
    .flatMap(({ text, confidence }) => Array.from(text, () => confidence))
    .sort((first, second) => first - second);
  if (confidences.length < MIN_CHARACTER_COUNT) return 0;
  return confidences[Math.floor(confidences.length / 2)] ?? 0;
}

async function isBlurred(bitmap: Bitmap): Promise<boolean> {
  // stats() ignores pending operations, so the sample is rendered first.
  const sample = await openBitmap(bitmap)
    .resize(SAMPLE_SIDE_PIXELS, SAMPLE_SIDE_PIXELS, { fit: 'inside' })
    .greyscale()
    .png()
    .toBuffer();
  const { sharpness, channels } = await sharp(sample).stats();
  const contrast = channels[0]?.stdev ?? 0;
  return contrast >= MIN_CONTRAST && sharpness < contrast * MIN_SHARPNESS_TO_CONTRAST;
}

export async function assessQuality(page: RecognizedPage): Promise<PhotoQuality> {
  const confidence = getMedianConfidence(page);
  if (confidence >= CLEAR_CONFIDENCE) return 'legible';
  if (await isBlurred(page.bitmap)) return 'blurred';
  return confidence >= MIN_CONFIDENCE ? 'legible' : 'illegible';
}
