import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_AMOUNT_PENCE = 100_000_000;
export const MAX_PANEL_COUNT = 6;

// PostgreSQL text holds neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'must not contain NUL or an unpaired surrogate');
}

/** Blank input is stored as null. */
function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

export const idSchema = z.guid().toLowerCase();
export const idListSchema = z
  .array(idSchema)
  .max(200)
  .overwrite((ids) => [...new Set(ids)]);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).min(1);
export const optionalNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);
export const penceSchema = z.int().min(0).max(MAX_AMOUNT_PENCE);
export const minutesSchema = z.int().min(0).max(100_000);
export const panelCountSchema = z.int().min(1).max(MAX_PANEL_COUNT);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const SUPPORTED_YEAR = /^(19|2\d)\d\d/;
const supportedYearOptions = { error: 'year must be from 1900 to 2999', abort: true };

export const dateSchema = z.iso.date().refine((date) => SUPPORTED_YEAR.test(date), supportedYearOptions);

/** Normalised to the `toISOString` form, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => SUPPORTED_YEAR.test(timestamp), supportedYearOptions)
  .overwrite((timestamp) => new Date(timestamp).toISOString());

/** Maps each edited field to the `createdAt` of the operation that last wrote it. */
export const fieldTimestampsSchema = z.record(z.string(), timestampSchema);
