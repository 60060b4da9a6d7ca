import type { Vehicle, VehicleStatus } from '../../model';
import { findOpenHold, getLater } from '../../rules';
import { upsertRecord } from '../records';
import type { ChangeSource } from '../types';
import { appendActivity } from './activity';
import { closeTimers } from './timers';

function deriveStatus(vehicle: Vehicle): VehicleStatus {
  if (vehicle.archivedAt !== null) return 'archived';
  if (vehicle.processes.length === 0) return vehicle.completedAt === null ? 'checked_in' : 'ready';
  return vehicle.processes.every((assignment) => assignment.state === 'done') ? 'ready' : 'in_prep';
}

export function endOpenHold(vehicle: Vehicle, source: ChangeSource): Vehicle {
  const hold = findOpenHold(vehicle);
  if (!hold) return vehicle;
  const holds = upsertRecord(vehicle.holds, { ...hold, endedAt: getLater(hold.startedAt, source.timestamp) });
  return appendActivity({ ...vehicle, holds }, source, 'hold_ended', { holdReason: hold.reason });
}

/** Recomputes the fields that no operation may write: `status`, `completedAt` and `updatedAt`. */
export function updateDerivedFields(vehicle: Vehicle, source: ChangeSource): Vehicle {
  const status = deriveStatus(vehicle);
  const updatedVehicle = { ...vehicle, status, updatedAt: getLater(vehicle.updatedAt, source.timestamp) };
  const hasBecomeReady = status === 'ready' && (vehicle.status === 'checked_in' || vehicle.status === 'in_prep');
  if (!hasBecomeReady) return updatedVehicle;

  const completedAt = vehicle.completedAt ?? getLater(vehicle.checkedInAt, source.timestamp);
  // The release has no actor, because whoever finished the last job did not decide it.
  const releasedVehicle = endOpenHold({ ...updatedVehicle, completedAt }, { ...source, uid: null });
  return appendActivity(releasedVehicle, source, 'vehicle_ready');
}

export function archiveVehicle(vehicle: Vehicle, source: ChangeSource): Vehicle {
  const stoppedVehicle = endOpenHold(
    closeTimers(vehicle, source, () => true),
    source,
  );
  return updateDerivedFields(
    appendActivity({ ...stoppedVehicle, archivedAt: source.timestamp }, source, 'archived'),
    source,
  );
}
