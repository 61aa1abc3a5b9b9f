import type { Checkpoint } from '@/types/primitives';

const CHUNK_SIZE = 250;

/** For a computation that needs no progress report, yielding or cancellation. */
export const skipCheckpoint: Checkpoint = () => Promise.resolve();

/** Maps `items` in order, and awaits `checkpoint` after every `CHUNK_SIZE` items. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  checkpoint: Checkpoint,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let offset = 0; offset < items.length; offset += CHUNK_SIZE) {
    items.slice(offset, offset + CHUNK_SIZE).forEach((item) => {
      results.push(mapItem(item, results.length));
    });
    await checkpoint(results.length);
  }
  return results;
}
