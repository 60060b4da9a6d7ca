import { z } from 'zod';
import { vehicleFieldsSchema } from './vehicle';

export const MAX_STOCK_FILE_MEGABYTES = 5;
export const MAX_STOCK_FILE_BYTES = MAX_STOCK_FILE_MEGABYTES * 1024 * 1024;
export const MAX_STOCK_ROWS = 5000;

/** Each batch is one transaction, so a colleague's change waits for one batch at most. */
export const STOCK_BATCH_SIZE = 100;

/** The vehicle fields that a stock list can supply. */
export const stockVehicleSchema = vehicleFieldsSchema.pick({
  registration: true,
  stockNo: true,
  make: true,
  model: true,
  year: true,
  colour: true,
  fuelType: true,
  mileage: true,
  keyTag: true,
  vin: true,
});

export const stockFieldSchema = stockVehicleSchema.keyof();
export const STOCK_FIELDS = stockFieldSchema.options;

/** Maps a field to the zero-based index of its column. */
export const columnMappingSchema = z.partialRecord(stockFieldSchema, z.int().min(0));

export type StockVehicle = z.infer<typeof stockVehicleSchema>;
export type StockField = z.infer<typeof stockFieldSchema>;
export type ColumnMapping = z.infer<typeof columnMappingSchema>;
