import { formatPence, formatPenceInput, parsePence, removeMisplacedCommas } from '@/lib/money';

it.each([
  ['45', 4500],
  ['£45.5', 4550],
  ['1,200.00', 120_000],
  [' £ 19.99 ', 1999],
  ['1.15', 115],
  ['.5', 50],
  ['45.', 4500],
  ['0', 0],
])('parses "%s" as %i pence', (text, expected) => {
  expect(parsePence(text)).toBe(expected);
});

it.each(['', '£', '.', '1,20', '1.234', '-5', '1e3', '4 5', 'free'])('refuses "%s"', (text) => {
  expect(parsePence(text)).toBeUndefined();
});

it('formats pence as pounds with a thousands separator', () => {
  expect(formatPence(120_050)).toBe('£1,200.50');
});

it.each([
  [4550, '45.50'],
  [120_000, '1,200.00'],
  [0, '0.00'],
  [null, ''],
])('starts a field for %s pence as "%s"', (pence, expected) => {
  expect(formatPenceInput(pence)).toBe(expected);
});

it.each([
  ['1,200.00', '1,20.00', '120.00'],
  ['1,200.00', '1,2500.00', '12500.00'],
  ['1,200.00', ',200.00', '200.00'],
  ['1,200.00', '11,200.00', '11,200.00'],
  ['1', '1,', '1,'],
  ['1,2', '1,20', '1,20'],
])('stores an edit from "%s" to "%s" as "%s"', (previousText, text, expected) => {
  expect(removeMisplacedCommas(text, previousText)).toBe(expected);
});
