import { isManager } from '@prepline/domain';
import { useMemo } from 'react';
import { OptionSheet } from '@/components/ui';
import { vehicleStrings } from '@/i18n/vehicles';
import { listSiteOptions } from '@/lib/settingNames';
import { openSheet } from '@/stores/sheetStore';
import { useSiteFilterStore } from '@/stores/siteFilterStore';
import { useMember, useSettings } from './useWorkspaceState';

/** The site filter that the tabs share. It starts at the member's own sites; an empty `siteIds` means all. */
export function useSiteFilter() {
  const member = useMember();
  const settings = useSettings();
  const defaultSelection = member.siteIds.length > 1 ? 'own' : (member.siteIds[0] ?? 'all');
  const selection = useSiteFilterStore((selections) => selections[member.uid]) ?? defaultSelection;

  return useMemo(() => {
    const canSeeAllSites = isManager(member) || member.siteIds.length === 0;
    const siteOptions = listSiteOptions(settings).filter(
      ({ value }) => canSeeAllSites || member.siteIds.includes(value),
    );
    const options = [
      ...(canSeeAllSites && siteOptions.length > 1
        ? [{ value: 'all', label: vehicleStrings.allSites, siteIds: [] }]
        : []),
      ...(member.siteIds.length > 1 ? [{ value: 'own', label: vehicleStrings.ownSites, siteIds: member.siteIds }] : []),
      ...siteOptions.map((option) => ({ ...option, siteIds: [option.value] })),
    ];
    const selectedOption = options.find((option) => option.value === selection) ?? options[0];
    const selectSite = (value: string) => useSiteFilterStore.setState({ [member.uid]: value });
    const openPicker = () =>
      openSheet(<OptionSheet title={vehicleStrings.site} options={options} value={selection} onSelect={selectSite} />);
    return {
      siteIds: selectedOption?.siteIds ?? [],
      label: selectedOption?.label ?? '',
      openPicker: options.length > 1 ? openPicker : undefined,
    };
  }, [member, settings, selection]);
}
