import { CHANNEL_COUNT, openBitmap, renderBitmap, type Bitmap } from './bitmap';
import type { ModelInput, Models } from './models';
import { getMedianSkew, MIN_ELONGATION, rotatePoint, type Point, type TextBox } from './text-box';

const LONG_SIDE_PIXELS = 1280;
/** Keeps the text of a long, narrow receipt large enough to detect. */
const MIN_SHORT_SIDE_PIXELS = 576;
const MAX_LONG_SIDE_PIXELS = 2400;
const SIZE_MULTIPLE = 32;
const IMAGENET_CHANNELS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
const TEXT_THRESHOLD = 0.3;
const MIN_COMPONENT_PIXELS = 20;
/** The detector marks a shrunken core of each line; this is PaddleOCR's unclip ratio. */
const PADDING_RATIO = 1.6;

async function createDetectorInput(bitmap: Bitmap): Promise<ModelInput> {
  const longSide = Math.max(bitmap.width, bitmap.height);
  const shortSide = Math.min(bitmap.width, bitmap.height);
  const scale = Math.min(
    Math.max(LONG_SIDE_PIXELS / longSide, MIN_SHORT_SIDE_PIXELS / shortSide),
    MAX_LONG_SIDE_PIXELS / longSide,
  );
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
  const { pixels, width, height } = await renderBitmap(
    openBitmap(bitmap).resize(scaleSide(bitmap.width), scaleSide(bitmap.height), { fit: 'fill' }),
  );

  const pixelCount = width * height;
  const values = new Float32Array(pixelCount * CHANNEL_COUNT);
  IMAGENET_CHANNELS.forEach(({ mean, deviation }, bgrIndex) => {
    const rgbIndex = CHANNEL_COUNT - 1 - bgrIndex;
    for (let index = 0; index < pixelCount; index++) {
      const value = (pixels[index * CHANNEL_COUNT + rgbIndex] ?? 0) / 255;
      values[bgrIndex * pixelCount + index] = (value - mean) / deviation;
    }
  });
  return { values, width, height };
}

/** Returns the pixel indexes of each 4-connected region above TEXT_THRESHOLD. */
function findComponents(probabilities: Float32Array, width: number): number[][] {
  const unvisited = probabilities.map((value) => Number(value > TEXT_THRESHOLD));
  const components: number[][] = [];
  for (let seed = unvisited.indexOf(1); seed !== -1; seed = unvisited.indexOf(1, seed)) {
    unvisited[seed] = 0;
    const component = [seed];
    for (const index of component) {
      const neighbors = [index - width, index + width];
      if (index % width > 0) neighbors.push(index - 1);
      if (index % width < width - 1) neighbors.push(index + 1);
      for (const neighbor of neighbors) {
        if (unvisited[neighbor] !== 1) continue;
        unvisited[neighbor] = 0;
        component.push(neighbor);
      }
    }
    if (component.length >= MIN_COMPONENT_PIXELS) components.push(component);
  }
  return components;
}

function getPrincipalAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Returns the padded rectangle at `angle` that encloses `points`. */
function fitBox(points: Point[], angle: number): TextBox {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const width = max.x - min.x + 1;
  const height = max.y - min.y + 1;
  const padding = (width * height * PADDING_RATIO) / (2 * (width + height));
  return {
    center: rotatePoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, angle),
    width: width + 2 * padding,
    height: height + 2 * padding,
    angle,
  };
}

/** Finds the lines of text. A box's reading direction may be wrong by 180 degrees. */
export async function detectTextBoxes(bitmap: Bitmap, models: Models): Promise<TextBox[]> {
  const input = await createDetectorInput(bitmap);
  const probabilities = await models.runDetector(input);
  const regions = findComponents(probabilities, input.width).map((component) => {
    const points = component.map((index) => ({
      x: (((index % input.width) + 0.5) * bitmap.width) / input.width,
      y: ((Math.floor(index / input.width) + 0.5) * bitmap.height) / input.height,
    }));
    return { points, box: fitBox(points, getPrincipalAngle(points)) };
  });

  const skew = getMedianSkew(regions.map(({ box }) => box));
  return regions.map(({ points, box }) =>
    box.width >= box.height * MIN_ELONGATION ? box : fitBox(points, skew),
  );
}
