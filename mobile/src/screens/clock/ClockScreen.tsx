import { addCalendarDays, getWeekStartDate, isManager } from '@prepline/domain';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { ShiftCard } from '@/components/clock/ShiftCard';
import { TimesheetsLink } from '@/components/clock/TimesheetsLink';
import { WeekList } from '@/components/clock/WeekList';
import { TabScreen } from '@/components/shell/TabScreen';
import { Banner, OptionSheet } from '@/components/ui';
import { useOpenClockEntry } from '@/hooks/clock/useClock';
import { useIsReadOnly, useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useMemberTimeRecords } from '@/hooks/clock/useTimeRecords';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { clockStrings, timesheetStrings } from '@/i18n/clock';
import { vehicleStrings } from '@/i18n/vehicles';
import { getDefaultSiteId, getSiteName, listSiteOptions } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatDate } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';

export function ClockScreen() {
  const today = useToday();
  const weekStartDate = getWeekStartDate(today);
  const isReadOnly = useIsReadOnly();
  const member = useMember();
  const settings = useSettings();
  const refresh = usePullToRefresh();
  const openEntry = useOpenClockEntry();
  const { records } = useMemberTimeRecords(member.uid, weekStartDate);
  const [chosenSiteId, setChosenSiteId] = useState<string>();
  const siteId = openEntry?.siteId ?? chosenSiteId ?? getDefaultSiteId(settings, member.siteIds);
  const chooseSite = () =>
    openSheet(
      <OptionSheet
        title={vehicleStrings.site}
        options={listSiteOptions(settings)}
        value={siteId}
        onSelect={setChosenSiteId}
      />,
    );

  return (
    <TabScreen
      title={clockStrings.title}
      overline={joinDetails(formatDate(today, 'EEEE d MMMM'), getSiteName(settings, siteId))}
      onOverlinePress={!openEntry && settings.sites.length > 1 ? chooseSite : undefined}
      refresh={refresh}
    >
      <ShiftCard records={records} siteId={siteId} />
      {isManager(member) && <TimesheetsLink />}
      <WeekList
        title={clockStrings.thisWeek}
        records={records}
        weekStartDate={weekStartDate}
        emptyState={
          <Banner
            icon="calendar"
            message={clockStrings.emptyWeek}
            detail={isReadOnly ? undefined : clockStrings.emptyWeekHint}
          />
        }
      />
      <WeekList
        title={timesheetStrings.lastWeek}
        records={records}
        weekStartDate={addCalendarDays(weekStartDate, -daysInWeek)}
      />
    </TabScreen>
  );
}
