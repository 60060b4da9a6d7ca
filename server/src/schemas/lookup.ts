import { registrationSchema, vehicleLookupSchema } from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

export const lookupQuerySchema = z.object({ reg: registrationSchema });

export const lookupRoutes = [
  describeRoute({
    method: 'get',
    path: '/lookup/vehicle',
    summary: 'Look a registration up in the DVSA MOT history',
    query: lookupQuerySchema,
    response: vehicleLookupSchema.meta({ id: 'VehicleLookup' }),
  }),
];
