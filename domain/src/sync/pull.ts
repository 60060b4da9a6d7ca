import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { idSchema, type Vehicle } from '../model';
import { addMs, deriveId, isManager, isVehicleSynced, type MemberScope, type VehicleScope } from '../rules';
import { CLOCK_HISTORY_DAYS } from './limits';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The workspace's change counter, and the epoch that an operator rotates after a restore. */
export interface SyncHead {
  epoch: string;
  version: number;
}

export interface PullPosition {
  /** Vehicles are complete up to and including (`vehicleVersion`, `vehicleId`). */
  vehicleVersion: number;
  vehicleId: string;
  /** Settings and clock entries are complete up to this version. */
  snapshotVersion: number;
  /** The version at the first pull. The phone never held a vehicle that left its scope at or before it. */
  baseVersion: number;
}

export interface ChangedVehicle extends VehicleScope, Pick<Vehicle, 'id' | 'status'> {
  version: number;
}

export interface PullPage {
  cursor: string;
  hasMore: boolean;
  vehicleIds: string[];
  removedVehicleIds: string[];
}

const versionSchema = z.coerce.number().pipe(z.int().min(0));
const cursorSchema = z.tuple([z.string(), versionSchema, idSchema, versionSchema, versionSchema]);

/** Changes whenever the set of records that the member may hold changes for a reason other than a write to them. */
function createScopeKey(head: SyncHead, member: MemberScope): string {
  const scope = isManager(member)
    ? 'all'
    : `${[...member.siteIds].sort().join()}/${[...member.processIds].sort().join()}`;
  return deriveId(head.epoch, `${member.uid}/${scope}`);
}

/** An unusable cursor restarts from the beginning with `isReset`. */
export function resolveCursor(
  cursor: string | undefined,
  head: SyncHead,
  member: MemberScope,
): { position: PullPosition; isReset: boolean } {
  const initialPosition = { vehicleVersion: 0, vehicleId: MAX_UUID, snapshotVersion: 0, baseVersion: head.version };
  if (cursor === undefined) return { position: initialPosition, isReset: false };

  const parsed = cursorSchema.safeParse(cursor.split('_'));
  if (!parsed.success) return { position: initialPosition, isReset: true };
  const [scopeKey, vehicleVersion, vehicleId, snapshotVersion, baseVersion] = parsed.data;
  if (scopeKey !== createScopeKey(head, member) || snapshotVersion > head.version)
    return { position: initialPosition, isReset: true };
  return { position: { vehicleVersion, vehicleId, snapshotVersion, baseVersion }, isReset: false };
}

export function isPositionCurrent(position: PullPosition, head: SyncHead): boolean {
  return position.vehicleVersion === head.version && position.vehicleId === MAX_UUID;
}

/** `changedVehicles` are those after `position` in (version, id) order; more than `pageSize` of them sets `hasMore`. */
export function createPullPage(
  changedVehicles: readonly ChangedVehicle[],
  pageSize: number,
  position: PullPosition,
  head: SyncHead,
  member: MemberScope,
): PullPage {
  const vehicles = changedVehicles.slice(0, pageSize);
  const hasMore = changedVehicles.length > pageSize;
  const last = (hasMore && vehicles.at(-1)) || { version: head.version, id: MAX_UUID };
  return {
    cursor: [createScopeKey(head, member), last.version, last.id, head.version, position.baseVersion].join('_'),
    hasMore,
    vehicleIds: vehicles.filter((vehicle) => isVehicleSynced(member, vehicle)).map((vehicle) => vehicle.id),
    removedVehicleIds: vehicles
      .filter((vehicle) => !isVehicleSynced(member, vehicle) && vehicle.version > position.baseVersion)
      .map((vehicle) => vehicle.id),
  };
}

/** Phones hold open clock entries, and those closed at or after this timestamp. */
export function getClockHistoryStart(now: string): string {
  return addMs(now, -CLOCK_HISTORY_DAYS * millisecondsInDay);
}
