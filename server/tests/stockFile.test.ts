import { describe, expect, it } from 'vitest';
import { parseStockFile } from '../src/services/stockFile/parseStockFile';
import { buildCsv, buildRowsXml, buildStockRows, buildXlsx } from './support/stockFiles';

const HEADER = ['Reg', 'Stock No', 'Make', 'RegDate', 'Mileage'];
const FORD = ['ab12 cde', '0042', 'Ford', '14/03/19', '41,260 miles'];
const CITROEN = ['YK68 XYZ', 'U7', 'Citroën', '01/09/2018', '900'];
const ROWS = [HEADER, FORD, CITROEN];

const parseRows = async (content) => (await parseStockFile(Buffer.from(content))).rows;
const parseSingleCell = async (header, cell) =>
  (
    await parseRows(
      buildCsv([
        ['Reg', header],
        ['AB12CDE', cell],
      ]),
    )
  )[0];

describe('the same stock list gives the same vehicles', () => {
  it.each([
    ['with commas', buildCsv(ROWS)],
    ['with semicolons', buildCsv(ROWS, { delimiter: ';' })],
    ['with tabs', buildCsv(ROWS, { delimiter: '\t' })],
    ['with a space after each comma', buildCsv(ROWS, { delimiter: ', ', quoted: true })],
    ['with a sep= line', `sep=;\n${buildCsv(ROWS, { delimiter: ';' })}`],
    ['with a byte-order mark and CRLF', buildCsv(ROWS, { bom: true, record_delimiter: 'windows' })],
    ['as Unicode text', Buffer.from(`\uFEFF${buildCsv(ROWS, { delimiter: '\t' })}`, 'utf16le')],
    ['below a title', buildCsv([['Stock'], ['North Motors, Leeds'], [], ...ROWS], { delimiter: ';' })],
    ['below a title that starts like a BMP file', buildCsv([['BMW Leeds stock'], ...ROWS])],
    ['with blank rows', buildCsv([HEADER, [], FORD, ['', '', ''], CITROEN])],
    ['with a totals row', buildCsv([...ROWS, ['Total', '', '', '', '42,160']])],
    ['with a count in the registration column', buildCsv([...ROWS, ['2 cars']])],
    ['with a repeated header', buildCsv([HEADER, FORD, ['Page 1'], HEADER, CITROEN])],
    ['with trailing delimiters', buildCsv([HEADER, [...FORD, ''], [...CITROEN, '']])],
    ['as XLSX text cells', buildXlsx(ROWS)],
    ['as XLSX dates and numbers', buildXlsx([HEADER, [...FORD.slice(0, 3), new Date('2019-03-14'), 41_260], CITROEN])],
    [
      'as XLSX after a summary sheet',
      buildXlsx(
        [
          ['Make', 'Count'],
          ['Ford', 1],
        ],
        ROWS,
      ),
    ],
    ['as XLSX after an empty copy of the sheet', buildXlsx([HEADER], ROWS)],
    ['as the last of 10 XLSX sheets', buildXlsx(...Array(9).fill([['Notes']]), ROWS)],
    ['as XLSX with formatting down to the last row', buildXlsx(`${buildRowsXml(ROWS)}<row r="1048576"/>`)],
  ])('%s', async (_name, content) => {
    expect(await parseRows(content)).toMatchObject([
      {
        status: 'new',
        vehicle: { registration: 'AB12CDE', stockNo: '0042', make: 'Ford', year: 2019, mileage: 41_260 },
      },
      { status: 'new', vehicle: { registration: 'YK68XYZ', stockNo: 'U7', make: 'Citroën', year: 2018, mileage: 900 } },
    ]);
  });
});

describe('headers', () => {
  it.each([
    ...['Reg', 'RegNo', 'VRM', 'FullRegistration', ' REG. NO ', 'vehicle_registration'].map((name) => [
      name,
      'registration',
    ]),
    ...['Stock', 'Stock No', 'stock-number'].map((name) => [name, 'stockNo']),
    ...['Mileage', 'Current Mileage', 'odometerReadingMiles', 'Mileage (miles)'].map((name) => [name, 'mileage']),
    ['ChassisNo', 'vin'],
    ['VIN', 'vin'],
    ['KeyTagNo', 'keyTag'],
    ['Year', 'year'],
    ['RegDate', 'year'],
    ['Colour', 'colour'],
    ['FuelType', 'fuelType'],
  ])('maps "%s" to %s', async (header, field) => {
    expect((await parseStockFile(Buffer.from(`${header}\nAB12CDE`))).columns[0].field).toBe(field);
  });

  it('prefers the full registration to the age identifier', async () => {
    expect((await parseRows('Reg,FullRegistration\n69,AB69CDE'))[0].vehicle.registration).toBe('AB69CDE');
  });

  it('asks for a registration column that it does not recognise', async () => {
    const [row] = await parseRows('Car,VIN\nAB12CDE,WF0XXXGCDX1234567');
    expect(row).toMatchObject({ status: 'invalid', message: expect.stringContaining('No column is set') });
  });
});

