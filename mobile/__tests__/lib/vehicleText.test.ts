import { formatAdvisory } from '@/lib/vehicles/vehicleAdvisories';
import { describeChaseDate, listQuickDates } from '@/lib/vehicles/vehicleDates';
import { formatRecordText, formatRegistration, formatVehicleName } from '@/lib/vehicles/vehicleText';

it.each([
  ['AB12CDE', 'AB12 CDE'],
  ['A123BCD', 'A123 BCD'],
  ['ABC123D', 'ABC 123D'],
  ['OIL1234', 'OIL 1234'],
  ['1ABC', '1 ABC'],
  ['GK123456', 'GK123456'],
])('formats the registration %s as "%s"', (registration, expected) => {
  expect(formatRegistration(registration)).toBe(expected);
});

it.each([
  ['FORD', 'Ford'],
  ['BMW', 'BMW'],
  ['KIA', 'Kia'],
  ['MERCEDES-BENZ', 'Mercedes-Benz'],
  ['XC60 R-DESIGN', 'XC60 R-Design'],
  ['McLaren', 'McLaren'],
])('recases %s as %s', (text, expected) => {
  expect(formatRecordText(text)).toBe(expected);
});

it('omits unknown parts of a vehicle name', () => {
  expect(formatVehicleName({ year: 2019, make: 'FORD', model: null })).toBe('2019 Ford');
});

it.each([
  ['Front Brake disc worn (1.1.14 (a) (ii))', 'Front Brake disc worn'],
  ['Tyre worn close to the legal limit (4.1.E.1)', 'Tyre worn close to the legal limit'],
  ['Nail in tyre (nearside rear)', 'Nail in tyre (nearside rear)'],
])('removes only a manual reference from "%s"', (advisory, expected) => {
  expect(formatAdvisory(advisory)).toBe(expected);
});

it('offers each day of the coming week as a quick date', () => {
  expect(listQuickDates('2027-01-04').map(({ label }) => label)).toEqual([
    'Today',
    'Tomorrow',
    'Wed',
    'Thu',
    'Fri',
    'Sat',
    'Sun',
    'In a week',
  ]);
});

it.each([
  ['2027-01-08', 'Chase was due Fri 8 Jan', 'danger'],
  ['2027-01-09', 'Chase today', 'danger'],
  ['2027-01-11', 'Chase Mon 11 Jan', 'neutral'],
])('describes the chase date %s as "%s"', (chaseDate, label, tone) => {
  expect(describeChaseDate(chaseDate, '2027-01-09')).toMatchObject({ label, tone });
});
