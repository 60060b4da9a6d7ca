import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createPacedQueue } from '../src/core/createPacedQueue';

let deliveredNames, addItem;
beforeEach(() => {
  vi.useFakeTimers();
  deliveredNames = [];
  addItem = createPacedQueue(8, Date.now, (item) => deliveredNames.push(item.name));
});
afterEach(() => void vi.useRealTimers());

/** The first letter of a name is its workspace. */
const addItems = (...names) => names.forEach((name) => addItem({ workspaceId: name[0], name }));

it('delivers a quarter of a second of the budget at once', () => {
  addItems('a1', 'a2', 'a3');

  expect(deliveredNames).toEqual(['a1', 'a2']);
});

it('delivers a queued item once however often it is added', () => {
  const item = { workspaceId: 'a', name: 'a3' };
  addItems('a1', 'a2');

  [item, item, item].forEach((repeatedItem) => addItem(repeatedItem));
  vi.runAllTimers();

  expect(deliveredNames).toEqual(['a1', 'a2', 'a3']);
});

it("delivers a quiet workspace's item after ten items of a busy workspace's backlog", () => {
  addItems('a1', 'a2');
  addItems(...Array.from({ length: 30 }, (_, index) => `a${index + 3}`), 'b1');

  vi.runAllTimers();

  expect(deliveredNames.indexOf('b1')).toBe(12);
});

it('refills the budget by the given clock alone', () => {
  addItem = createPacedQueue(
    8,
    () => 0,
    (item) => deliveredNames.push(item.name),
  );
  addItems('a1', 'a2', 'a3');

  vi.advanceTimersByTime(10_000);

  expect(deliveredNames).toEqual(['a1', 'a2']);
});
