import {
  findDigitRuns,
  isCardNumber,
  type TextRange,
} from '@tallypaw/domain/recognition/card-numbers';

import { openBitmap, renderBitmap } from './bitmap';
import type { RecognizedLine } from './recognize-line';
import type { RecognizedPage } from './recognize-page';
import { getImagePoint, type TextBox } from './text-box';

export interface RedactedImage {
  jpeg: Buffer;
  hasCardNumber: boolean;
}

/** How far a bar extends beyond the centres of its first and last characters, in line heights. */
const END_MARGIN = 0.6;
const HEIGHT_RATIO = 1.15;
const STORED_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 75;

/** Returns the box around the characters of `line` in `range`, or null when there are none. */
function getRangeBox(line: RecognizedLine, { start, end }: TextRange): TextBox | null {
  const offsets = line.offsets.slice(Math.max(start, 0), Math.max(end, 0));
  if (offsets.length === 0) return null;
  const { box } = line;
  const left = start <= 0 ? -box.width / 2 : Math.min(...offsets) - box.height * END_MARGIN;
  const right =
    end >= line.text.length ? box.width / 2 : Math.max(...offsets) + box.height * END_MARGIN;
  return {
    center: getImagePoint(box, { x: (left + right) / 2, y: 0 }),
    width: right - left,
    height: box.height * HEIGHT_RATIO,
    angle: box.angle,
  };
}

/** Searches the whole row, since the groups of one number are often separate lines. */
function findNumbers(row: RecognizedLine[]): { text: string; boxes: TextBox[] }[] {
  const rowText = row.map((line) => line.text).join(' ');
  return findDigitRuns(rowText).map(({ start, end }) => {
    let lineStart = 0;
    const boxes = row.flatMap((line) => {
      const box = getRangeBox(line, { start: start - lineStart, end: end - lineStart });
      lineStart += line.text.length + 1;
      return box ?? [];
    });
    return { text: rowText.slice(start, end), boxes };
  });
}

function drawBar({ center, width, height, angle }: TextBox): string {
  const transform = `translate(${center.x} ${center.y}) rotate(${(angle * 180) / Math.PI})`;
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" transform="${transform}"/>`;
}

/**
 * Blacks out every long number, and all sideways text because it was not read. The result is
 * encoded from raw pixels, so it has none of the photo's metadata.
 */
export async function redactPage(
  { bitmap, sidewaysBoxes }: RecognizedPage,
  rows: RecognizedLine[][],
): Promise<RedactedImage> {
  const numbers = rows.flatMap(findNumbers);
  const bars = [...numbers.flatMap(({ boxes }) => boxes), ...sidewaysBoxes].map(drawBar);
  const overlay = `<svg width="${bitmap.width}" height="${bitmap.height}">${bars.join('')}</svg>`;
  // sharp resizes before it composites, so the two need separate pipelines.
  const redacted = await renderBitmap(
    openBitmap(bitmap)
      .composite([{ input: Buffer.from(overlay) }])
      .removeAlpha(),
  );
  const jpeg = await openBitmap(redacted)
    .resize(STORED_SIDE_PIXELS, STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { jpeg, hasCardNumber: numbers.some(({ text }) => isCardNumber(text)) };
}
