import {
  hasActiveAdmin,
  isManager,
  listAvailableProcesses,
  type Member,
  type MemberAccess,
  type Settings,
} from '@prepline/domain';
import { commonStrings } from '@/i18n/common';
import { teamStrings } from '@/i18n/team';
import { getSiteName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';

/** A member, or the title of the section that follows. */
export type TeamListItem = Member | string;

/** Omits deleted accounts, which remain as members only so that their work history has an author. */
export function listAccountHolders(members: readonly Member[]): Member[] {
  return members.filter((member) => member.email !== null);
}

export function isLastAdmin(members: readonly Member[], uid: string): boolean {
  return !hasActiveAdmin(members.filter((member) => member.uid !== uid));
}

export function listTeamItems(members: readonly Member[], searchText: string): TeamListItem[] {
  const searchKey = searchText.trim().toLowerCase();
  const matches = listAccountHolders(members)
    .filter(({ displayName, email }) => `${displayName} ${email}`.toLowerCase().includes(searchKey))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  function createSection(isActive: boolean, formatTitle: (count: number) => string): TeamListItem[] {
    const sectionMembers = matches.filter((member) => member.active === isActive);
    return sectionMembers.length === 0 ? [] : [formatTitle(sectionMembers.length), ...sectionMembers];
  }
  return [
    ...createSection(true, teamStrings.formatActiveSection),
    ...createSection(false, teamStrings.formatDeactivatedSection),
  ];
}

export function describeSites({ siteIds }: MemberAccess, settings: Settings): string {
  return siteIds.map((siteId) => getSiteName(settings, siteId)).join(', ') || teamStrings.allSites;
}

export function describeProcesses({ processIds }: MemberAccess, settings: Settings): string {
  const processes = listAvailableProcesses(settings).filter((process) => processIds.includes(process.id));
  return processes.map((process) => process.name).join(', ') || teamStrings.noProcesses;
}

/** "Manager", or "Bodyshop, Valet · Leeds" for a process user. */
export function describeAccess(access: MemberAccess, settings: Settings): string {
  return joinDetails(
    isManager(access) ? commonStrings.roles[access.role] : describeProcesses(access, settings),
    settings.sites.length > 1 && describeSites(access, settings),
  );
}

export function getInitials(displayName: string): string {
  const [firstInitial, ...otherInitials] = displayName.split(/\s+/).map((word) => Array.from(word)[0]);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}
