import { classifiedDamageSchema, damageItemSchema } from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

export const analysisRequestSchema = z.object({ mediaIds: damageItemSchema.shape.mediaIds.min(1) });

export const damageRoutes = [
  describeRoute({
    method: 'post',
    path: '/damage/analyse',
    summary: 'Transcribe uploaded recordings and suggest damage items; repeating it retries a failure',
    body: analysisRequestSchema,
    response: z
      .object({ transcript: z.string(), items: z.array(classifiedDamageSchema) })
      .meta({ id: 'DamageAnalysis' }),
  }),
];
