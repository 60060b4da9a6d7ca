import { isManager } from '@prepline/domain';
import type { InboxReader } from './types';

/** A manager can open every site's records, but is prompted only about their own sites. No sites means all. */
export function managesSite(member: InboxReader, siteId: string): boolean {
  return isManager(member) && (member.siteIds.length === 0 || member.siteIds.includes(siteId));
}
