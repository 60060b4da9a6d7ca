import type { z } from 'zod';
import { workspaceSchema } from '../../model';
import { requireAdmin, requireRecord } from '../guards';
import { parseInput } from '../parseInput';
import { mergeFields } from '../records';
import type { HandlerContext, StateChanges } from '../types';

const workspaceUpdateSchema = workspaceSchema
  .pick({
    name: true,
    timeZone: true,
    targetDays: true,
    autoArchiveDays: true,
    defaultPrepPlanId: true,
    isSetupDismissed: true,
  })
  .partial()
  .strict();

export type WorkspaceUpdate = z.input<typeof workspaceUpdateSchema>;

export function updateWorkspace(context: HandlerContext, payload: unknown): StateChanges {
  requireAdmin(context);
  const fields = parseInput(workspaceUpdateSchema, payload);
  if (fields.defaultPrepPlanId)
    requireRecord(context.settings.prepPlans, fields.defaultPrepPlanId, 'defaultPrepPlanId');
  return { workspace: mergeFields(context.workspace, fields, context.timestamp) };
}
