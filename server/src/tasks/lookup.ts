import { setTimeout } from 'node:timers/promises';
import { idListSchema, idSchema } from '@prepline/domain';
import { z } from 'zod';
import { completePendingLookup, IMPORT_LOOKUP_TASK, LOOKUP_TASK } from '../services/vehicleLookup';
import type { TaskDefinition } from './types';

// DVSA allows 15 requests a second. Imports run serially and take at most 5, which leaves 10 for check-ins.
const IMPORT_LOOKUP_INTERVAL_MS = 200;

const payloadSchema = z.object({ workspaceId: idSchema, vehicleId: idSchema });
const importPayloadSchema = z.object({ workspaceId: idSchema, vehicleIds: idListSchema });

export const lookupTasks: TaskDefinition[] = [
  {
    name: LOOKUP_TASK,
    run: (dependencies, payload) => completePendingLookup(dependencies, payloadSchema.parse(payload)),
  },
  {
    name: IMPORT_LOOKUP_TASK,
    async run(dependencies, payload, { abortSignal }) {
      const { workspaceId, vehicleIds } = importPayloadSchema.parse(payload);
      // One failing registration must not block the others. A retry skips those that succeeded.
      const errors: unknown[] = [];
      for (const vehicleId of vehicleIds) {
        await setTimeout(IMPORT_LOOKUP_INTERVAL_MS, undefined, { signal: abortSignal });
        await completePendingLookup(dependencies, { workspaceId, vehicleId }).catch((error) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    },
  },
];
