import { pickMissingDetails } from '@/lib/sync/pickMissingDetails';

const BLANK_VEHICLE = { stockNo: null, mileage: null, keyTag: null, vin: null };
const createOperation = (op, payload) => ({ op, path: 'vehicles/duplicate', payload });

it('omits a detail that a later edit replaces', () => {
  const checkIn = createOperation('set', { keyTag: '7', mileage: 0 });

  expect(pickMissingDetails(checkIn, [createOperation('update', { keyTag: '8' })], BLANK_VEHICLE)).toEqual({
    mileage: 0,
  });
});

it('returns null for a check-in without details', () => {
  expect(pickMissingDetails(createOperation('set', { keyTag: null }), [], BLANK_VEHICLE)).toBeNull();
});
