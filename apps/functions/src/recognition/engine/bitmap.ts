import sharp, { type Sharp } from 'sharp';

/** 8-bit RGB pixels in row order. */
export interface Bitmap {
  pixels: Buffer;
  width: number;
  height: number;
}

export const CHANNEL_COUNT = 3;
const MAX_INPUT_PIXELS = 50_000_000;
const MAX_SIDE_PIXELS = 2400;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export async function renderBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Returns null when `bytes` is not a complete JPEG, PNG or WebP of at most MAX_INPUT_PIXELS. */
export async function decodePhoto(bytes: Uint8Array): Promise<Bitmap | null> {
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { format } = await image.metadata();
    if (!PHOTO_FORMATS.includes(format)) return null;
    return await renderBitmap(
      image
        .flatten({ background: 'white' })
        .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb'),
    );
  } catch {
    return null;
  }
}