describe('cells', () => {
  it.each([
    ['31/12/99', 1999],
    ['01-Sep-18', 2018],
    ['Thursday 14th March, 2019', 2019],
    ['2019-03-14T00:00:00Z', 2019],
    ['14.03.2019 09:30', 2019],
    ['3/14/2019', 2019],
    ['2019 (69)', 2019],
    ['43538', 2019],
    ['N/A', null],
  ])('reads the year of "%s"', async (cell, year) => {
    expect(await parseSingleCell('RegDate', cell)).toMatchObject({ status: 'new', vehicle: { year } });
  });

  it.each(['41260', '41 260', '41,260.00', '41260,0', '41260mi'])('reads the mileage "%s"', async (cell) => {
    expect((await parseSingleCell('Mileage', cell)).vehicle.mileage).toBe(41_260);
  });

  it.each([
    ['58k', 58_000],
    ['64.1 K miles', 64_100],
  ])('reads the mileage "%s" in thousands', async (cell, expectedMileage) => {
    expect((await parseSingleCell('Mileage', cell)).vehicle.mileage).toBe(expectedMileage);
  });

  it.each(['="0042"', "'0042"])('removes the text guard from %s', async (cell) => {
    expect((await parseSingleCell('Stock', cell)).vehicle.stockNo).toBe('0042');
  });

  it.each([
    ['Mileage', '41.260', 'Mileage “41.260” is not a mileage'],
    ['Mileage', '-5', 'is not a mileage'],
    ['Mileage', '66,400 km', 'is in kilometres'],
    ['Odometer (km)', '66400', 'is in kilometres'],
    ['Year', '69', 'is not a year or a date'],
    ['Year', '2919', 'is not a year or a date'],
    ['RegDate', '31/02/2019', 'is not a year or a date'],
    ['Stock', '1.23E+11', 'was shortened by a spreadsheet'],
    ['Make', '#REF!', 'is a spreadsheet error'],
    ['Model', 'x'.repeat(201), 'is too long'],
  ])('rejects the %s "%s"', async (header, cell, message) => {
    expect(await parseSingleCell(header, cell)).toMatchObject({
      status: 'invalid',
      message: expect.stringContaining(message),
    });
  });

  it('reads a key tag that was saved as a decimal', async () => {
    expect((await parseSingleCell('KeyTagNo', '117.0')).vehicle.keyTag).toBe('117');
  });

  it('names the remedy for text that is not UTF-8', async () => {
    const [row] = await parseRows(Buffer.from('Reg,Make\nAB12CDE,Citroën', 'latin1'));
    expect(row.message).toContain('Save the file as XLSX or CSV UTF-8');
  });
});

describe('rows', () => {
  it('numbers rows as a spreadsheet does', async () => {
    const rows = await parseRows('Stock list\n\nReg,Notes\nAB12CDE,"two\nlines"\n,\nCD34EFG,');
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('uses the end of the VIN for a car without a plate', async () => {
    expect((await parseRows('Reg,VIN\nTBC,WF0XXXGCDX1234567'))[0].vehicle.registration).toBe('X1234567');
  });

  it('does not take a section heading for a registration', async () => {
    expect((await parseRows('Reg,Make\nLeeds,\nAB12CDE,Ford')).map((row) => row.status)).toEqual(['invalid', 'new']);
  });

  it('rejects a row that an unquoted comma has shifted', async () => {
    const [row] = await parseRows('Reg,Mileage,KeyTagNo\nAB12CDE,41,260,\nCD34EFG,900,7');
    expect(row).toMatchObject({ status: 'invalid', message: expect.stringContaining('stray comma') });
  });

  it('discards the values of unmapped columns', async () => {
    expect(JSON.stringify(await parseStockFile(buildCsv(buildStockRows(2))))).not.toContain('secret');
  });

  it('accepts 5,000 vehicles', async () => {
    expect(await parseRows(buildCsv(buildStockRows(5000)))).toHaveLength(5000);
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['is empty', '', 422, 'lists no vehicles'],
    ['has only a header', 'Reg,Make\n', 422, 'lists no vehicles'],
    ['has no header', 'AB12CDE,Ford\n', 422, 'No column headings'],
    ['has an unclosed quote', 'Reg,Make\n\nAB12CDE,"Ford\nCD34EFG,Kia', 422, 'in row 3 is never closed'],
    ['is a PDF', '%PDF-1.7\n', 422, 'PDF files cannot be imported'],
    ['is an XLS workbook', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 422, 'old XLS workbook'],
    ['is binary', 'Reg\n\0\0', 422, 'not readable text'],
    ['is a truncated workbook', buildXlsx(ROWS).subarray(0, 900), 422, 'damaged or incomplete'],
    ['has a second stock sheet', buildXlsx([HEADER, FORD], [HEADER, ['A1 BCD']]), 422, 'more than one sheet'],
    ['continues on a sheet without headings', buildXlsx([HEADER, FORD], [CITROEN]), 422, 'more than one sheet'],
    ['has a sheet of unregistered cars', buildXlsx(ROWS, [['VIN'], ['WF0XXXGCDX1234567']]), 422, 'more than one sheet'],
    ['has 11 sheets', buildXlsx(ROWS, ...Array(10).fill([['Notes']])), 413, 'more than 10 sheets'],
    ['has 5,001 vehicles', buildCsv(buildStockRows(5001)), 413, 'more than 5,000 rows'],
    ['expands beyond the limit', buildXlsx(' '.repeat(41 * 1024 * 1024)), 413, 'far more than a stock list'],
    [
      'has one distant cell',
      buildXlsx('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      413,
      'far more than a stock list',
    ],
  ])('%s', async (_name, content, status, message) => {
    await expect(parseRows(content)).rejects.toMatchObject({ status, message: expect.stringContaining(message) });
  });
});
