import { stringify } from 'csv-stringify/sync';
import { strToU8, zipSync } from 'fflate';

type Cell = string | number | Date;

const NAMESPACE = 'http://schemas.openxmlformats.org';
const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const UNIX_EPOCH_DAY_NUMBER = 25_569;
const MODELS = [
  ['Ford', 'Focus', 'Blue'],
  ['Vauxhall', 'Corsa', 'Red'],
  ['Nissan', 'Qashqai', 'Grey'],
  ['Kia', 'Sportage', 'White'],
];

const getLetter = (index: number) => String.fromCharCode(65 + (Math.floor(index) % 26));

/** A header and `vehicleCount` rows, as a dealer system exports them. */
export function buildStockRows(vehicleCount: number): Cell[][] {
  return [
    ['Reg No', 'Stock No', 'Make', 'Model', 'Colour', 'RegDate', 'Current Mileage', 'KeyTagNo', 'Alarm Code'],
    ...Array.from({ length: vehicleCount }, (_, index) => [
      `YK19 ${getLetter(index / 676)}${getLetter(index / 26)}${getLetter(index)}`,
      `U${1000 + index}`,
      ...MODELS[index % MODELS.length],
      '14/03/19',
      `${(41_260 + index).toLocaleString('en-GB')} miles`,
      index + 1,
      'secret-7731',
    ]),
  ];
}

export function buildCsv(rows: Cell[][], options = {}) {
  return Buffer.from(stringify(rows, options));
}

function buildCellXml(cell: Cell, reference: string) {
  if (cell instanceof Date)
    return `<c r="${reference}" s="1"><v>${cell.getTime() / 86_400_000 + UNIX_EPOCH_DAY_NUMBER}</v></c>`;
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

export function buildRowsXml(rows: Cell[][]) {
  return rows
    .map((cells, rowIndex) => {
      const cellsXml = cells.map((cell, columnIndex) => buildCellXml(cell, `${getLetter(columnIndex)}${rowIndex + 1}`));
      return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
    })
    .join('');
}

function buildRelationshipsXml(relationships: string[][]) {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${NAMESPACE}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${NAMESPACE}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Each sheet is a list of rows, or the XML inside its `sheetData` element. */
export function buildXlsx(...sheets: (Cell[][] | string)[]) {
  const xmlns = `xmlns="${NAMESPACE}/spreadsheetml/2006/main"`;
  const sheetNumbers = sheets.map((_, index) => index + 1);
  const sheetList = sheetNumbers.map(
    (number) => `<sheet name="Sheet${number}" sheetId="${number}" r:id="rId${number}"/>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${NAMESPACE}/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="${SPREADSHEET_TYPE}.sheet.main+xml"/></Types>`,
    '_rels/.rels': buildRelationshipsXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${xmlns} xmlns:r="${NAMESPACE}/officeDocument/2006/relationships"><sheets>${sheetList.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml([
      ...sheetNumbers.map((number) => ['worksheet', `worksheets/sheet${number}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet ${xmlns}><cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  sheets.forEach((sheet, index) => {
    const rowsXml = typeof sheet === 'string' ? sheet : buildRowsXml(sheet);
    parts[`xl/worksheets/sheet${index + 1}.xml`] = `<worksheet ${xmlns}><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))));
}

export function buildUploadForm(content: Buffer | string, mapping?: string) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'stock');
  if (mapping) form.append('mapping', mapping);
  return form;
}
