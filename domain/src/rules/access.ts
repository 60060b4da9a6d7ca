import type { ClockEntry, Job, Member, Settings, Vehicle } from '../model';

export type MemberScope = Pick<Member, 'uid' | 'role' | 'siteIds' | 'processIds'>;
export type VehicleScope = Pick<Vehicle, 'siteId'> & { jobs: Pick<Job, 'processId'>[] };

export function isAdmin(member: Pick<Member, 'role'>): boolean {
  return member.role === 'admin';
}

/** Admins have every manager permission. */
export function isManager(member: Pick<Member, 'role'>): boolean {
  return member.role !== 'process_user';
}

export function canChangeJobsIn(member: MemberScope, processId: string): boolean {
  return isManager(member) || member.processIds.includes(processId);
}

export function canViewVehicle(member: MemberScope, vehicle: VehicleScope): boolean {
  if (isManager(member)) return true;
  const isAtMemberSite = member.siteIds.length === 0 || member.siteIds.includes(vehicle.siteId);
  return isAtMemberSite && vehicle.jobs.some((job) => member.processIds.includes(job.processId));
}

/** Archived vehicles stay viewable online but leave the phones. */
export function isVehicleSynced(member: MemberScope, vehicle: VehicleScope & Pick<Vehicle, 'status'>): boolean {
  return vehicle.status !== 'archived' && canViewVehicle(member, vehicle);
}

export function canViewClockEntry(member: MemberScope, entry: Pick<ClockEntry, 'uid'>): boolean {
  return isManager(member) || entry.uid === member.uid;
}

export function redactSettings(member: MemberScope, settings: Settings): Settings {
  if (isManager(member)) return settings;
  const members = settings.members.map((other) => (other.uid === member.uid ? other : { ...other, email: null }));
  return { ...settings, members };
}

export function hasActiveAdmin(members: readonly Member[]): boolean {
  return members.some((member) => member.active && isAdmin(member));
}
