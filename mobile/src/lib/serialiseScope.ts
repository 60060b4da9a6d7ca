import type { MemberScope } from '@prepline/domain';

/** A memoisation dependency that survives a rename and a pull of the settings, which both replace the member record. */
export function serialiseScope({ uid, role, siteIds, processIds }: MemberScope): string {
  return JSON.stringify([uid, role, siteIds, processIds]);
}
