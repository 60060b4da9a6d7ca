import { listRecentBayNotes } from '@/lib/parking/listRecentBayNotes';
import { clusterPins, listLots, shouldZoomIntoCluster } from '@/lib/parking/lotPins';
import { fitRegion, shouldRefitRegion } from '@/lib/parking/mapRegion';

const SIZE = { width: 360, height: 480 };

// Rows are 15.6 m apart and bays 3.3 m.
const buildPin = (rowIndex, bayIndex) => ({ lat: 53.78 + rowIndex * 0.00014, lng: -1.57 + bayIndex * 0.00005 });
const FULL_LOT = Array.from({ length: 500 }, (_, index) => buildPin(Math.floor(index / 50), index % 50));

it('lists each site that has a pin, with the count of its vehicles that have none', () => {
  const sites = ['York', 'Leeds', 'Hull'].map((name) => ({ id: name, name }));
  const buildParkedVehicle = (siteId) => ({ siteId, parkingFixes: [{ ...buildPin(0, 0), siteId }] });
  const buildUnparkedVehicle = (siteId) => ({ siteId, parkingFixes: [] });
  const vehicles = [...['York', 'Leeds'].map(buildParkedVehicle), ...['York', 'Hull'].map(buildUnparkedVehicle)];

  expect(listLots(sites, vehicles)).toMatchObject([
    { site: { name: 'Leeds' }, pins: [{ vehicle: vehicles[1] }], unmappedCount: 0 },
    { site: { name: 'York' }, pins: [{ vehicle: vehicles[0] }], unmappedCount: 1 },
  ]);
});

describe('clusterPins', () => {
  it('counts each of 500 vehicles once', () => {
    expect(clusterPins(FULL_LOT, fitRegion(FULL_LOT), SIZE).flat()).toHaveLength(500);
  });

  it.each([0.1, 0.3, 0.6, 1, 2])(
    'draws under 90 markers when the view spans %d of a 500-vehicle lot',
    (paddingFactor) => {
      expect(clusterPins(FULL_LOT, fitRegion(FULL_LOT, { paddingFactor }), SIZE).length).toBeLessThan(90);
    },
  );

  it('merges only the pins that would overlap', () => {
    const pins = [buildPin(0, 0), buildPin(0, 1), buildPin(2, 0)];

    expect(clusterPins(pins, fitRegion(pins), SIZE).map((cluster) => cluster.length)).toEqual([2, 1]);
  });

  it('omits pins outside the view', () => {
    const pins = [buildPin(0, 0), buildPin(20, 0)];

    expect(clusterPins(pins, fitRegion([pins[0]]), SIZE)).toEqual([[pins[0]]]);
  });
});

it('does not zoom into many pins at one position', () => {
  expect(shouldZoomIntoCluster(Array(20).fill(buildPin(0, 0)))).toBe(false);
});

it.each([
  ['keeps the region when a pin moves by one bay', buildPin(0, 1), false],
  ['refits the region when a pin nears its edge', buildPin(1, 0), true],
])('%s', (_description, pin, expected) => {
  expect(shouldRefitRegion(fitRegion([buildPin(0, 0)]), fitRegion([pin]), [pin])).toBe(expected);
});

it("lists a site's distinct bay notes, newest first", () => {
  const parkingFixes = [
    ['leeds', 'wash bay'],
    ['leeds', 'Showroom'],
    ['york', 'Compound'],
    ['leeds', null],
    ['leeds', 'Wash bay'],
  ].map(([siteId, bayNote], index) => ({ siteId, bayNote, recordedAt: `2027-01-04T0${index}:00:00.000Z` }));

  expect(listRecentBayNotes([{ parkingFixes }], 'leeds')).toEqual(['Wash bay', 'Showroom']);
});

it('does not refit a newly fitted region', () => {
  const region = fitRegion(FULL_LOT);

  expect(shouldRefitRegion(region, region, FULL_LOT)).toBe(false);
});
