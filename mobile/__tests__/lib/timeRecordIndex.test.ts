import { createTimeRecordIndex } from '@/lib/clock/createTimeRecordIndex';

const START = '2027-01-09T08:00:00.000Z';
const END = '2027-01-09T09:00:00.000Z';
const shift = { id: 'shift', uid: 'amy', inAt: START, outAt: null };
const vehicle = { id: 'vehicle', timeEntries: [{ id: 'timer', uid: 'zoe', start: START, end: null }] };

const indexById = (records) => new Map(records.map((record) => [record.id, record]));
const buildSource = (shifts, vehicles) => ({ clockEntries: indexById(shifts), vehicles: indexById(vehicles) });

let getRecordsByUid, initialRecords;
beforeEach(() => {
  getRecordsByUid = createTimeRecordIndex();
  initialRecords = getRecordsByUid(buildSource([shift], [vehicle]));
});

it('replaces a changed shift', () => {
  const recordsByUid = getRecordsByUid(buildSource([{ ...shift, outAt: END }], [vehicle]));

  expect(recordsByUid.get('amy')).toMatchObject([{ start: START, end: END }]);
});

it("keeps the identity of another member's records", () => {
  const recordsByUid = getRecordsByUid(buildSource([{ ...shift, outAt: END }], [vehicle]));

  expect(recordsByUid.get('zoe')).toBe(initialRecords.get('zoe'));
});

it('omits a member whose last record leaves the phone', () => {
  expect([...getRecordsByUid(buildSource([shift], [])).keys()]).toEqual(['amy']);
});

it('keeps the identity of the map when a vehicle without timers arrives', () => {
  expect(getRecordsByUid(buildSource([shift], [vehicle, { id: 'other', timeEntries: [] }]))).toBe(initialRecords);
});
