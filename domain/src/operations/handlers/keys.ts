import { appendActivity } from '../effects/activity';
import { requireWritableVehicle } from '../guards';
import { mergeFields } from '../records';
import type { HandlerContext, StateChanges } from '../types';

function setKeyHolder(context: HandlerContext, keyHolderUid: string | null): StateChanges {
  const vehicle = requireWritableVehicle(context);
  const updatedVehicle = mergeFields(vehicle, { keyHolderUid }, context.timestamp);
  if (updatedVehicle.keyHolderUid === vehicle.keyHolderUid) return { vehicles: [updatedVehicle] };
  return { vehicles: [appendActivity(updatedVehicle, context, keyHolderUid ? 'keys_taken' : 'keys_returned')] };
}

export function takeKeys(context: HandlerContext): StateChanges {
  return setKeyHolder(context, context.uid);
}

export function returnKeys(context: HandlerContext): StateChanges {
  return setKeyHolder(context, null);
}
