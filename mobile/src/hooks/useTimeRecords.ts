import { startOfMinute } from 'date-fns';
import { useMemo } from 'react';
import { groupRecordsByUid, type TimeRecord } from '@/lib/timeRecords';
import { listMemberTimesheets, listWeekDays } from '@/lib/timesheets';
import { useNow } from './useNow';
import { useSettings, useVehicles, useWorkspace, useWorkspaceState } from './useWorkspaceState';

function useRecordsByUid() {
  const clockEntries = useWorkspaceState((state) => state.clockEntries);
  const vehicles = useVehicles();
  return useMemo(() => groupRecordsByUid(clockEntries.values(), vehicles.values()), [clockEntries, vehicles]);
}

export function useMemberTimeRecords(uid: string): TimeRecord[] {
  return useRecordsByUid().get(uid) ?? [];
}

/** Scans every record of the workspace, so it runs on a change or once a minute, and not on each render. */
export function useMemberTimesheets() {
  const { members } = useSettings();
  const recordsByUid = useRecordsByUid();
  const currentMinute = startOfMinute(useNow()).toISOString();
  return useMemo(
    () => listMemberTimesheets(members, recordsByUid, currentMinute),
    [members, recordsByUid, currentMinute],
  );
}

export function useWeekDays(weekStartDate: string) {
  const { timeZone } = useWorkspace();
  return useMemo(() => listWeekDays(weekStartDate, timeZone), [weekStartDate, timeZone]);
}
