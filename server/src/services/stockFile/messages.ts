import { MAX_NAME_LENGTH, MAX_STOCK_FILE_MEGABYTES, MAX_STOCK_ROWS } from '@prepline/domain';
import { HttpError } from '../../core/HttpError';
import { MAX_SHEET_COUNT } from './table';

// These messages quote rows and cells that only the server has read, so the app shows them as they are.

const MAX_QUOTED_LENGTH = 30;
const SAVE_AGAIN = 'Open it in your spreadsheet program and save it as XLSX or CSV UTF-8.';

export class StockFileError extends HttpError {
  constructor(status: 413 | 422, message: string, options?: ErrorOptions) {
    super(status, 'invalid_stock_file', message, options);
  }
}

export const fileMessages = {
  tooManyBytes: `The file is larger than ${MAX_STOCK_FILE_MEGABYTES} MB. Delete the columns you do not need, or split it.`,
  tooManyRows: `The file has more than ${MAX_STOCK_ROWS.toLocaleString('en-GB')} rows. Split it and import each part.`,
  tooManyCells: 'The file holds far more than a stock list. Copy just the stock rows and columns into a new file.',
  tooManySheets: `The workbook has more than ${MAX_SHEET_COUNT} sheets. Copy just the stock list into a new file.`,
  severalStockSheets:
    'The workbook lists vehicles on more than one sheet. Save each sheet that you need as its own CSV UTF-8 file, and import them one at a time.',
  damaged: `The file is damaged or incomplete. ${SAVE_AGAIN}`,
  notText: `The file is not readable text. ${SAVE_AGAIN}`,
  legacyWorkbook: 'This is an old XLS workbook, or it has a password. Save it as XLSX or CSV without a password.',
  noHeader: 'No column headings were found. Add a row above the vehicles with headings such as Reg, Make and Mileage.',
  noVehicles: 'The file lists no vehicles. Export your stock list again and check that it has a row for each car.',
  formatWrongType: (extension: string) =>
    `${extension.toUpperCase()} files cannot be imported. Export or save your stock list as CSV or XLSX.`,
  formatUnclosedQuote: (rowNumber: number) =>
    `A quotation mark (") in row ${rowNumber} is never closed. Remove it and choose the file again.`,
};

export const cellProblems = {
  registration: 'is not a registration. Use 2 to 8 letters and numbers, such as AB12 CDE.',
  mileage: 'is not a mileage. Use whole miles, such as 41260.',
  kilometres: 'is in kilometres. Convert it to miles.',
  year: 'is not a year or a date. Write it as 2019 or 14/03/2019.',
  tooLong: `is too long. Use ${MAX_NAME_LENGTH} characters or fewer.`,
  encoding: 'has an unreadable character. Save the file as XLSX or CSV UTF-8.',
  scientificNotation: 'was shortened by a spreadsheet. Format the column as text and export it again.',
  spreadsheetError: 'is a spreadsheet error. Fix the formula or clear the cell.',
};

export const rowMessages = {
  checkedIn: 'Already checked in.',
  noRegistrationColumn: 'No column is set as the registration. Choose one, or give it the heading Reg.',
  noRegistration: 'The registration is missing. Add it, or add the VIN for a car without a plate.',
  extraCells: 'This row has more cells than there are headings. Look for a stray comma, or add the missing heading.',
  formatRepeat: (rowNumber: number) => `Same registration as row ${rowNumber}.`,
  formatCellProblem(header: string, text: string, problem: string): string {
    const quotedText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    return `${header} “${quotedText}” ${problem}`.trim();
  },
};
