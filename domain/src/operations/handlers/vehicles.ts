import { z } from 'zod';
import { optionalNoteSchema, vehicleFieldsSchema, vehicleLookupSchema, type Vehicle } from '../../model';
import { findActiveVehicle, getLater, isJobOpen } from '../../rules';
import { appendActivity } from '../effects/activity';
import { cancelJob } from '../effects/jobFlow';
import { markProcessDone } from '../effects/processFlow';
import { archiveVehicle } from '../effects/vehicleStatus';
import { requireManager, requireRecord, requireVehicle, requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { mergeFields } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';

const { shape } = vehicleFieldsSchema;

const vehicleUpdateSchema = vehicleFieldsSchema
  .pick({
    siteId: true,
    registration: true,
    vin: true,
    stockNo: true,
    mileage: true,
    keyTag: true,
    isSold: true,
    dueDate: true,
    budgetPence: true,
    isRecallResolved: true,
    lookupPending: true,
  })
  .extend(vehicleLookupSchema.shape)
  .partial()
  .strict();

const checkInSchema = vehicleUpdateSchema.extend({
  registration: shape.registration,
  siteId: shape.siteId,
  isImportedReady: shape.isImportedReady.optional(),
});

const completionSchema = z.strictObject({ reason: optionalNoteSchema.default(null) });

export type VehicleUpdate = z.input<typeof vehicleUpdateSchema>;
export type CheckInInput = z.input<typeof checkInSchema>;

const DESCRIPTIVE_FIELDS = [
  'registration',
  'vin',
  'make',
  'model',
  'colour',
  'fuelType',
  'year',
  'testExpiry',
  'testStatus',
  'stockNo',
  'mileage',
  'keyTag',
] as const;

function requireUniqueRegistration({ vehicles, rootId }: HandlerContext, registration: string): void {
  const existingVehicle = findActiveVehicle(vehicles.values(), registration);
  if (existingVehicle && existingVehicle.id !== rootId) {
    throw new RejectionError(
      'duplicate_registration',
      `registration ${registration} belongs to an active vehicle`,
      existingVehicle.id,
    );
  }
}

export function checkInVehicle(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  if (context.vehicles.has(context.rootId)) return {};
  const fields = parseInput(checkInSchema, payload);
  requireRecord(context.settings.sites, fields.siteId, 'siteId');
  requireUniqueRegistration(context, fields.registration);

  const vehicle: Vehicle = {
    id: context.rootId,
    workspaceId: context.workspace.id,
    make: null,
    model: null,
    colour: null,
    fuelType: null,
    year: null,
    testExpiry: null,
    testStatus: null,
    advisories: [],
    lastTestMileage: null,
    recallStatus: null,
    vin: null,
    stockNo: null,
    mileage: null,
    keyTag: null,
    keyHolderUid: null,
    isSold: false,
    dueDate: null,
    budgetPence: null,
    isRecallResolved: false,
    isImportedReady: false,
    lookupPending: false,
    ...fields,
    status: 'checked_in',
    checkedInAt: context.timestamp,
    completedAt: fields.isImportedReady ? context.timestamp : null,
    archivedAt: null,
    updatedAt: context.timestamp,
    fieldUpdatedAt: {},
    processes: [],
    jobs: [],
    timeEntries: [],
    damageItems: [],
    media: [],
    parkingFixes: [],
    holds: [],
    activityEvents: [],
  };
  return { vehicles: [appendActivity(vehicle, context, 'checked_in', { siteId: vehicle.siteId })] };
}

function recordEdits(previous: Vehicle, edited: Vehicle, context: HandlerContext): Vehicle {
  const hasChanged = (field: keyof Vehicle) => previous[field] !== edited[field];
  const fields = DESCRIPTIVE_FIELDS.filter(hasChanged);
  let vehicle = edited;
  if (fields.length > 0) vehicle = appendActivity(vehicle, context, 'vehicle_edited', { fields });
  if (hasChanged('siteId')) vehicle = appendActivity(vehicle, context, 'vehicle_moved', { siteId: edited.siteId });
  if (hasChanged('isSold')) vehicle = appendActivity(vehicle, context, edited.isSold ? 'marked_sold' : 'marked_unsold');
  if (hasChanged('dueDate')) vehicle = appendActivity(vehicle, context, 'due_date_changed', { date: edited.dueDate });
  if (hasChanged('budgetPence'))
    vehicle = appendActivity(vehicle, context, 'budget_changed', { amountPence: edited.budgetPence });
  if (hasChanged('isRecallResolved') && edited.isRecallResolved)
    vehicle = appendActivity(vehicle, context, 'recall_resolved');
  return vehicle;
}

export function updateVehicle(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  const editedVehicle = mergeFields(vehicle, parseInput(vehicleUpdateSchema, payload), context.timestamp);
  requireRecord(context.settings.sites, editedVehicle.siteId, 'siteId');
  if (editedVehicle.registration !== vehicle.registration)
    requireUniqueRegistration(context, editedVehicle.registration);
  return { vehicles: [recordEdits(vehicle, editedVehicle, context)] };
}

export function markVehicleComplete(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  let vehicle = requireWritableVehicle(context);
  const { reason } = parseInput(completionSchema, payload);
  if (vehicle.status === 'ready') return {};
  const openJobs = vehicle.jobs.filter(isJobOpen);
  if (openJobs.length > 0 && reason === null) {
    throw new RejectionError('reason_required', `reason is required to cancel ${openJobs.length} open jobs`);
  }

  for (const job of openJobs) vehicle = cancelJob(vehicle, context, job);
  for (const { processId, state } of vehicle.processes) {
    if (state !== 'done') vehicle = markProcessDone(vehicle, context, processId);
  }
  const completedAt = vehicle.completedAt ?? getLater(vehicle.checkedInAt, context.timestamp);
  return { vehicles: [appendActivity({ ...vehicle, completedAt }, context, 'marked_complete', { text: reason })] };
}

export function moveVehicleToArchive(context: HandlerContext): StateChanges {
  requireManager(context);
  const vehicle = requireVehicle(context);
  return vehicle.status === 'archived' ? {} : { vehicles: [archiveVehicle(vehicle, context)] };
}

export function restoreVehicle(context: HandlerContext): StateChanges {
  requireManager(context);
  const vehicle = requireVehicle(context);
  if (vehicle.status !== 'archived') return {};
  requireUniqueRegistration(context, vehicle.registration);
  return { vehicles: [appendActivity({ ...vehicle, archivedAt: null }, context, 'restored')] };
}
