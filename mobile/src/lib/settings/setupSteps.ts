import type { Settings } from '@prepline/domain';

export type SetupStep = ReturnType<typeof listSetupSteps>[number];

export function listSetupSteps({ members, priceEntries, sites }: Settings, hasVehicles: boolean) {
  const sitePath = sites.length === 1 ? `/settings/sites/${sites[0]?.id}` : '/settings/sites';
  const hasColleagues = members.length > 1;
  const teamPath = hasColleagues ? '/settings/team' : '/settings/team/invite';
  return [
    { id: 'vehicle', icon: 'vehicle', path: '/check-in', isDone: hasVehicles },
    { id: 'team', icon: 'team', path: teamPath, isDone: hasColleagues },
    { id: 'prices', icon: 'price', path: '/settings/prices', isDone: priceEntries.some((entry) => !entry.isExample) },
    { id: 'sitePosition', icon: 'map', path: sitePath, isDone: sites.some((site) => site.lat !== null) },
  ] as const;
}
