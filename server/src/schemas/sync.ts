import {
  clockEntrySchema,
  idSchema,
  MAX_PUSH_OPERATIONS,
  operationSchema,
  REJECTION_STATUSES,
  settingsSchema,
  timestampSchema,
  vehicleSchema,
  workspaceSchema,
  type RejectionCode,
} from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

export const vehicleResponseSchema = vehicleSchema.meta({ id: 'Vehicle' });
const clockEntryResponseSchema = clockEntrySchema.meta({ id: 'ClockEntry' });

/** Elements stay unparsed here: a malformed operation gets its own 422 result and does not fail the batch. */
export const pushEnvelopeSchema = z.object({ operations: z.array(z.unknown()).max(MAX_PUSH_OPERATIONS) });

export const pullQuerySchema = z.object({ since: z.string().max(500).optional() });

const pushRequestSchema = z
  .object({ operations: z.array(operationSchema).max(MAX_PUSH_OPERATIONS) })
  .meta({ id: 'PushRequest' });

const operationResultSchema = z.object({
  id: z.string(),
  status: z.union([z.literal(200), z.literal(403), z.literal(404), z.literal(409), z.literal(422)]),
  code: z.enum(Object.keys(REJECTION_STATUSES) as RejectionCode[]).optional(),
  message: z.string().optional(),
  existingId: idSchema.optional(),
});

const pushResponseSchema = z
  .object({ results: z.array(operationResultSchema), serverTime: timestampSchema })
  .meta({ id: 'PushResponse' });

const pullResponseSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean(),
    serverTime: timestampSchema,
    workspace: workspaceSchema.meta({ id: 'Workspace' }),
    settings: settingsSchema.meta({ id: 'Settings' }).optional(),
    vehicles: z.array(vehicleResponseSchema),
    removedVehicleIds: z.array(idSchema),
    clockEntries: z.array(clockEntryResponseSchema),
  })
  .meta({ id: 'PullResponse' });

export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const syncRoutes = [
  describeRoute({
    method: 'post',
    path: '/sync/push',
    summary: 'Apply operations in order, each exactly once',
    body: pushRequestSchema,
    response: pushResponseSchema,
  }),
  describeRoute({
    method: 'get',
    path: '/sync/pull',
    summary: 'Read one page of changes',
    query: pullQuerySchema,
    response: pullResponseSchema,
  }),
  describeRoute({
    method: 'get',
    path: '/events',
    summary: 'Stream data-free change events and heartbeats',
    response: z.string(),
    responseMediaType: 'text/event-stream',
  }),
];
