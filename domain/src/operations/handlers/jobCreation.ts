import { z } from 'zod';
import { idSchema, jobSchema, noteSchema, type Vehicle } from '../../model';
import { appendActivity, describeJob } from '../effects/activity';
import { addJob, createJob, createRepeatJob, requestJob, saveJob } from '../effects/jobFlow';
import { ensureProcessUnfinished } from '../effects/processFlow';
import {
  requireAvailableProcess,
  requireManager,
  requireProcessAccess,
  requireRecord,
  requireWritableVehicle,
} from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, Operation, StateChanges } from '../types';

const newJobSchema = jobSchema
  .pick({ note: true, templateId: true, estimatePence: true, labourMinutes: true })
  .partial()
  .extend({
    processId: jobSchema.shape.processId,
    title: jobSchema.shape.title,
    state: z.enum(['planned', 'requested']).optional(),
  })
  .strict();

const reworkSchema = z.strictObject({ sourceJobId: idSchema, note: noteSchema });

export type NewJobInput = z.input<typeof newJobSchema>;

function addNewJob(vehicle: Vehicle, context: HandlerContext, payload: unknown): Vehicle {
  const { state, ...fields } = parseInput(newJobSchema, payload);
  requireProcessAccess(context, fields.processId);
  requireAvailableProcess(context, fields.processId);
  if (fields.estimatePence !== undefined) requireManager(context);

  const template = context.settings.jobTemplates.find(
    ({ id, processId }) => id === fields.templateId && processId === fields.processId,
  );
  const estimatePence = fields.estimatePence ?? template?.amountPence;
  const job = createJob(context, {
    ...fields,
    id: context.recordId,
    vehicleId: vehicle.id,
    estimatePence: estimatePence ?? 0,
    isPriceMissing: estimatePence === undefined,
    labourMinutes: fields.labourMinutes ?? template?.labourMinutes ?? 0,
    asksTestResult: template?.asksTestResult ?? false,
  });
  const updatedVehicle = addJob(vehicle, context, job);
  return state === 'requested' ? requestJob(updatedVehicle, context, job) : updatedVehicle;
}

function addReworkJob(vehicle: Vehicle, context: HandlerContext, payload: unknown): Vehicle {
  requireManager(context);
  const { sourceJobId, note } = parseInput(reworkSchema, payload);
  const sourceJob = requireRecord(vehicle.jobs, sourceJobId, 'sourceJobId');
  if (sourceJob.state !== 'completed') {
    throw new RejectionError('invalid_transition', `source job state must be completed, received ${sourceJob.state}`);
  }
  requireAvailableProcess(context, sourceJob.processId);

  const job = {
    ...createRepeatJob(context, sourceJob, context.recordId, 'Rework: '),
    note,
    assigneeUid: sourceJob.assigneeUid,
  };
  const details = { ...describeJob(sourceJob), jobId: job.id, text: note };
  const updatedVehicle = appendActivity(saveJob(vehicle, context, job), context, 'job_sent_back', details);
  return ensureProcessUnfinished(updatedVehicle, context, job.processId);
}

export function insertJob(context: HandlerContext, payload: Operation['payload']): StateChanges {
  const vehicle = requireWritableVehicle(context);
  if (hasRecord(vehicle.jobs, context.recordId)) return {};
  return {
    vehicles: [
      'sourceJobId' in payload ? addReworkJob(vehicle, context, payload) : addNewJob(vehicle, context, payload),
    ],
  };
}
