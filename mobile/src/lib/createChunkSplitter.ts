import { memoiseLast } from './memoise';

export const CHUNK_SIZE = 32;

/**
 * Returns a function that splits a list into consecutive chunks. A chunk whose items are unchanged since the last call
 * keeps its identity wherever it has moved, so a pass that is memoised by chunk visits only the changed ones.
 */
export function createChunkSplitter<Item>(): (items: readonly Item[]) => readonly (readonly Item[])[] {
  let chunksByFirstItem = new Map<Item, readonly Item[]>();

  function takeChunk(items: readonly Item[], start: number): readonly Item[] {
    const previousChunk = chunksByFirstItem.get(items[start]!);
    if (previousChunk?.every((item, offset) => item === items[start + offset])) return previousChunk;
    // Ending where a previous chunk starts lets the following chunks be reused.
    const candidates = items.slice(start, start + 2 * CHUNK_SIZE);
    const length = candidates.findIndex((item, offset) => offset >= CHUNK_SIZE / 2 && chunksByFirstItem.has(item));
    return candidates.slice(0, length === -1 ? CHUNK_SIZE : length);
  }

  return memoiseLast((items: readonly Item[]) => {
    const chunks: (readonly Item[])[] = [];
    for (let start = 0; start < items.length; start += chunks.at(-1)!.length) chunks.push(takeChunk(items, start));
    chunksByFirstItem = new Map(chunks.map((chunk) => [chunk[0]!, chunk]));
    return chunks;
  });
}
