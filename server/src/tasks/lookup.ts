import { idSchema } from '@prepline/domain';
import { z } from 'zod';
import { completePendingLookup, LOOKUP_TASK } from '../services/vehicleLookup';
import type { TaskDefinition } from './types';

const payloadSchema = z.object({ workspaceId: idSchema, vehicleId: idSchema });

export const lookupTasks: TaskDefinition[] = [
  {
    name: LOOKUP_TASK,
    run: (dependencies, payload) => completePendingLookup(dependencies, payloadSchema.parse(payload)),
  },
];
