import { createHash } from 'node:crypto';

/** Returns a generator of numbers from 0 up to 1 whose sequence depends only on `seed`. */
export function createRandom(seed: number): () => number {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
