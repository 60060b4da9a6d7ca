import { CENTRE_AREAS, SIDE_PARTS, type DamageArea, type Severity } from '@prepline/domain';

interface DiagramPoint {
  x: number;
  y: number;
}

export interface DiagramShape {
  area: DamageArea;
  material: 'panel' | 'glass' | 'rubber';
  /** SVG path data in absolute `x,y` pairs. */
  path: string;
}

/** An area without a path, such as a seat, has only a marker. */
type AreaGeometry = { marker: [number, number] } & Partial<Pick<DiagramShape, 'material' | 'path'>>;

/** The SVG view box. The car is seen from above, with its front at the left and its offside on top. */
export const CAR_DIAGRAM_SIZE = { width: 340, height: 170 };

/** Fills of the numbered markers, each with 4.5:1 contrast against white text. */
export const SEVERITY_MARKER_COLOURS: Record<Severity, string> = {
  minor: '#a16207',
  moderate: '#c2410c',
  major: '#b91c1c',
};

const CENTRE_GEOMETRY: Record<(typeof CENTRE_AREAS)[number], AreaGeometry> = {
  front_bumper: {
    marker: [22, 85],
    path: 'M54,28 C28,31 19,52 19,85 C19,118 28,139 54,142 Q46,133 42,120 Q34,85 42,50 Q46,37 54,28Z',
  },
  grille: { marker: [44, 85], path: 'M28,68 L33,68 Q31,85 33,102 L28,102 Q26,85 28,68Z' },
  bonnet: { marker: [76, 66], path: 'M42,50 L110,44 Q98,85 110,126 L42,120 Q34,85 42,50Z' },
  windscreen: { marker: [118, 85], material: 'glass', path: 'M110,44 L140,56 Q136,85 140,114 L110,126 Q98,85 110,44Z' },
  roof: { marker: [190, 85], path: 'M140,56 L240,56 Q243,85 240,114 L140,114 Q136,85 140,56Z' },
  rear_screen: {
    marker: [258, 85],
    material: 'glass',
    path: 'M240,56 L270,48 Q280,85 270,122 L240,114 Q243,85 240,56Z',
  },
  tailgate: { marker: [288, 85], path: 'M270,48 L302,46 L302,124 L270,122 Q280,85 270,48Z' },
  rear_bumper: { marker: [314, 85], path: 'M302,30 C316,34 321,46 321,60 L321,110 C321,124 316,136 302,140Z' },
  dashboard: { marker: [136, 100] },
  steering_wheel: { marker: [140, 69] },
  rear_seats: { marker: [224, 69] },
  carpet: { marker: [200, 104] },
  headlining: { marker: [200, 66] },
  boot_interior: { marker: [284, 108] },
  interior: { marker: [224, 101] },
};

/** The offside parts. The nearside mirrors them. */
const SIDE_GEOMETRY: Record<(typeof SIDE_PARTS)[number], AreaGeometry> = {
  front_wing: { marker: [82, 39], path: 'M54,28 L118,28 L110,44 L42,50 Q46,37 54,28Z' },
  front_door: { marker: [150, 35], path: 'M118,28 L186,28 L186,46 L115,46 L110,44Z' },
  rear_door: { marker: [206, 35], path: 'M186,28 L236,28 L244,46 L186,46Z' },
  rear_quarter: { marker: [266, 39], path: 'M236,28 L288,28 Q296,28 302,30 L302,46 L270,48 L240,56 L244,46Z' },
  sill: { marker: [180, 19], path: 'M140,24 L224,24 L228,28 L136,28Z' },
  mirror: { marker: [130, 14], path: 'M119,28 L124,15 Q130,12 132,17 L128,28Z' },
  headlight: { marker: [35, 44], material: 'glass', path: 'M45,34 Q33,40 28,56 L37,52 Q40,41 45,34Z' },
  rear_light: { marker: [303, 38], material: 'glass', path: 'M295,33 L302,34 L302,46 L295,46Z' },
  front_window: { marker: [170, 49], material: 'glass', path: 'M115,46 L186,46 L186,56 L140,56Z' },
  rear_window: { marker: [228, 47], material: 'glass', path: 'M186,46 L244,46 L240,56 L186,56Z' },
  front_wheel: { marker: [98, 17], material: 'rubber', path: 'M66,28 Q66,19 73,19 L103,19 Q110,19 110,28Z' },
  rear_wheel: { marker: [248, 17], material: 'rubber', path: 'M236,28 Q236,19 243,19 L273,19 Q280,19 280,28Z' },
  front_tyre: { marker: [74, 16] },
  rear_tyre: { marker: [272, 16] },
  front_seat: { marker: [166, 71] },
};

function mirrorGeometry({ marker: [markerX, markerY], material, path }: AreaGeometry): AreaGeometry {
  const { height } = CAR_DIAGRAM_SIZE;
  return {
    marker: [markerX, height - markerY],
    material,
    path: path?.replace(/,(\d+)/g, (_, y: string) => `,${height - Number(y)}`),
  };
}

const AREA_GEOMETRIES: (AreaGeometry & { area: DamageArea })[] = [
  ...CENTRE_AREAS.map((area) => ({ area, ...CENTRE_GEOMETRY[area] })),
  ...SIDE_PARTS.flatMap((part) => [
    { area: `offside_${part}` as const, ...SIDE_GEOMETRY[part] },
    { area: `nearside_${part}` as const, ...mirrorGeometry(SIDE_GEOMETRY[part]) },
  ]),
];

/** In drawing order. */
export const CAR_DIAGRAM_SHAPES: DiagramShape[] = AREA_GEOMETRIES.flatMap(({ area, material = 'panel', path }) =>
  path ? [{ area, material, path }] : [],
);

export const CAR_DIAGRAM_MARKERS = Object.fromEntries(
  AREA_GEOMETRIES.map(({ area, marker: [x, y] }) => [area, { x, y }]),
) as Record<DamageArea, DiagramPoint>;

type Bounds = [x: number, y: number, width: number, height: number];

const CENTRE_TAP_BOUNDS: [DamageArea, Bounds][] = [
  ['front_bumper', [0, 28, 44, 114]],
  ['bonnet', [44, 52, 60, 66]],
  ['windscreen', [104, 52, 36, 66]],
  ['roof', [140, 56, 100, 58]],
  ['rear_screen', [240, 52, 34, 66]],
  ['tailgate', [274, 52, 28, 66]],
  ['rear_bumper', [302, 28, 38, 114]],
];

const SIDE_TAP_BOUNDS: [(typeof SIDE_PARTS)[number], Bounds][] = [
  ['front_wheel', [44, 0, 72, 28]],
  ['front_wing', [44, 28, 72, 24]],
  ['front_door', [116, 0, 70, 56]],
  ['mirror', [116, 0, 22, 28]],
  ['rear_door', [186, 0, 50, 56]],
  ['rear_wheel', [236, 0, 66, 28]],
  ['rear_quarter', [236, 28, 66, 24]],
];

/** Rectangles around the parts that are large enough to tap. A later one lies over an earlier one. */
export const CAR_DIAGRAM_TAP_TARGETS = [
  ...CENTRE_TAP_BOUNDS.map(([area, [x, y, width, height]]) => ({ area, x, y, width, height })),
  ...SIDE_TAP_BOUNDS.flatMap(([part, [x, y, width, height]]) => [
    { area: `offside_${part}` as const, x, y, width, height },
    { area: `nearside_${part}` as const, x, y: CAR_DIAGRAM_SIZE.height - y - height, width, height },
  ]),
];
