import { yieldToEventLoop } from './yield-to-event-loop';

const SLICE_DURATION_MS = 12;

/** Like `Array.map`, but yields to the event loop whenever it has run for a slice's duration. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
  return results;
}
