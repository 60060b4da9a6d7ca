import type { Settings } from '@prepline/domain';
import { memoiseByIdentity, memoiseLast } from '@/lib/memoise';
import type { InboxEvent, InboxItem } from './types';

const getItemSelector = memoiseLast((settings: Settings) =>
  memoiseByIdentity(({ id, kind, occurredAt, registration, describe }: InboxEvent): InboxItem => {
    const { title, detail, path } = describe(settings);
    return { id, kind, occurredAt, registration, title, detail, path };
  }),
);

/** An item keeps its identity until its event or `settings` changes. */
export function listInboxItems(events: readonly InboxEvent[], settings: Settings): InboxItem[] {
  return events.map(getItemSelector(settings));
}

export function isEventInSet({ id, legacyIds }: InboxEvent, ids: ReadonlySet<string>): boolean {
  return ids.has(id) || (legacyIds?.every((legacyId) => ids.has(legacyId)) ?? false);
}

export function getUnreadIds(events: readonly InboxEvent[], readIds: ReadonlySet<string>): Set<string> {
  return new Set(events.filter((event) => !isEventInSet(event, readIds)).map((event) => event.id));
}
