const DRAIN_INTERVAL_MS = 10;

/**
 * Delivers items at once within a budget of `itemsPerSecond`, and queues the rest. A queued item is delivered once
 * however often it is added, and workspaces take turns.
 */
export function createPacedQueue<Item extends { workspaceId: string }>(
  itemsPerSecond: number,
  deliverItem: (item: Item) => void,
) {
  const queues = new Map<string, Set<Item>>();
  let budget = itemsPerSecond;
  let refilledAtMs = performance.now();
  let timer: NodeJS.Timeout | undefined;

  function drainQueues(): void {
    const nowMs = performance.now();
    budget = Math.min(itemsPerSecond, budget + ((nowMs - refilledAtMs) * itemsPerSecond) / 1000);
    refilledAtMs = nowMs;
    // A queue that is set again moves to the end of the map, where this loop reaches it again.
    for (const [workspaceId, queue] of queues) {
      if (budget < 1) break;
      budget--;
      const item = queue.values().next().value!;
      queue.delete(item);
      queues.delete(workspaceId);
      if (queue.size > 0) queues.set(workspaceId, queue);
      deliverItem(item);
    }
    timer = queues.size > 0 ? setTimeout(drainQueues, DRAIN_INTERVAL_MS).unref() : undefined;
  }

  return function addItem(item: Item): void {
    queues.set(item.workspaceId, (queues.get(item.workspaceId) ?? new Set<Item>()).add(item));
    if (!timer) drainQueues();
  };
}
