import { z } from 'zod';
import { describeRoute } from './describeRoute';

const response = z.object({ status: z.literal('ok') });

export const healthRoutes = [
  describeRoute({
    method: 'get',
    path: '/health/live',
    summary: 'Check that the process answers',
    isPublic: true,
    response,
  }),
  describeRoute({
    method: 'get',
    path: '/health/ready',
    summary: 'Check that the database answers',
    isPublic: true,
    response,
  }),
];
