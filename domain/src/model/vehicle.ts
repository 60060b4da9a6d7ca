import { z } from 'zod';
import { activityEventSchema, holdReasonSchema } from './activity';
import { damageItemSchema, mediaSchema } from './damage';
import {
  dateSchema,
  fieldTimestampsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  optionalNameSchema,
  optionalNoteSchema,
  penceSchema,
  timestampSchema,
  noteSchema,
} from './fields';
import { jobSchema, vehicleProcessSchema } from './job';
import { timeEntrySchema } from './time';

export function normaliseRegistration(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

export const registrationSchema = z
  .string()
  .overwrite(normaliseRegistration)
  .regex(/^[A-Z0-9]{2,8}$/, 'must be 2 to 8 letters or digits');

const mileageSchema = z.int().min(0).max(9_999_999);

/** The fields that a registration look-up supplies. */
export const vehicleLookupSchema = z.object({
  make: optionalNameSchema,
  model: optionalNameSchema,
  colour: optionalNameSchema,
  fuelType: optionalNameSchema,
  year: z.int().min(1885).max(2999).nullable(),
  testExpiry: dateSchema.nullable(),
  testStatus: z.enum(['PASS', 'EXPIRED', 'FAIL', 'FAIL_CERTIFICATE_VALID', 'NOT_DUE', 'UNKNOWN']).nullable(),
  advisories: z.array(noteSchema).max(100),
  /** In miles, whichever unit the test recorded. */
  lastTestMileage: mileageSchema.nullable(),
  recallStatus: z.enum(['outstanding', 'repaired', 'none_found', 'unavailable']).nullable(),
});

/** Coordinates are null when only a bay note was saved. */
export const parkingFixSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  siteId: idSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracyM: z.number().min(0).max(1_000_000).nullable(),
  bayNote: optionalNameSchema,
  recordedBy: idSchema,
  recordedAt: timestampSchema,
});

export const holdSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  reason: holdReasonSchema,
  note: optionalNoteSchema,
  chaseDate: dateSchema.nullable(),
  startedAt: timestampSchema,
  startedBy: idSchema,
  endedAt: timestampSchema.nullable(),
  fieldUpdatedAt: fieldTimestampsSchema,
});

export const vehicleFieldsSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  siteId: idSchema,
  registration: registrationSchema,
  ...vehicleLookupSchema.shape,
  vin: optionalNameSchema,
  stockNo: optionalNameSchema,
  mileage: mileageSchema.nullable(),
  keyTag: optionalNameSchema,
  keyHolderUid: idSchema.nullable(),
  isSold: z.boolean(),
  dueDate: dateSchema.nullable(),
  budgetPence: penceSchema.nullable(),
  isRecallResolved: z.boolean(),
  /** Imported as already prepared, so excluded from days to completion. */
  isImportedReady: z.boolean(),
  lookupPending: z.boolean(),
  status: z.enum(['checked_in', 'in_prep', 'ready', 'archived']),
  checkedInAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  archivedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  fieldUpdatedAt: fieldTimestampsSchema,
});

export const vehicleChildrenSchema = z.object({
  processes: z.array(vehicleProcessSchema),
  jobs: z.array(jobSchema),
  timeEntries: z.array(timeEntrySchema),
  damageItems: z.array(damageItemSchema),
  media: z.array(mediaSchema),
  parkingFixes: z.array(parkingFixSchema),
  holds: z.array(holdSchema),
  /** Ordered by `sequence`. The other collections have no guaranteed order. */
  activityEvents: z.array(activityEventSchema),
});

export const vehicleSchema = z.object({ ...vehicleFieldsSchema.shape, ...vehicleChildrenSchema.shape });

export type VehicleLookup = z.infer<typeof vehicleLookupSchema>;
export type ParkingFix = z.infer<typeof parkingFixSchema>;
export type Hold = z.infer<typeof holdSchema>;
export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;
export type VehicleChildren = z.infer<typeof vehicleChildrenSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleStatus = Vehicle['status'];
