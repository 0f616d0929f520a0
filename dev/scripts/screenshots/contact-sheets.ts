import path from 'node:path';

import sharp from 'sharp';

import type { Viewport } from './browser';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;
const GAP = 12;
const CAPTION_HEIGHT = 26;

/** Tiles `imagePaths` with captions into `sheet-<number>.png` files, and returns their paths. */
export async function writeContactSheets(
  imagePaths: string[],
  viewport: Viewport,
  outputDirectory: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await writeSheet(imagePaths.slice(start, start + IMAGES_PER_SHEET), viewport, sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}

async function writeSheet(
  imagePaths: string[],
  viewport: Viewport,
  sheetPath: string,
): Promise<void> {
  const cellWidth = viewport.width + GAP;
  const cellHeight = viewport.height + CAPTION_HEIGHT;
  const layers = await Promise.all(
    imagePaths.map(async (imagePath, index) => {
      const left = GAP + (index % COLUMN_COUNT) * cellWidth;
      const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
      const image = await sharp(imagePath).resize(viewport).toBuffer();
      const caption = `<svg width="${viewport.width}" height="${CAPTION_HEIGHT}">
        <text y="19" font-family="sans-serif" font-size="15">${path.parse(imagePath).name}</text>
      </svg>`;
      return [
        { input: Buffer.from(caption), left, top },
        { input: image, left, top: top + CAPTION_HEIGHT },
      ];
    }),
  );
  const width = GAP + Math.min(imagePaths.length, COLUMN_COUNT) * cellWidth;
  const height = GAP + Math.ceil(imagePaths.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: '#C8CAD0' } })
    .composite(layers.flat())
    .toFile(sheetPath);
}
