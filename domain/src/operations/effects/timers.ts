import type { ClockEntry, TimeEntry, Vehicle } from '../../model';
import { exceedsShiftLimit, findOpenTimer, getLater } from '../../rules';
import type { ChangeSource, HandlerContext, StateChanges } from '../types';

/** Closes the open timers that match `isAffected` at `source.timestamp`. */
export function closeTimers(
  vehicle: Vehicle,
  source: ChangeSource,
  isAffected: (entry: TimeEntry) => boolean,
): Vehicle {
  const timeEntries = vehicle.timeEntries.map((entry) =>
    entry.end === null && isAffected(entry)
      ? { ...entry, end: getLater(entry.start, source.timestamp), isEndProvisional: entry.uid !== source.uid }
      : entry,
  );
  return { ...vehicle, timeEntries };
}

/** Closes an open clock entry and pauses its owner's running job. */
export function closeShift(context: HandlerContext, entry: ClockEntry, requestedOutAt: string): StateChanges {
  const outAt = getLater(entry.inAt, requestedOutAt);
  const needsCorrection = exceedsShiftLimit(entry.inAt, getLater(outAt, context.timestamp));
  const timer = findOpenTimer(context.vehicles.values(), entry.uid);
  return {
    clockEntries: [{ ...entry, outAt, needsCorrection }],
    vehicles: timer && [closeTimers(timer.vehicle, { ...context, timestamp: outAt }, ({ uid }) => uid === entry.uid)],
  };
}
