import fc from 'fast-check';
import { CHUNK_SIZE, createChunkSplitter } from '@/lib/createChunkSplitter';
import { createSortedIndex, MAX_INSERTION_COUNT } from '@/lib/createSortedIndex';
import { memoiseFlatMap } from '@/lib/memoiseFlatMap';

const PARAMETERS = { seed: 20_270_110, numRuns: 50 };
const RECORD_COUNT = 4 * MAX_INSERTION_COUNT;

const createRecords = (count) => Array.from({ length: count }, (_, id) => ({ id, values: [id] }));
const listItems = ({ id, values }) => values.map((value, index) => ({ value, key: `${id}/${index}` }));
const compareItems = (first, second) => first.value - second.value || first.key.localeCompare(second.key);

/** Each edit removes the record with `id`, then inserts one at `index` unless `values` is null. */
const editArbitrary = fc.record({
  id: fc.nat(RECORD_COUNT),
  index: fc.nat(RECORD_COUNT),
  values: fc.option(fc.array(fc.nat(20), { maxLength: 3 })),
});
const batchesArbitrary = fc.array(
  fc.oneof(fc.array(editArbitrary, { maxLength: 2 }), fc.array(editArbitrary, { maxLength: 120, size: 'max' })),
);

function listVersions(batches) {
  const records = createRecords(RECORD_COUNT);
  return [[], ...batches].map((edits) => {
    for (const { id, index, values } of edits) {
      const previousIndex = records.findIndex((record) => record.id === id);
      if (previousIndex !== -1) records.splice(previousIndex, 1);
      if (values) records.splice(index, 0, { id, values });
    }
    return [...records];
  });
}

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

describe('createSortedIndex', () => {
  it('equals flatMap and sort after any edits', () => {
    const property = fc.property(batchesArbitrary, (batches) => {
      const listSortedItems = createSortedIndex(listItems, compareItems);
      const versions = listVersions(batches);

      expect(versions.map(indexById).map(listSortedItems)).toEqual(
        versions.map((records) => records.flatMap(listItems).sort(compareItems)),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('keeps the identity of its result when a record without items arrives', () => {
    const listSortedItems = createSortedIndex(listItems, compareItems);
    const records = createRecords(2);
    const items = listSortedItems(indexById(records));

    expect(listSortedItems(indexById([...records, { id: 2, values: [] }]))).toBe(items);
  });
});

it('memoiseFlatMap equals flatMap after any edits', () => {
  const property = fc.property(batchesArbitrary, (batches) => {
    const versions = listVersions(batches);

    expect(versions.map(memoiseFlatMap(listItems))).toEqual(versions.map((records) => records.flatMap(listItems)));
  });
  fc.assert(property, PARAMETERS);
});

describe('createChunkSplitter', () => {
  it('replaces only two chunks when a record moves across the list', () => {
    const splitIntoChunks = createChunkSplitter();
    const records = createRecords(10 * CHUNK_SIZE);
    const previousChunks = splitIntoChunks(records);

    const chunks = splitIntoChunks(records.toSpliced(-5, 1).toSpliced(5, 0, records.at(-5)));

    expect(chunks.filter((chunk) => !previousChunks.includes(chunk))).toHaveLength(2);
  });

  it('does not fragment under repeated insertions', () => {
    const splitIntoChunks = createChunkSplitter();
    let records = createRecords(4 * CHUNK_SIZE);

    for (const record of createRecords(4 * CHUNK_SIZE)) splitIntoChunks((records = records.toSpliced(5, 0, record)));

    expect(splitIntoChunks(records).length).toBeLessThanOrEqual(8);
  });
});
