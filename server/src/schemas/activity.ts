import { activityEventSchema, idSchema } from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

const MAX_SEQUENCE = 2 ** 31 - 1;

export const activityParamsSchema = z.object({ vehicleId: idSchema });

export const activityQuerySchema = z.object({
  before: z.coerce
    .number()
    .int()
    .max(MAX_SEQUENCE)
    .min(1)
    .meta({ description: 'Only events with a lower sequence are returned' }),
});

const activityPageSchema = z
  .object({ events: z.array(activityEventSchema), hasMore: z.boolean() })
  .meta({ id: 'ActivityPage' });

export type ActivityPage = z.infer<typeof activityPageSchema>;

export const activityRoutes = [
  describeRoute({
    method: 'get',
    path: '/vehicles/{vehicleId}/activity',
    summary: "List the part of a vehicle's history that a pull omits, newest first",
    params: activityParamsSchema,
    query: activityQuerySchema,
    response: activityPageSchema,
  }),
];
