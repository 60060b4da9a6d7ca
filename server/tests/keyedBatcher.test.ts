import { expect, it } from 'vitest';
import { createKeyedBatcher } from '../src/core/createKeyedBatcher';

/** Each batch's resource is its key and its ordinal. */
function createCountingBatcher() {
  let batchCount = 0;
  return createKeyedBatcher((key, task) => task(`${key}${++batchCount}`));
}

const getResource = async (resource) => resource;

it('runs concurrent tasks of one key with one resource', async () => {
  const runBatched = createCountingBatcher();

  const resources = await Promise.all(['a', 'b', 'a'].map((key) => runBatched(key, getResource)));

  expect(resources).toEqual(['a1', 'b2', 'a1']);
});

it('gives a new resource to a task that is added after its batch has started', async () => {
  const runBatched = createCountingBatcher();

  expect(await runBatched('a', () => runBatched('a', getResource))).toBe('a2');
});

it('rejects only the task that failed', async () => {
  const runBatched = createCountingBatcher();

  const results = await Promise.allSettled([
    runBatched('a', () => Promise.reject(new Error('task failed'))),
    runBatched('a', getResource),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('rejects each task when the resource is unavailable', async () => {
  const runBatched = createKeyedBatcher(() => Promise.reject(new Error('connection failed')));

  const results = await Promise.allSettled([runBatched('a', getResource), runBatched('a', getResource)]);

  expect(results).toMatchObject(Array(2).fill({ reason: { message: 'connection failed' } }));
});
