import type {
  CheckInInput,
  CommentInput,
  DamageUpdate,
  HoldInput,
  NewDamageInput,
  ParkingInput,
  VehicleUpdate,
} from '../operations';
import { createSingleAction, type Action } from './action';

function createChildAction(vehicleId: string, collection: string, payload: Record<string, unknown>): Action {
  return ({ createId }) => [{ op: 'set', path: `vehicles/${vehicleId}/${collection}/${createId()}`, payload }];
}

export function checkInVehicle(vehicleId: string, input: CheckInInput): Action {
  return createSingleAction('set', `vehicles/${vehicleId}`, input);
}

export function updateVehicle(vehicleId: string, fields: VehicleUpdate): Action {
  return createSingleAction('update', `vehicles/${vehicleId}`, fields);
}

export function markVehicleComplete(vehicleId: string, reason: string | null = null): Action {
  return createSingleAction('set', `vehicles/${vehicleId}/completion`, { reason });
}

export function archiveVehicle(vehicleId: string): Action {
  return createSingleAction('set', `vehicles/${vehicleId}/archive`);
}

export function restoreVehicle(vehicleId: string): Action {
  return createSingleAction('delete', `vehicles/${vehicleId}/archive`);
}

export function takeKeys(vehicleId: string): Action {
  return createSingleAction('set', `vehicles/${vehicleId}/keys`);
}

export function returnKeys(vehicleId: string): Action {
  return createSingleAction('delete', `vehicles/${vehicleId}/keys`);
}

export function recordParking(vehicleId: string, input: ParkingInput): Action {
  return createChildAction(vehicleId, 'parking-fixes', input);
}

export function addComment(vehicleId: string, input: CommentInput): Action {
  return createChildAction(vehicleId, 'comments', input);
}

export function startHold(vehicleId: string, input: HoldInput): Action {
  return createChildAction(vehicleId, 'holds', input);
}

export function updateHold(vehicleId: string, holdId: string, fields: Partial<HoldInput>): Action {
  return createSingleAction('update', `vehicles/${vehicleId}/holds/${holdId}`, fields);
}

export function releaseHold(vehicleId: string, holdId: string): Action {
  return createSingleAction('delete', `vehicles/${vehicleId}/holds/${holdId}`);
}

export function reportDamage(vehicleId: string, itemId: string, input: NewDamageInput): Action {
  return createSingleAction('set', `vehicles/${vehicleId}/damage-items/${itemId}`, input);
}

export function updateDamage(vehicleId: string, itemId: string, fields: DamageUpdate): Action {
  return createSingleAction('update', `vehicles/${vehicleId}/damage-items/${itemId}`, fields);
}

export function discardDamageDraft(vehicleId: string, itemId: string): Action {
  return createSingleAction('delete', `vehicles/${vehicleId}/damage-items/${itemId}`);
}
