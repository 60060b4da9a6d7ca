import {
  columnMappingSchema,
  idSchema,
  STOCK_BATCH_SIZE,
  stockFieldSchema,
  stockVehicleSchema,
} from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

export const previewFieldsSchema = z.object({ mapping: jsonTextSchema.pipe(columnMappingSchema).optional() });

const previewRowSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet numbers it, from 1'),
    status: z.enum(['new', 'duplicate', 'invalid']),
    vehicle: stockVehicleSchema.extend({ registration: z.string().describe('Empty when it cannot be read') }),
    message: z.string().optional().describe('Why the row is not imported, worded for the user'),
  })
  .meta({ id: 'ImportPreviewRow' });

const previewSchema = z
  .object({
    columns: z.array(z.object({ header: z.string(), field: stockFieldSchema.nullable() })),
    rows: z.array(previewRowSchema),
  })
  .meta({ id: 'ImportPreview' });

export const importBatchSchema = z
  .object({
    siteId: idSchema,
    prepPlanId: idSchema.nullable(),
    isReady: z.boolean(),
    vehicles: z.array(stockVehicleSchema).min(1).max(STOCK_BATCH_SIZE),
  })
  .refine(({ isReady, prepPlanId }) => !isReady || prepPlanId === null, 'prepPlanId must be null when isReady is true')
  .meta({ id: 'ImportBatch' });

const importResultSchema = z.object({ importedCount: z.int(), duplicateCount: z.int() }).meta({ id: 'ImportResult' });

export type ImportPreview = z.infer<typeof previewSchema>;
export type ImportPreviewRow = z.infer<typeof previewRowSchema>;
export type ImportBatch = z.infer<typeof importBatchSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;

export const importRoutes = [
  describeRoute({
    method: 'post',
    path: '/imports/vehicles/preview',
    summary: 'Read a CSV, TSV or XLSX stock list without writing anything',
    bodyMediaType: 'multipart/form-data',
    body: z.object({
      file: z.string().meta({ format: 'binary' }),
      mapping: z.string().optional().describe('JSON that maps fields to column indexes, such as {"registration":0}'),
    }),
    response: previewSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/imports/vehicles',
    summary: 'Check in one batch of previewed vehicles, skipping active registrations',
    body: importBatchSchema,
    response: importResultSchema,
  }),
];
