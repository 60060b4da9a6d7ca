import { startOfMinute } from 'date-fns';
import { useMemo } from 'react';
import { createTimeRecordIndex } from '@/lib/clock/createTimeRecordIndex';
import { memoiseByIdentity } from '@/lib/memoise';
import { listMemberTimesheets, listWeekDays } from '@/lib/clock/timesheets';
import { useNow } from '@/hooks/useNow';
import { useMemberServices } from '@/hooks/useServices';
import { useSettings, useVehicles, useWorkspace, useWorkspaceState } from '@/hooks/useWorkspaceState';
import { useArchivedTime } from './useArchivedTime';

/** One index a session, shared by every component that reads the records. */
const getTimeRecordIndex = memoiseByIdentity(createTimeRecordIndex);

function useRecordsByUid() {
  const getRecordsByUid = getTimeRecordIndex(useMemberServices());
  return getRecordsByUid({ clockEntries: useWorkspaceState((state) => state.clockEntries), vehicles: useVehicles() });
}

/** The records that the phone holds for `uid`, and their job time on archived vehicles in one week. */
export function useMemberTimeRecords(uid: string, weekStartDate: string) {
  const archivedTime = useArchivedTime(weekStartDate, uid);
  const records = [useRecordsByUid(), archivedTime.recordsByUid].flatMap((recordsByUid) => recordsByUid.get(uid) ?? []);
  return { records, isArchivedTimeUnavailable: archivedTime.isUnavailable };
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
