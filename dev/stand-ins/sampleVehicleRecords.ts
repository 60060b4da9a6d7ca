import { addCalendarDays, type VehicleLookup } from '@prepline/domain';

const MODELS = [
  ['FORD', 'FIESTA', 'PETROL'],
  ['NISSAN', 'QASHQAI', 'PETROL'],
  ['KIA', 'SPORTAGE', 'HYBRID ELECTRIC'],
  ['VOLKSWAGEN', 'GOLF', 'PETROL'],
  ['BMW', '3 SERIES', 'DIESEL'],
  ['AUDI', 'A3', 'PETROL'],
  ['MINI', 'COOPER', 'PETROL'],
  ['VAUXHALL', 'CORSA', 'PETROL'],
  ['TOYOTA', 'YARIS', 'HYBRID ELECTRIC'],
  ['MERCEDES-BENZ', 'A-CLASS', 'DIESEL'],
  ['SKODA', 'OCTAVIA', 'DIESEL'],
  ['HYUNDAI', 'KONA', 'ELECTRIC'],
  ['LAND ROVER', 'DISCOVERY SPORT', 'DIESEL'],
] as const;
const COLOURS = ['BLUE', 'GREY', 'RED', 'BLACK', 'WHITE', 'SILVER', 'GREEN'];
const ADVISORIES = [
  'Nearside Front Tyre worn close to legal limit/worn on edge (5.2.3 (e))',
  'Front Brake disc worn, pitted or scored, but not seriously weakened (1.1.14 (a) (ii))',
  'Offside Rear Shock absorber has light misting of oil (5.3.2 (b))',
];

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003, 7);
}

/** Invents a stable record for any current-format plate; AB12CDE is a blue Ford Focus. Other plates are unknown. */
export function findSampleVehicle(registration: string): VehicleLookup | null {
  const ageIdentifier = /^[A-Z]{2}(\d{2})[A-Z]{3}$/.exec(registration)?.[1];
  if (ageIdentifier === undefined) return null;
  const hash = hashText(registration);
  const [make, model, fuelType] = MODELS[hash % MODELS.length]!;
  const today = new Date().toISOString().slice(0, 10);
  const record: VehicleLookup = {
    make,
    model,
    fuelType,
    colour: COLOURS[hash % COLOURS.length]!,
    year: 2000 + (Number(ageIdentifier) % 50),
    testExpiry: addCalendarDays(today, 60 + (hash % 300)),
    testStatus: 'PASS',
    advisories: ADVISORIES.slice(hash % 6),
    lastTestMileage: 12_000 + (hash % 50_000),
    recallStatus: 'none_found',
  };
  if (registration !== 'AB12CDE') return record;
  return {
    ...record,
    make: 'FORD',
    model: 'FOCUS',
    colour: 'BLUE',
    fuelType: 'PETROL',
    year: 2019,
    testExpiry: addCalendarDays(today, 64),
    advisories: ADVISORIES.slice(0, 2),
    lastTestMileage: 38_412,
  };
}

export const sampleVehicleRecords = { findVehicle: async (registration: string) => findSampleVehicle(registration) };
