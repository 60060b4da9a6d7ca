import { calculateBearing, calculateDistanceM, getShortestTurn } from '@/lib/parking/geodesy';
import { describeDirection, formatDistance } from '@/lib/parking/parkingText';

// Expected values are from GeographicLib 2.2.0 on the WGS 84 ellipsoid; the tolerances cover the spherical model.
describe.each([
  ['north-east on a site', [53.7797, -1.5725, 53.77996, -1.57212], 38.27, 40.88],
  ['south-west on a site', [53.7797, -1.5725, 53.7791, -1.5731], 77.62, 210.64],
  ['east across the Greenwich meridian', [51.4779, -0.0004, 51.4781, 0.0005], 66.37, 70.41],
  ['west across the Greenwich meridian', [51.4779, 0.0006, 51.4777, -0.0003], 66.37, 250.41],
  ['from Leeds to York', [53.7797, -1.5725, 53.9862, -1.0935], 38_992.72, 53.69],
  ['across the antimeridian', [-16.8, 179.9995, -16.8, -179.9995], 106.6, 90],
])('%s', (_description, [fromLat, fromLng, toLat, toLng], expectedDistanceM, expectedBearing) => {
  const from = { lat: fromLat, lng: fromLng };
  const to = { lat: toLat, lng: toLng };

  it('matches the distance within 0.4%', () => {
    expect(Math.abs(calculateDistanceM(from, to) / expectedDistanceM - 1)).toBeLessThan(0.004);
  });

  it('matches the bearing within 0.1°', () => {
    expect(Math.abs(calculateBearing(from, to) - expectedBearing)).toBeLessThan(0.1);
  });
});

it.each([
  [359, 1, 2],
  [1, 359, -2],
  [721, 350, -11],
  [-10, 160, 170],
])('turns from %i° to %i° by %i°', (from, to, expected) => {
  expect(getShortestTurn(from, to)).toBe(expected);
});

it.each([
  [41, 0, 'Ahead, to your right'],
  [5, 355, 'Straight ahead'],
  [0, 90, 'To your left'],
  [10, 200, 'Behind you'],
  [41, null, 'Head north-east (41°)'],
  [359.7, null, 'Head north (0°)'],
])('describes bearing %d at heading %s as "%s"', (bearing, heading, expected) => {
  expect(describeDirection(bearing, heading)).toBe(expected);
});

it.each([
  [38.27, '38 m'],
  [999.6, '0.6 miles'],
  [38_992, '24 miles'],
])('formats %d m as "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
