import { actions, combineActions, findOpenHold, type Action, type Vehicle } from '@prepline/domain';

/** Restores `vehicle`, given as it was before archiving, and starts again the hold that archiving ended. */
export function undoArchiving(vehicle: Vehicle): Action {
  const hold = findOpenHold(vehicle);
  if (!hold) return actions.restoreVehicle(vehicle.id);
  const { reason, note, chaseDate } = hold;
  return combineActions(actions.restoreVehicle(vehicle.id), actions.startHold(vehicle.id, { reason, note, chaseDate }));
}
