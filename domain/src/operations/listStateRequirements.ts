import { registrationSchema, timestampSchema } from '../model';
import { getEarlier } from '../rules';
import { parsePath } from './parsePath';
import type { Operation, OperationContext } from './types';

/** The subset of a workspace that `applyOperation` reads, besides the workspace record and the settings. */
export interface StateRequirements {
  /** These vehicles, and the active vehicles that share a registration with an archived one among them. */
  vehicleIds: string[];
  /** The active vehicles with these registrations. */
  registrations: string[];
  /** The active vehicles on which these processes are unfinished. */
  processIds: string[];
  /** These members' open-timer vehicles, and their clock entries that were open at or after `earliestTimestamp`. */
  uids: string[];
  clockEntryIds: string[];
  earliestTimestamp: string;
  /** A comment is checked against a vehicle's recent activity events. Other operations read only the latest. */
  needsRecentActivity: boolean;
}

export function listStateRequirements(
  operations: readonly Operation[],
  { uid, now }: OperationContext,
): StateRequirements {
  const vehicleIds = new Set<string>();
  const uids = new Set<string>();
  const registrations: string[] = [];
  const processIds: string[] = [];
  const clockEntryIds: string[] = [];
  let earliestTimestamp = now;
  let needsRecentActivity = false;

  for (const { path, payload } of operations) {
    const parsedPath = parsePath(path);
    if (!parsedPath) continue;
    const { pattern, rootId } = parsedPath;
    if (pattern.startsWith('vehicles/{id}')) vehicleIds.add(rootId);

    if (pattern === 'vehicles/{id}' && 'registration' in payload) {
      const registration = registrationSchema.safeParse(payload.registration).data;
      if (registration) registrations.push(registration);
    } else if (pattern === 'vehicles/{id}/time-entries/{id}' && 'start' in payload) {
      uids.add(uid);
      earliestTimestamp = getEarlier(earliestTimestamp, timestampSchema.safeParse(payload.start).data ?? now);
    } else if (pattern === 'vehicles/{id}/comments/{id}') {
      needsRecentActivity = true;
    } else if (pattern === 'clock-entries/{id}') {
      uids.add(uid);
      clockEntryIds.push(rootId);
    } else if (pattern === 'members/{id}') {
      uids.add(rootId);
    } else if (pattern === 'processes/{id}' && payload.archived === true) {
      processIds.push(rootId);
    }
  }
  return {
    vehicleIds: [...vehicleIds],
    registrations,
    processIds,
    uids: [...uids],
    clockEntryIds,
    earliestTimestamp,
    needsRecentActivity,
  };
}
