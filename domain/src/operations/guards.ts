import type { Job, Member, Process, Vehicle } from '../model';
import { canChangeJobsIn, canViewVehicle, isAdmin, isManager, listAvailableProcesses } from '../rules';
import { RejectionError } from './rejections';
import type { HandlerContext } from './types';

export function requireManager({ member }: HandlerContext): void {
  if (!isManager(member))
    throw new RejectionError('forbidden', `role must be admin or manager, received ${member.role}`);
}

export function requireAdmin({ member }: HandlerContext): void {
  if (!isAdmin(member)) throw new RejectionError('forbidden', `role must be admin, received ${member.role}`);
}

export function requireProcessAccess({ member }: HandlerContext, processId: string): void {
  if (!canChangeJobsIn(member, processId))
    throw new RejectionError('forbidden', `processId ${processId} is not in the member's processIds`);
}

export function requireRecord<T extends { id: string }>(records: readonly T[], id: string, parameterName: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RejectionError('not_found', `${parameterName} ${id} does not exist`);
  return record;
}

export function requireMember({ settings }: HandlerContext, uid: string): Member {
  const member = settings.members.find((candidate) => candidate.uid === uid);
  if (!member) throw new RejectionError('not_found', `uid ${uid} does not exist`);
  return member;
}

export function requireAvailableProcess({ settings }: HandlerContext, processId: string): Process {
  return requireRecord(listAvailableProcesses(settings), processId, 'unarchived processId');
}

/** The vehicle in the path, without access checks. */
export function requireVehicle({ vehicles, rootId }: HandlerContext): Vehicle {
  const vehicle = vehicles.get(rootId);
  if (!vehicle) throw new RejectionError('not_found', `vehicleId ${rootId} does not exist`);
  return vehicle;
}

export function requireVisibleVehicle(context: HandlerContext): Vehicle {
  const vehicle = requireVehicle(context);
  if (!canViewVehicle(context.member, vehicle))
    throw new RejectionError('forbidden', `vehicleId ${vehicle.id} is outside the member's scope`);
  return vehicle;
}

export function requireWritableVehicle(context: HandlerContext): Vehicle {
  const vehicle = requireVisibleVehicle(context);
  if (vehicle.status === 'archived')
    throw new RejectionError('vehicle_archived', `vehicleId ${vehicle.id} is archived`);
  return vehicle;
}

export function requireWritableJob(context: HandlerContext): { vehicle: Vehicle; job: Job } {
  const vehicle = requireWritableVehicle(context);
  const job = requireRecord(vehicle.jobs, context.recordId, 'jobId');
  requireProcessAccess(context, job.processId);
  return { vehicle, job };
}
