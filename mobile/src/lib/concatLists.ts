/** Equals `lists.flat()`, but copies each list in bulk rather than item by item. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists);
}
