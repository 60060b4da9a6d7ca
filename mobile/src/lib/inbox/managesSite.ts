import { isManager, type MemberScope } from '@prepline/domain';

/** A manager can open every site's records, but is prompted only about their own sites. No sites means all. */
export function managesSite(member: MemberScope, siteId: string): boolean {
  return isManager(member) && (member.siteIds.length === 0 || member.siteIds.includes(siteId));
}
