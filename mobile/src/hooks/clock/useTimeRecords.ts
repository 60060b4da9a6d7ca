import { startOfMinute } from 'date-fns';
import { useMemo } from 'react';
import { createTimeRecordIndex } from '@/lib/clock/createTimeRecordIndex';
import { memoiseByIdentity } from '@/lib/memoise';
import type { TimeRecord } from '@/lib/clock/timeRecords';
import { listMemberTimesheets, listWeekDays } from '@/lib/clock/timesheets';
import { useNow } from '@/hooks/useNow';
import { useMemberServices } from '@/hooks/useServices';
import { useSettings, useVehicles, useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';

/** One index a session, shared by every component that reads the records. */
const getTimeRecordIndex = memoiseByIdentity(createTimeRecordIndex);

function useRecordsByUid() {
  const getRecordsByUid = getTimeRecordIndex(useMemberServices());
  return getRecordsByUid({ clockEntries: useWorkspaceState((state) => state.clockEntries), vehicles: useVehicles() });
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
