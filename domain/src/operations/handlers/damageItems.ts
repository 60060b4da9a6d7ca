import { z } from 'zod';
import { damageItemSchema, idSchema, type DamageItem, type Vehicle } from '../../model';
import { calculateRepairEstimate, findPriceEntry, routeRepair } from '../../rules';
import { appendActivity } from '../effects/activity';
import { addJob, createJob } from '../effects/jobFlow';
import { requireManager, requireRecord, requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord, mergeFields, upsertRecord } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';

const draftFieldsSchema = damageItemSchema
  .pick({
    area: true,
    damageType: true,
    severity: true,
    repairType: true,
    panelCount: true,
    transcript: true,
  })
  .extend({ isConfirmed: z.boolean() })
  .partial()
  .strict();

const newDamageSchema = draftFieldsSchema.extend({
  source: damageItemSchema.shape.source,
  mediaIds: damageItemSchema.shape.mediaIds.default([]),
});

// Media changes name one id, not the whole list, so that photos added on two phones at once are all kept.
const damageUpdateSchema = draftFieldsSchema.extend({
  addedMediaId: idSchema.optional(),
  removedMediaId: idSchema.optional(),
});

const mediaIdsSchema = damageItemSchema.pick({ mediaIds: true });

export type DamageUpdate = z.input<typeof damageUpdateSchema>;
export type NewDamageInput = z.input<typeof newDamageSchema>;

function saveItem(vehicle: Vehicle, item: DamageItem): Vehicle {
  return { ...vehicle, damageItems: upsertRecord(vehicle.damageItems, item) };
}

/** For example `rear_bumper` and `scratch` give "Rear bumper scratch". */
function createJobTitle(area: string, damageType: string): string {
  const title = `${area} ${damageType === 'other' ? 'damage' : damageType}`.replaceAll('_', ' ');
  return title.charAt(0).toUpperCase() + title.slice(1);
}

function confirmItem(vehicle: Vehicle, context: HandlerContext, item: DamageItem): Vehicle {
  requireManager(context);
  const { id, area, damageType, severity, repairType } = item;
  if (area === null || damageType === null || severity === null || repairType === null) {
    throw new RejectionError('invalid_operation', 'area, damageType, severity and repairType are required to confirm');
  }
  if (hasRecord(vehicle.jobs, id)) throw new RejectionError('invalid_operation', `itemId ${id} is already a jobId`);

  const { process, needsRoutingReview } = routeRepair(context.settings, repairType);
  const job = createJob(context, {
    id,
    vehicleId: vehicle.id,
    damageItemId: id,
    processId: process.id,
    needsRoutingReview,
    title: createJobTitle(area, damageType),
    ...calculateRepairEstimate(findPriceEntry(context.settings, repairType, severity), item.panelCount),
  });
  return addJob(saveItem(vehicle, { ...item, confirmedAt: context.timestamp }), context, job);
}

export function reportDamage(context: HandlerContext, payload: unknown): StateChanges {
  const vehicle = requireWritableVehicle(context);
  if (hasRecord(vehicle.damageItems, context.recordId)) return {};
  const { isConfirmed, ...fields } = parseInput(newDamageSchema, payload);
  const needsAnalysis = !isConfirmed && (fields.source === 'voice' || fields.source === 'video');
  const item: DamageItem = {
    id: context.recordId,
    vehicleId: vehicle.id,
    area: null,
    damageType: null,
    severity: null,
    repairType: null,
    panelCount: 1,
    transcript: null,
    ...fields,
    aiStatus: needsAnalysis ? 'queued' : 'done',
    suggestions: [],
    createdAt: context.timestamp,
    createdBy: context.uid,
    confirmedAt: null,
    discardedAt: null,
    fieldUpdatedAt: {},
  };
  if (isConfirmed) return { vehicles: [confirmItem(vehicle, context, item)] };
  return { vehicles: [appendActivity(saveItem(vehicle, item), context, 'damage_reported')] };
}

function requireEditableItem(context: HandlerContext): { vehicle: Vehicle; item: DamageItem } {
  const vehicle = requireWritableVehicle(context);
  const item = requireRecord(vehicle.damageItems, context.recordId, 'itemId');
  if (item.createdBy !== context.uid) requireManager(context);
  return { vehicle, item };
}

export function updateDamage(context: HandlerContext, payload: unknown): StateChanges {
  const { vehicle, item } = requireEditableItem(context);
  const { isConfirmed, addedMediaId, removedMediaId, ...fields } = parseInput(damageUpdateSchema, payload);
  const { mediaIds } = parseInput(mediaIdsSchema, {
    mediaIds: item.mediaIds.concat(addedMediaId ?? []).filter((id) => id !== removedMediaId),
  });
  // The job was priced and routed from the confirmed fields, so only the media can still change.
  if (item.confirmedAt !== null) return { vehicles: [saveItem(vehicle, { ...item, mediaIds })] };

  const editedItem = mergeFields({ ...item, mediaIds }, fields, context.timestamp);
  // A confirmation wins over a concurrent discard, so that reviewed damage is not lost.
  return {
    vehicles: [
      isConfirmed ? confirmItem(vehicle, context, { ...editedItem, discardedAt: null }) : saveItem(vehicle, editedItem),
    ],
  };
}

export function discardDamageDraft(context: HandlerContext): StateChanges {
  const { vehicle, item } = requireEditableItem(context);
  if (item.confirmedAt !== null) throw new RejectionError('superseded', `itemId ${item.id} is already confirmed`);
  return item.discardedAt === null
    ? { vehicles: [saveItem(vehicle, { ...item, discardedAt: context.timestamp })] }
    : {};
}
