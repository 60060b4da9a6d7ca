import { clockEntrySchema, settingsSchema, timestampSchema, vehicleSchema, workspaceSchema } from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';
import { reportQuerySchema } from './reports';

const csvExportNameSchema = z
  .enum(['timesheets', 'vehicles', 'speed', 'people', 'jobs', 'costs'])
  .meta({ id: 'CsvExportName' });

export const csvExportParamsSchema = z.object({ name: csvExportNameSchema });

export type CsvExportName = z.infer<typeof csvExportNameSchema>;

export const workspaceExportSchema = z.object({
  exportedAt: timestampSchema,
  workspace: workspaceSchema,
  vehicles: z.array(vehicleSchema),
  clockEntries: z.array(clockEntrySchema),
  settings: settingsSchema,
});

export const exportRoutes = [
  describeRoute({
    method: 'get',
    path: '/exports/{name}.csv',
    summary: 'Export timesheets, vehicles or a report as CSV',
    params: csvExportParamsSchema,
    query: reportQuerySchema,
    response: z.string(),
    responseMediaType: 'text/csv',
  }),
  describeRoute({
    method: 'get',
    path: '/exports/workspace.json',
    summary: "Export all of the workspace's records",
    response: workspaceExportSchema,
  }),
];
