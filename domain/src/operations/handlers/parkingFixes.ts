import type { z } from 'zod';
import { parkingFixSchema, type ParkingFix } from '../../model';
import { appendActivity } from '../effects/activity';
import { requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, StateChanges } from '../types';

const parkingInputSchema = parkingFixSchema
  .pick({ lat: true, lng: true, accuracyM: true, bayNote: true })
  .partial()
  .strict();

export type ParkingInput = z.input<typeof parkingInputSchema>;

export function recordParking(context: HandlerContext, payload: unknown): StateChanges {
  const vehicle = requireWritableVehicle(context);
  if (hasRecord(vehicle.parkingFixes, context.recordId)) return {};
  const fix: ParkingFix = {
    id: context.recordId,
    vehicleId: vehicle.id,
    siteId: vehicle.siteId,
    lat: null,
    lng: null,
    accuracyM: null,
    bayNote: null,
    ...parseInput(parkingInputSchema, payload),
    recordedBy: context.uid,
    recordedAt: context.timestamp,
  };
  if ((fix.lat === null) !== (fix.lng === null) || (fix.lat === null && fix.bayNote === null)) {
    throw new RejectionError('invalid_operation', 'a parking fix requires both lat and lng, or a bayNote alone');
  }
  const parkedVehicle = { ...vehicle, parkingFixes: [...vehicle.parkingFixes, fix] };
  return { vehicles: [appendActivity(parkedVehicle, context, 'parked', { text: fix.bayNote })] };
}
