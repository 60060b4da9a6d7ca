import { concatLists } from './concatLists';
import { createChunkSplitter } from './createChunkSplitter';
import { memoiseByIdentity } from './memoise';

/** Returns `(records) => records.flatMap(listItems)` for long lists of immutable records that change a few at a time. */
export function memoiseFlatMap<Source, Item>(listItems: (record: Source) => Item | readonly Item[]) {
  const splitIntoChunks = createChunkSplitter<Source>();
  const listChunkItems = memoiseByIdentity((chunk: readonly Source[]) => chunk.flatMap(listItems));
  return (records: readonly Source[]): Item[] => concatLists(splitIntoChunks(records).map(listChunkItems));
}
