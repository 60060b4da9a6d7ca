import { idSchema } from '@prepline/domain';
import { z } from 'zod';
import { pruneMedia } from '../services/pruneMedia';
import { TRANSCRIBE_TASK, transcribeMedia } from '../services/transcribeMedia';
import type { TaskDefinition } from './types';

const workspacePayloadSchema = z.object({ workspaceId: idSchema });
const transcribePayloadSchema = workspacePayloadSchema.extend({ mediaId: idSchema });

export const mediaTasks: TaskDefinition[] = [
  {
    name: TRANSCRIBE_TASK,
    isCpuBound: true,
    run: (dependencies, payload) => transcribeMedia(dependencies, transcribePayloadSchema.parse(payload)),
  },
  {
    name: 'delete_workspace_media',
    run: ({ mediaStorage }, payload) =>
      mediaStorage.deleteWorkspaceFiles(workspacePayloadSchema.parse(payload).workspaceId),
  },
  { name: 'prune_media', schedule: '40 3 * * *', run: (dependencies) => pruneMedia(dependencies, new Date()) },
];
