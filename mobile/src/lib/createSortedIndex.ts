import { diffRecords } from './diffRecords';
import { memoiseByIdentity } from './memoise';

/** Each insertion moves the items after it, so above this count one sort is faster. */
export const MAX_INSERTION_COUNT = 50;

function findInsertionIndex<Item>(items: readonly Item[], item: Item, compare: (first: Item, second: Item) => number) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(items[middle]!, item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns a function that equals `[...records.values()].flatMap(listItems).sort(compare)`, but that derives only the
 * records that changed since its last call. The result keeps its identity until an item changes.
 */
export function createSortedIndex<Source extends object, Item>(
  listItems: (record: Source) => readonly Item[],
  compare: (first: Item, second: Item) => number,
) {
  const getItems = memoiseByIdentity(listItems);
  let indexedRecords: ReadonlyMap<string, Source> = new Map();
  let items: Item[] = [];

  return function listSortedItems(records: ReadonlyMap<string, Source>): readonly Item[] {
    if (records === indexedRecords) return items;
    const { added, removed } = diffRecords(indexedRecords, records);
    const addedItems = added.flatMap(getItems);
    const removedItems = removed.flatMap(getItems);
    indexedRecords = records;

    if (Math.max(addedItems.length, removedItems.length) > MAX_INSERTION_COUNT) {
      const removedItemSet = new Set(removedItems);
      items = [...items.filter((item) => !removedItemSet.has(item)), ...addedItems].sort(compare);
    } else if (addedItems.length + removedItems.length > 0) {
      items = items.slice();
      for (const item of removedItems) items.splice(items.indexOf(item), 1);
      for (const item of addedItems) items.splice(findInsertionIndex(items, item, compare), 0, item);
    }
    return items;
  };
}
