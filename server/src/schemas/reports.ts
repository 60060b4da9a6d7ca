import {
  BUCKET_UNITS,
  dateSchema,
  holdReasonSchema,
  idListSchema,
  idSchema,
  reportPeriodSchema,
  timestampSchema,
} from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

export const reportQuerySchema = reportPeriodSchema.safeExtend({
  siteIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(idListSchema)
    .optional()
    .meta({ description: 'Comma-separated site ids. Omit for every site.' }),
});

const headerFields = { startDate: dateSchema, endDate: dateSchema, generatedAt: timestampSchema };
const siteFields = { siteId: idSchema, name: z.string() };
const processFields = { processId: idSchema, name: z.string(), colour: z.string() };
const stageFields = { vehicleCount: z.int(), averageDays: z.number() };

/** The averages are null when `vehicleCount` is 0. */
const completionSchema = z.object({
  vehicleCount: z.int(),
  withinTargetCount: z.int(),
  averageDays: z.number().nullable(),
  averageHeldDays: z.number().nullable(),
});

const speedReportSchema = z
  .object({
    ...headerFields,
    targetDays: z.int(),
    total: completionSchema,
    bucketUnit: z.enum(BUCKET_UNITS),
    buckets: z.array(completionSchema.extend({ startDate: dateSchema })),
    sites: z.array(completionSchema.extend(siteFields)),
    processes: z.array(z.object({ ...processFields, ...stageFields })),
    holds: z.array(z.object({ reason: holdReasonSchema, ...stageFields })),
    approvals: z.object({ jobCount: z.int(), averageWaitMs: z.number().nullable() }),
  })
  .meta({ id: 'SpeedReport' });

const memberTimeSchema = z.object({ clockedMs: z.number(), workedMs: z.number(), flaggedEntryCount: z.int() });

const peopleReportSchema = z
  .object({
    ...headerFields,
    total: memberTimeSchema,
    members: z.array(memberTimeSchema.extend({ uid: idSchema, name: z.string() })),
  })
  .meta({ id: 'PeopleReport' });

/** The `compared` fields cover the timed jobs that have labour minutes. */
const jobTimeSchema = z.object({
  jobCount: z.int(),
  timedJobCount: z.int(),
  workedMs: z.number(),
  comparedJobCount: z.int(),
  comparedWorkedMs: z.number(),
  comparedLabourMinutes: z.int(),
  flaggedEntryCount: z.int(),
});

const jobsReportSchema = z
  .object({
    ...headerFields,
    total: jobTimeSchema.extend({ jobTypeCount: z.int() }),
    jobTypes: z.array(jobTimeSchema.extend({ ...processFields, processName: z.string() })),
  })
  .meta({ id: 'JobsReport' });

/** The `compared` fields cover the jobs that have both an estimate and an actual cost. */
const costSchema = z.object({
  jobCount: z.int(),
  spendPence: z.int(),
  unpricedCount: z.int(),
  comparedJobCount: z.int(),
  comparedEstimatePence: z.int(),
  comparedActualPence: z.int(),
});

const costsReportSchema = z
  .object({
    ...headerFields,
    total: costSchema.extend({ vehicleCount: z.int() }),
    processes: z.array(costSchema.extend(processFields)),
    sites: z.array(costSchema.extend({ ...siteFields, vehicleCount: z.int() })),
    vehicles: z.array(
      costSchema.extend({
        vehicleId: idSchema,
        registration: z.string(),
        make: z.string().nullable(),
        model: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: 'CostsReport' });

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type SpeedReport = z.infer<typeof speedReportSchema>;
export type PeopleReport = z.infer<typeof peopleReportSchema>;
export type JobsReport = z.infer<typeof jobsReportSchema>;
export type CostsReport = z.infer<typeof costsReportSchema>;

export const reportRoutes = [
  { path: '/reports/speed', summary: 'Report days to completion and waiting times', response: speedReportSchema },
  { path: '/reports/people', summary: 'Report clocked time and job time per member', response: peopleReportSchema },
  { path: '/reports/jobs', summary: 'Report worked time and labour minutes per job type', response: jobsReportSchema },
  { path: '/reports/costs', summary: 'Report spend per process, site and vehicle', response: costsReportSchema },
].map((route) => describeRoute({ ...route, method: 'get', query: reportQuerySchema }));
