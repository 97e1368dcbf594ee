import {yieldToEventLoop} from './yieldToEventLoop';

const SLICE_LENGTH = 500;

/**
 * Like `Array.map`, but yields to the event loop between slices, so that the screen keeps responding.
 * `onProgress` receives the completed fraction before each yield.
 */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % SLICE_LENGTH === 0) {
      onProgress?.(index / items.length);
      await yieldToEventLoop();
    }
    results.push(mapItem(item, index));
  }
  return results;
}
