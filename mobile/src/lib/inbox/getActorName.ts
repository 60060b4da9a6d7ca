import type { MemberScope, Settings } from '@prepline/domain';
import { inboxItemStrings } from '@/i18n/inbox';
import { getMemberName } from '@/lib/settingNames';

/** The name of `actorUid`, or "you" when that is `reader`. */
export function getActorName(settings: Settings, actorUid: string | null, reader: MemberScope): string {
  return actorUid === reader.uid ? inboxItemStrings.you : getMemberName(settings, actorUid);
}
