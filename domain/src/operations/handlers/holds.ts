import type { z } from 'zod';
import { holdSchema, type Hold } from '../../model';
import { findOpenHold } from '../../rules';
import { appendActivity } from '../effects/activity';
import { endOpenHold } from '../effects/vehicleStatus';
import { requireManager, requireRecord, requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord, mergeFields, upsertRecord } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';

const holdInputSchema = holdSchema
  .pick({ reason: true, note: true, chaseDate: true })
  .partial({ note: true, chaseDate: true })
  .strict();
const holdUpdateSchema = holdInputSchema.partial();

export type HoldInput = z.input<typeof holdInputSchema>;

export function startHold(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  if (hasRecord(vehicle.holds, context.recordId)) return {};
  const openHold = findOpenHold(vehicle);
  if (openHold) throw new RejectionError('already_on_hold', `vehicleId ${vehicle.id} has an open hold`, openHold.id);

  const hold: Hold = {
    id: context.recordId,
    vehicleId: vehicle.id,
    note: null,
    chaseDate: null,
    ...parseInput(holdInputSchema, payload),
    startedAt: context.timestamp,
    startedBy: context.uid,
    endedAt: null,
    fieldUpdatedAt: {},
  };
  const details = { holdReason: hold.reason, text: hold.note, date: hold.chaseDate };
  return {
    vehicles: [appendActivity({ ...vehicle, holds: [...vehicle.holds, hold] }, context, 'hold_started', details)],
  };
}

export function updateHold(context: HandlerContext, payload: unknown): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  const hold = requireRecord(vehicle.holds, context.recordId, 'holdId');
  const editedHold = mergeFields(hold, parseInput(holdUpdateSchema, payload), context.timestamp);
  return { vehicles: [{ ...vehicle, holds: upsertRecord(vehicle.holds, editedHold) }] };
}

export function releaseHold(context: HandlerContext): StateChanges {
  requireManager(context);
  const vehicle = requireWritableVehicle(context);
  const hold = requireRecord(vehicle.holds, context.recordId, 'holdId');
  return hold.endedAt === null ? { vehicles: [endOpenHold(vehicle, context)] } : {};
}
