import { openBitmap, renderBitmap, type Bitmap } from './bitmap';
import { findCharacterStacks } from './character-stacks';
import { detectTextBoxes } from './detect-text-boxes';
import { getModels, type Models } from './models';
import { recognizeLine, type RecognizedLine } from './recognize-line';
import { flipBox, isHorizontal, MIN_ELONGATION, type TextBox } from './text-box';

export interface RecognizedPage {
  /** The photo, turned upright. */
  bitmap: Bitmap;
  lines: RecognizedLine[];
  /** Text that runs across the page's lines, and was not read. */
  sidewaysBoxes: TextBox[];
}

const ORIENTATION_SAMPLE_COUNT = 5;
/** Limits the cost of an orientation sample, in multiples of the line's height. */
const MAX_SAMPLE_ELONGATION = 6;
const RELIABLE_CONFIDENCE = 0.9;
const MIN_SIDEWAYS_ELONGATION = 1.5;
/** A full statement page has about 300 boxes. Far more is a texture, and would time out. */
const MAX_BOX_COUNT = 800;

function sumWidths(boxes: TextBox[]): number {
  return boxes.reduce((sum, box) => sum + box.width, 0);
}

/** Text read upside down yields fewer and less probable characters. */
function scoreLine({ text, confidence }: RecognizedLine): number {
  return text.length * confidence ** 4;
}

/** Returns the clockwise rotation in degrees that turns the text upright: 0, 90, 180 or 270. */
async function findRotation(bitmap: Bitmap, boxes: TextBox[], models: Models): Promise<number> {
  const elongated = boxes.filter((box) => box.width >= box.height * MIN_ELONGATION);
  const horizontal = elongated.filter(isHorizontal);
  const vertical = elongated.filter((box) => !isHorizontal(box));
  const isSideways = sumWidths(vertical) > sumWidths(horizontal);
  const candidates = isSideways
    ? vertical.map((box) => (Math.sin(box.angle) > 0 ? box : flipBox(box)))
    : horizontal;

  const stride = Math.ceil(candidates.length / ORIENTATION_SAMPLE_COUNT);
  let forwardMargin = 0;
  for (const box of candidates.filter((_, index) => index % stride === 0)) {
    const sample = { ...box, width: Math.min(box.width, box.height * MAX_SAMPLE_ELONGATION) };
    forwardMargin += scoreLine(await recognizeLine(bitmap, sample, models));
    forwardMargin -= scoreLine(await recognizeLine(bitmap, flipBox(sample), models));
  }
  if (isSideways) return forwardMargin >= 0 ? 270 : 90;
  return forwardMargin >= 0 ? 0 : 180;
}

/** Also tries a doubtful line upside down, since a card beside the receipt can lie either way up. */
async function recognizeInBothDirections(
  bitmap: Bitmap,
  box: TextBox,
  models: Models,
): Promise<RecognizedLine> {
  const line = await recognizeLine(bitmap, box, models);
  if (line.confidence >= RELIABLE_CONFIDENCE || box.width < box.height * 2) return line;
  const flippedLine = await recognizeLine(bitmap, flipBox(box), models);
  const isNumber = flippedLine.confidence >= RELIABLE_CONFIDENCE && /\d{4}/.test(flippedLine.text);
  return isNumber ? flippedLine : line;
}

function findSidewaysBoxes(boxes: TextBox[]): TextBox[] {
  const heights = boxes.map((box) => box.height).sort((first, second) => first - second);
  const lineHeight = heights[Math.floor(heights.length / 2)] ?? 0;
  const isTall = (box: TextBox): boolean =>
    box.height > Math.max(box.width, lineHeight) * MIN_SIDEWAYS_ELONGATION;
  return boxes.filter((box) => !isHorizontal(box) || isTall(box));
}

/** Reads every line of `photo`, at any of the four orientations. */
export async function recognizePage(photo: Bitmap): Promise<RecognizedPage> {
  const models = await getModels();
  let bitmap = photo;
  let boxes = await detectTextBoxes(bitmap, models);
  if (boxes.length > MAX_BOX_COUNT) return { bitmap, lines: [], sidewaysBoxes: [] };
  const rotation = await findRotation(bitmap, boxes, models);
  if (rotation !== 0) {
    bitmap = await renderBitmap(openBitmap(photo).rotate(rotation));
    boxes = await detectTextBoxes(bitmap, models);
  }

  const sidewaysBoxes = findSidewaysBoxes(boxes);
  const lines: RecognizedLine[] = [];
  for (const box of boxes.filter((candidate) => !sidewaysBoxes.includes(candidate))) {
    lines.push(await recognizeInBothDirections(bitmap, box, models));
  }
  return {
    bitmap,
    lines: lines.filter((line) => line.text !== ''),
    sidewaysBoxes: [...sidewaysBoxes, ...findCharacterStacks(lines)],
  };
}
