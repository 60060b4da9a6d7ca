import type { Settings } from '@prepline/domain';
import { inboxItemStrings } from '@/i18n/inbox';
import { getMemberName } from '@/lib/settingNames';
import type { InboxReader } from './types';

/** The name of `actorUid`, or "you" when that is `reader`. */
export function getActorName(settings: Settings, actorUid: string | null, reader: InboxReader): string {
  return actorUid === reader.uid ? inboxItemStrings.you : getMemberName(settings, actorUid);
}
