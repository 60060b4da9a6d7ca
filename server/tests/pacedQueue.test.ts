import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createPacedQueue } from '../src/core/createPacedQueue';

let deliveredNames, addItem;
beforeEach(() => {
  vi.useFakeTimers();
  deliveredNames = [];
  addItem = createPacedQueue(2, (item) => deliveredNames.push(item.name));
});
afterEach(() => void vi.useRealTimers());

/** The first letter of a name is its workspace. */
const addItems = (...names) => names.forEach((name) => addItem({ workspaceId: name[0], name }));

it('delivers at once up to the budget', () => {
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

it("delivers a quiet workspace's item before a busy workspace's backlog", () => {
  addItems('a1', 'a2', 'a3', 'a4', 'a5', 'b1');

  vi.runAllTimers();

  expect(deliveredNames).toEqual(['a1', 'a2', 'a3', 'b1', 'a4', 'a5']);
});
