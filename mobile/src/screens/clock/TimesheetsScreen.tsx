import { addCalendarDays, getWeekStartDate } from '@prepline/domain';
import { useState } from 'react';
import { CurrentShiftList } from '@/components/clock/CurrentShiftList';
import { TeamWeekList } from '@/components/clock/TeamWeekList';
import { TimesheetExportButton } from '@/components/exports/TimesheetExportButton';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { SegmentedControl } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useMemberTimesheets } from '@/hooks/clock/useTimeRecords';
import { timesheetStrings } from '@/i18n/clock';

function Timesheets() {
  const timesheets = useMemberTimesheets();
  const [section, setSection] = useState<'week' | 'now'>('week');
  const [weekStartDate, setWeekStartDate] = useState(getWeekStartDate(useToday()));
  const clockedInCount = timesheets.filter((timesheet) => timesheet.currentShift).length;

  const header = (
    <>
      <SyncBanner />
      <SegmentedControl
        segments={[
          { value: 'week', label: timesheetStrings.weekTab },
          { value: 'now', label: timesheetStrings.formatInNowTab(clockedInCount) },
        ]}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <StackScreen
      title={timesheetStrings.title}
      footer={
        section === 'week' && (
          <TimesheetExportButton startDate={weekStartDate} endDate={addCalendarDays(weekStartDate, 6)} />
        )
      }
      header={header}
      isScrollable={false}
    >
      {section === 'week' ? (
        <TeamWeekList timesheets={timesheets} weekStartDate={weekStartDate} onChangeWeek={setWeekStartDate} />
      ) : (
        <CurrentShiftList timesheets={timesheets} />
      )}
    </StackScreen>
  );
}

export function TimesheetsScreen() {
  return (
    <RoleGate minimumRole="manager">
      <Timesheets />
    </RoleGate>
  );
}
