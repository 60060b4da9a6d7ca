import { getPresetPeriod, type PeriodPreset, type ReportPeriod } from '@prepline/domain';
import { reportStrings } from '@/i18n/reports';
import { formatReportPeriod } from '@/lib/reports/reportText';
import { joinDetails } from '@/lib/text';
import { useReportPeriodStore } from '@/stores/reportPeriodStore';
import { useToday } from '@/hooks/useNow';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';

/** The period and sites that reports and exports share. `preset` is null for a custom period. */
export function useReportFilter() {
  const { uid } = useMember();
  const today = useToday();
  const siteFilter = useSiteFilter();
  // Omitting a filter that selects every site saves the server a join.
  const isEverySite = useSettings().sites.length === siteFilter.siteIds.length;
  const selection = useReportPeriodStore((selections) => selections[uid]) ?? 'last8Weeks';
  const preset = typeof selection === 'string' ? selection : null;
  const period = typeof selection === 'string' ? getPresetPeriod(selection, today) : selection;

  return {
    filter: { ...period, siteIds: isEverySite ? [] : siteFilter.siteIds },
    preset,
    label: joinDetails(
      siteFilter.label,
      preset ? reportStrings.presets[preset].toLowerCase() : formatReportPeriod(period),
    ),
    selectPeriod: (value: PeriodPreset | ReportPeriod) => useReportPeriodStore.setState({ [uid]: value }),
  };
}
