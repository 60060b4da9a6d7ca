import { router } from 'expo-router';
import { useState } from 'react';
import { CardList, EmptyState, SearchField } from '@/components/ui';
import { useArchivedTime } from '@/hooks/clock/useArchivedTime';
import { useWeekDays } from '@/hooks/clock/useTimeRecords';
import { timesheetStrings } from '@/i18n/clock';
import type { MemberTimesheet } from '@/lib/clock/timesheets';
import { ArchivedTimeNotice } from './ArchivedTimeNotice';
import { FlaggedRecordList } from './FlaggedRecordList';
import { MemberWeekCard } from './MemberWeekCard';
import { WeekStepper } from './WeekStepper';

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

interface TeamWeekListProps {
  timesheets: MemberTimesheet[];
  weekStartDate: string;
  onChangeWeek: (weekStartDate: string) => void;
}

export function TeamWeekList({ timesheets, weekStartDate, onChangeWeek }: TeamWeekListProps) {
  const days = useWeekDays(weekStartDate);
  const archivedTime = useArchivedTime(weekStartDate);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();

  const header = (
    <>
      {timesheets.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <SearchField label={timesheetStrings.search} value={searchText} onChangeText={setSearchText} />
      )}
      {query === '' && <FlaggedRecordList records={timesheets.flatMap((timesheet) => timesheet.flaggedRecords)} />}
      <WeekStepper weekStartDate={weekStartDate} onChange={onChangeWeek} />
      {archivedTime.isUnavailable && <ArchivedTimeNotice />}
    </>
  );
  return (
    <CardList
      header={header}
      data={timesheets.filter(({ member }) => member.displayName.toLowerCase().includes(query))}
      keyExtractor={({ member }) => member.uid}
      renderItem={({ item }) => (
        <MemberWeekCard
          timesheet={{ ...item, records: [...item.records, ...(archivedTime.recordsByUid.get(item.member.uid) ?? [])] }}
          days={days}
          onPress={() => router.navigate(`/timesheets/${item.member.uid}?week=${weekStartDate}`)}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="search" title={timesheetStrings.noResultsTitle} message={timesheetStrings.noResultsMessage} />
      }
    />
  );
}
