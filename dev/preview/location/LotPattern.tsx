import { projectCoordinate, type MapRegion, type MapSize } from '@/lib/parking/mapRegion';

// The grid matches the positions of the demo dealership's bays.
const BAY_LNG = 0.00005;
const ROW_LAT = 0.00014;
const ORIGIN = { lat: 0.000053, lng: -BAY_LNG / 2 };

// Pattern units are about 10 cm.
const BAY = { width: 33, depth: 50 };
const ROW_PITCH = 156;
const TILE = { bayCount: 17, rowCount: 3 };
const PAINTS = [
  '#e5e7eb',
  '#1f2937',
  null,
  '#1e3a8a',
  '#94a3b8',
  '#7f1d1d',
  '#1f2937',
  null,
  '#94a3b8',
  '#e5e7eb',
  null,
];

const BAYS = Array.from({ length: TILE.bayCount * TILE.rowCount * 2 }, (_, index) => {
  const lineIndex = Math.floor(index / TILE.bayCount);
  const x = (index % TILE.bayCount) * BAY.width;
  const y = Math.floor(lineIndex / 2) * ROW_PITCH + (lineIndex % 2) * BAY.depth;
  const paint = PAINTS[(index ** 3 + lineIndex) % PAINTS.length];
  return (
    <g key={index} transform={`translate(${x} ${y + 1})`}>
      <rect width={BAY.width} height={BAY.depth} fill="none" stroke="#aab2bd" strokeWidth={1.2} />
      {paint && <rect x={7} y={5} width={19} height={40} rx={6} fill={paint} />}
      {paint && <path d="M9.5 15h14v6h-14zM10 35h13v4H10z" fill="#0f172a" opacity={0.35} />}
    </g>
  );
});

/** An endless car park that is fixed to the ground, in place of satellite imagery. */
export function LotPattern({ id, region, size }: { id: string; region: MapRegion; size: MapSize }) {
  const tileLat = ROW_LAT * TILE.rowCount;
  const tileLng = BAY_LNG * TILE.bayCount;
  const nearestCorner = {
    lat: ORIGIN.lat + Math.round(region.lat / tileLat) * tileLat,
    lng: ORIGIN.lng + Math.round(region.lng / tileLng) * tileLng,
  };
  return (
    <pattern
      id={id}
      {...projectCoordinate(nearestCorner, region, size)}
      width={(tileLng / region.lngDelta) * size.width}
      height={(tileLat / region.latDelta) * size.height}
      viewBox={`0 0 ${BAY.width * TILE.bayCount} ${ROW_PITCH * TILE.rowCount}`}
      patternUnits="userSpaceOnUse"
      preserveAspectRatio="none"
    >
      {BAYS}
    </pattern>
  );
}
