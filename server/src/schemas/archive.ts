import {
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_NAME_LENGTH,
  timeEntrySchema,
  timestampSchema,
  vehicleFieldsSchema,
} from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';
import { vehicleResponseSchema } from './sync';

export const archiveQuerySchema = z.object({
  search: createTextSchema(MAX_NAME_LENGTH).default(''),
  cursor: z
    .string()
    .transform((cursor) => cursor.split(','))
    .pipe(z.tuple([timestampSchema, idSchema]))
    .optional(),
});

export const archivedVehicleParamsSchema = z.object({ vehicleId: idSchema });

const archivedVehicleSummarySchema = vehicleFieldsSchema
  .pick({
    id: true,
    siteId: true,
    registration: true,
    stockNo: true,
    make: true,
    model: true,
    colour: true,
    year: true,
  })
  .extend({ archivedAt: timestampSchema })
  .meta({ id: 'ArchivedVehicleSummary' });

const archivePageSchema = z
  .object({ vehicles: z.array(archivedVehicleSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ArchivePage' });

export const archivedTimeQuerySchema = z.object({
  startDate: dateSchema,
  uid: idSchema
    .optional()
    .meta({ description: 'Omit for every member. A process user receives only their own entries.' }),
});

const archivedTimeSchema = z
  .object({ timeEntries: z.array(timeEntrySchema.extend({ jobTitle: z.string(), registration: z.string() })) })
  .meta({ id: 'ArchivedTime' });

export type ArchivedTimeQuery = z.infer<typeof archivedTimeQuerySchema>;
export type ArchivedTime = z.infer<typeof archivedTimeSchema>;
export type ArchiveQuery = z.infer<typeof archiveQuerySchema>;
export type ArchivePage = z.infer<typeof archivePageSchema>;

export const archiveRoutes = [
  describeRoute({
    method: 'get',
    path: '/archive/vehicles',
    summary: 'Search archived vehicles, most recently archived first',
    query: archiveQuerySchema,
    response: archivePageSchema,
  }),
  describeRoute({
    method: 'get',
    path: '/archive/vehicles/{vehicleId}',
    summary: 'Read one archived vehicle',
    params: archivedVehicleParamsSchema,
    response: vehicleResponseSchema,
  }),
  describeRoute({
    method: 'get',
    path: '/archive/time-entries',
    summary: 'List job time on archived vehicles in the seven days from startDate',
    query: archivedTimeQuerySchema,
    response: archivedTimeSchema,
  }),
];
