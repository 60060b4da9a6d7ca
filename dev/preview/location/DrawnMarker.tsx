import type { CSSProperties } from 'react';
import type { MapMarker } from '@/device/location/types';
import type { Coordinate } from '@/lib/parking/geodesy';
import { usePointerDrag, type Point } from './usePointerDrag';

interface DrawnMarkerProps {
  marker: MapMarker;
  point: Point;
  unprojectPoint: (point: Point) => Coordinate;
}

export function DrawnMarker({ marker, point, unprojectPoint }: DrawnMarkerProps) {
  const { label, content, anchor, onPress, onDragEnd } = marker;
  const { offset, handlers } = usePointerDrag(({ x, y }) =>
    onDragEnd?.(unprojectPoint({ x: point.x + x, y: point.y + y })),
  );
  const style: CSSProperties = {
    position: 'absolute',
    display: 'flex',
    left: point.x + offset.x,
    top: point.y + offset.y,
    transform: `translate(-50%, ${anchor === 'bottom' ? '-100%' : '-50%'})`,
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
  };

  return onPress ? (
    <button aria-label={label} style={style} onClick={onPress} onPointerDown={(event) => event.stopPropagation()}>
      {content}
    </button>
  ) : (
    <div role="img" aria-label={label} style={style} {...(onDragEnd && handlers)}>
      {content}
    </div>
  );
}
