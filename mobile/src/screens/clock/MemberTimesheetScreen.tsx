import { addCalendarDays, getEarlier, getWeekStartDate } from '@prepline/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { AddShiftSheet } from '@/components/clock/AddShiftSheet';
import { MemberWeek } from '@/components/clock/MemberWeek';
import { WeekStepper } from '@/components/clock/WeekStepper';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui';
import { useIsReadOnly, useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/sync/usePullToRefresh';
import { useSettings } from '@/hooks/useWorkspaceState';
import { addShiftStrings, timesheetStrings } from '@/i18n/clock';
import { listWeekStartDates } from '@/lib/clock/timesheets';
import { openSheet } from '@/stores/sheetStore';

function MemberTimesheet() {
  const { uid, week } = useLocalSearchParams<{ uid: string; week?: string }>();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const refresh = usePullToRefresh();
  const member = useSettings().members.find((candidate) => candidate.uid === uid);
  const weekStartDate = listWeekStartDates(today).find((date) => date === week) ?? getWeekStartDate(today);

  if (!member)
    return (
      <UnavailableScreen
        icon="person"
        title={timesheetStrings.missingTitle}
        message={timesheetStrings.missingMessage}
      />
    );

  const openAddShift = () =>
    openSheet(
      <AddShiftSheet
        member={member}
        defaultDate={getEarlier(addCalendarDays(today, -1), addCalendarDays(weekStartDate, 6))}
        onAdded={(date) => router.setParams({ week: getWeekStartDate(date) })}
      />,
    );
  const footer = !isReadOnly && (
    <Button variant="secondary" icon="add" label={addShiftStrings.title} onPress={openAddShift} />
  );
  return (
    <StackScreen title={member.displayName} header={<SyncBanner />} footer={footer} refresh={refresh}>
      <WeekStepper weekStartDate={weekStartDate} onChange={(date) => router.setParams({ week: date })} />
      <MemberWeek uid={uid} weekStartDate={weekStartDate} />
    </StackScreen>
  );
}

export function MemberTimesheetScreen() {
  return (
    <RoleGate minimumRole="manager">
      <MemberTimesheet />
    </RoleGate>
  );
}
