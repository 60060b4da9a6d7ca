const DRAIN_INTERVAL_MS = 10;
/** Pulls that arrive together share their queries, so a workspace's turn delivers several items. */
const ITEMS_PER_TURN = 10;
const BURST_SECONDS = 0.25;

/**
 * Delivers items at once within a budget of `itemsPerSecond`, and queues the rest. A queued item is delivered once
 * however often it is added, and workspaces take turns. `getTimeMs` is the clock that refills the budget.
 */
export function createPacedQueue<Item extends { workspaceId: string }>(
  itemsPerSecond: number,
  getTimeMs: () => number,
  deliverItem: (item: Item) => void,
) {
  const queues = new Map<string, Set<Item>>();
  const maxBudget = Math.ceil(itemsPerSecond * BURST_SECONDS);
  let budget = maxBudget;
  let refilledAtMs = getTimeMs();
  let timer: NodeJS.Timeout | undefined;

  function drainQueues(): void {
    const nowMs = getTimeMs();
    budget = Math.min(maxBudget, budget + ((nowMs - refilledAtMs) * itemsPerSecond) / 1000);
    refilledAtMs = nowMs;
    // A queue that is set again moves to the end of the map, where this loop reaches it again.
    for (const [workspaceId, queue] of queues) {
      if (budget < 1) break;
      const items = [...queue];
      queues.delete(workspaceId);
      if (items.length > ITEMS_PER_TURN) queues.set(workspaceId, new Set(items.slice(ITEMS_PER_TURN)));
      for (const item of items.slice(0, ITEMS_PER_TURN)) {
        budget--;
        deliverItem(item);
      }
    }
    timer = queues.size > 0 ? setTimeout(drainQueues, DRAIN_INTERVAL_MS).unref() : undefined;
  }

  return function addItem(item: Item): void {
    queues.set(item.workspaceId, (queues.get(item.workspaceId) ?? new Set<Item>()).add(item));
    if (!timer) drainQueues();
  };
}
