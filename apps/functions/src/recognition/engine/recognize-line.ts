import { CHANNEL_COUNT, type Bitmap } from './bitmap';
import type { ModelInput, Models } from './models';
import { getImagePoint, rotatePoint, type TextBox } from './text-box';

export interface RecognizedLine {
  box: TextBox;
  text: string;
  /** For each code unit of `text`, its distance from the centre of `box` in the reading direction. */
  offsets: number[];
  /** The mean character probability, from 0 to 1. */
  confidence: number;
}

interface DecodedCharacter {
  text: string;
  step: number;
  probability: number;
  /** The probability of a space before this character. */
  spaceProbability: number;
}

const INPUT_HEIGHT = 48;
const MAX_INPUT_WIDTH = 2400;
const BLANK_INDEX = 0;
const SPACE_THRESHOLD = 0.5;
/** The model often drops the space between words, so a wide gap needs less of its support. */
const WIDE_GAP = { minRatio: 1.5, threshold: 0.02 };
const WORD_GAP = { minRatio: 1.15, threshold: 0.003 };
/** A space must not split a number, and a monospaced font pads its narrow characters. */
const FALSE_GAP_PAIR = /\d\d|[^\p{L}\d]|[ilI]/u;

function interpolateRow({ pixels }: Bitmap, index: number, weight: number): number {
  return (pixels[index] ?? 0) * (1 - weight) + (pixels[index + CHANNEL_COUNT] ?? 0) * weight;
}

/** Returns one channel of the pixel at (`x`, `y`), interpolated bilinearly and clamped to the image. */
function samplePixel(bitmap: Bitmap, x: number, y: number, channel: number): number {
  const clampedX = Math.min(Math.max(x - 0.5, 0), bitmap.width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), bitmap.height - 1);
  const weightX = clampedX % 1;
  const weightY = clampedY % 1;
  const top =
    (Math.floor(clampedY) * bitmap.width + Math.floor(clampedX)) * CHANNEL_COUNT + channel;
  const bottom = top + bitmap.width * CHANNEL_COUNT;
  return (
    interpolateRow(bitmap, top, weightX) * (1 - weightY) +
    interpolateRow(bitmap, bottom, weightX) * weightY
  );
}

function createRecognizerInput(bitmap: Bitmap, box: TextBox): ModelInput {
  const height = INPUT_HEIGHT;
  const proportionalWidth = Math.round((height * box.width) / box.height);
  const width = Math.min(Math.max(proportionalWidth, height / 2), MAX_INPUT_WIDTH);
  const columnStep = rotatePoint({ x: box.width / width, y: 0 }, box.angle);
  const values = new Float32Array(width * height * CHANNEL_COUNT);
  for (let row = 0; row < height; row++) {
    const rowOffset = ((row + 0.5) / height - 0.5) * box.height;
    const start = getImagePoint(box, { x: -box.width / 2, y: rowOffset });
    for (let column = 0; column < width; column++) {
      const x = start.x + columnStep.x * (column + 0.5);
      const y = start.y + columnStep.y * (column + 0.5);
      for (let bgrIndex = 0; bgrIndex < CHANNEL_COUNT; bgrIndex++) {
        const value = samplePixel(bitmap, x, y, CHANNEL_COUNT - 1 - bgrIndex);
        values[(bgrIndex * height + row) * width + column] = value / 127.5 - 1;
      }
    }
  }
  return { values, width, height };
}

function findMaximumIndex(values: Float32Array): number {
  let maximumIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if ((values[index] ?? 0) > (values[maximumIndex] ?? 0)) maximumIndex = index;
  }
  return maximumIndex;
}

function decodeCharacters(output: Float32Array, alphabet: string[]): DecodedCharacter[] {
  const spaceIndex = alphabet.length - 1;
  const characters: DecodedCharacter[] = [];
  let previousIndex = BLANK_INDEX;
  let spaceProbability = 0;
  for (let step = 0; step < output.length / alphabet.length; step++) {
    const scores = output.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const index = findMaximumIndex(scores);
    if (index === BLANK_INDEX || index === spaceIndex) {
      spaceProbability = Math.max(spaceProbability, scores[spaceIndex] ?? 0);
    } else if (index !== previousIndex) {
      // NFKC turns the dictionary's full-width digits and punctuation into ASCII.
      const text = alphabet[index]?.normalize('NFKC') ?? '';
      characters.push({ text, step, probability: scores[index] ?? 0, spaceProbability });
      spaceProbability = 0;
    }
    previousIndex = index;
  }
  return characters;
}

function hasSpaceBetween(
  first: DecodedCharacter,
  second: DecodedCharacter,
  medianGap: number,
): boolean {
  const { minRatio, threshold } = FALSE_GAP_PAIR.test(first.text + second.text)
    ? WIDE_GAP
    : WORD_GAP;
  const isGap = second.step - first.step >= medianGap * minRatio;
  return second.spaceProbability > (isGap ? threshold : SPACE_THRESHOLD);
}

/** Reads the text inside `box` with greedy CTC decoding. */
export async function recognizeLine(
  bitmap: Bitmap,
  box: TextBox,
  { runRecognizer, alphabet }: Models,
): Promise<RecognizedLine> {
  const output = await runRecognizer(createRecognizerInput(bitmap, box));
  const stepCount = output.length / alphabet.length;
  const characters = decodeCharacters(output, alphabet);
  const gaps = characters.map(({ step }, index) => step - (characters[index - 1]?.step ?? step));
  const medianGap = [...gaps].sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 0;

  let text = '';
  const offsets: number[] = [];
  characters.forEach((character, index) => {
    const previous = characters[index - 1];
    if (previous && hasSpaceBetween(previous, character, medianGap)) text += ' ';
    text += character.text;
    const offset = ((character.step + 0.5) / stepCount - 0.5) * box.width;
    while (offsets.length < text.length) offsets.push(offset);
  });

  const probabilitySum = characters.reduce((sum, { probability }) => sum + probability, 0);
  return { box, text, offsets, confidence: probabilitySum / Math.max(characters.length, 1) };
}
