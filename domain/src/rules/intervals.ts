export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns disjoint intervals in ascending order, so that overlapping entries never count twice. */
function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged[merged.length - 1];
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else if (endMs > startMs) merged.push({ startMs, endMs });
  }
  return merged;
}

export function sumIntervalsMs(intervals: readonly Interval[]): number {
  return mergeIntervals(intervals).reduce((total, { startMs, endMs }) => total + endMs - startMs, 0);
}

export function createInterval(start: string, end: string): Interval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** The parts of `intervals` that fall within `period`. */
export function clipIntervals(intervals: readonly Interval[], period: Interval): Interval[] {
  return intervals
    .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, period.startMs), endMs: Math.min(endMs, period.endMs) }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
