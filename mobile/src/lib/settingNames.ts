import { findProcess, type Settings } from '@prepline/domain';
import { commonStrings } from '@/i18n/common';

export function getMemberName(settings: Settings, uid: string | null): string {
  return settings.members.find((member) => member.uid === uid)?.displayName ?? commonStrings.unknownPerson;
}

export function getSiteName(settings: Settings, siteId: string): string {
  return settings.sites.find((site) => site.id === siteId)?.name ?? '';
}

export function getProcessName(settings: Settings, processId: string): string {
  return findProcess(settings, processId)?.name ?? '';
}

export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => first.name.localeCompare(second.name));
}

export function listSiteOptions(settings: Settings) {
  return sortByName(settings.sites).map((site) => ({ value: site.id, label: site.name }));
}

/** The member's first site, or the workspace's first when they have none. */
export function getDefaultSiteId(settings: Settings, siteIds: readonly string[]): string {
  return siteIds[0] ?? listSiteOptions(settings)[0]?.value ?? '';
}
