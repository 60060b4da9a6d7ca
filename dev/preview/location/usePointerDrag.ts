import { useState, type PointerEvent } from 'react';

export interface Point {
  x: number;
  y: number;
}

const NO_OFFSET = { x: 0, y: 0 };
const MAX_TAP_DISTANCE = 4;

/** Tracks a drag on one element. `offset` is the distance dragged so far. */
export function usePointerDrag(onDragEnd: (offset: Point) => void, onTap?: (point: Point) => void) {
  const [start, setStart] = useState<Point | null>(null);
  const [offset, setOffset] = useState(NO_OFFSET);

  function resetDrag(): void {
    setStart(null);
    setOffset(NO_OFFSET);
  }

  const handlers = {
    onPointerDown(event: PointerEvent) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setStart({ x: event.clientX, y: event.clientY });
    },
    onPointerMove(event: PointerEvent) {
      if (start) setOffset({ x: event.clientX - start.x, y: event.clientY - start.y });
    },
    onPointerUp({ clientX, clientY, currentTarget }: PointerEvent) {
      if (!start) return;
      resetDrag();
      const finalOffset = { x: clientX - start.x, y: clientY - start.y };
      const bounds = currentTarget.getBoundingClientRect();
      if (Math.hypot(finalOffset.x, finalOffset.y) > MAX_TAP_DISTANCE) onDragEnd(finalOffset);
      else onTap?.({ x: clientX - bounds.x, y: clientY - bounds.y });
    },
    onPointerCancel: resetDrag,
  };
  return { offset, handlers };
}
