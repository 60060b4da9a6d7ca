import { MAX_STOCK_FILE_MEGABYTES, MAX_STOCK_ROWS } from '@prepline/domain';
import { formatCount } from './common';

const MAX_LISTED_ROW_COUNT = 10;

export const importStrings = {
  title: 'Import stock',
  introTitle: 'Bring in your stock list',
  introMessage: 'Export it from your dealer system or spreadsheet. You check everything before a car is added.',
  formatsTitle: 'CSV, TSV or XLSX',
  formatsDetail: `One sheet, up to ${formatCount(MAX_STOCK_ROWS, 'car')} and ${MAX_STOCK_FILE_MEGABYTES} MB`,
  columnsTitle: 'Only the registration is needed',
  columnsDetail: 'Stock number, mileage, key tag and other details come too',
  privacyTitle: 'Other columns are left out',
  privacyDetail: 'Prices, customers and alarm codes are never saved',
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  changeFile: 'Change file',
  reading: 'Reading the file…',
  unreadableTitle: 'The file was not read',
  tooLarge: `Choose a file of ${MAX_STOCK_FILE_MEGABYTES} MB or less. Delete the columns you do not need, or split it.`,
  statuses: { new: 'New', duplicate: 'Duplicates', invalid: 'To fix' },
  rowStatuses: { new: 'New', duplicate: 'Duplicate', invalid: 'To fix' },
  sections: { cars: 'Cars', problems: 'Problems', columns: 'Columns' },
  formatRow: (rowNumber: number) => `Row ${rowNumber}`,
  problemsHint: 'These rows are left out. Fix them and import the file again: no car is added twice.',
  emptySections: {
    cars: { title: 'No new cars in this file', message: 'See Problems for the rows that are left out.' },
    problems: { title: 'No problems', message: 'Every row is ready to import.' },
  },
  registrationNeeded: 'Choose the column that holds the registration',
  notImported: 'Not imported',
  formatColumn: (columnNumber: number) => `Column ${columnNumber}`,
  formatExample: (value: string) => `For example, ${value}`,
  formatUnusedColumns: (names: string[]) => `Left out: ${names.join(', ')}`,
  continue: 'Continue',
  formatContinue: (count: number) => `Continue with ${formatCount(count, 'car')}`,
  preparation: 'What do these cars need?',
  alreadyReady: 'Already ready',
  alreadyReadyDetail: 'On sale now. Not counted in days to completion.',
  decideLater: 'Decide later',
  decideLaterDetail: 'Checked in with no processes',
  preparationRequired: 'Choose what these cars need',
  formatImport: (count: number) => `Import ${formatCount(count, 'car')}`,
  importing: 'Importing your stock',
  keepOpen: 'Keep Prepline open until it finishes.',
  formatProgress: (count: number, totalCount: number) =>
    `${count.toLocaleString('en-GB')} of ${formatCount(totalCount, 'car')}`,
  interrupted: 'The import stopped',
  resume: 'Carry on',
  formatImported: (count: number) => `${formatCount(count, 'car')} imported`,
  formatSkipped: (count: number) => `${formatCount(count, 'car was', 'cars were')} already checked in.`,
  formatLeftOut: (count: number) => `${formatCount(count, 'row was', 'rows were')} left out`,
  formatLeftOutDetail(rowNumbers: number[]) {
    const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
    const list =
      rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ') + (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
    return `Fix ${rowNumbers.length === 1 ? 'row' : 'rows'} ${list}, then import the file again.`;
  },
  doneMessage: 'Your stock is in the vehicle list.',
  viewVehicles: 'View vehicles',
};
