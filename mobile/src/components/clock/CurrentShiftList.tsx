import { router } from 'expo-router';
import { CardList, EmptyState } from '@/components/ui';
import { timesheetStrings } from '@/i18n/clock';
import type { MemberTimesheet } from '@/lib/clock/timesheets';
import { CurrentShiftCard } from './CurrentShiftCard';

export function CurrentShiftList({ timesheets }: { timesheets: MemberTimesheet[] }) {
  return (
    <CardList
      data={timesheets.flatMap((timesheet) =>
        timesheet.currentShift ? { timesheet, shift: timesheet.currentShift } : [],
      )}
      keyExtractor={({ shift }) => shift.id}
      renderItem={({ item }) => (
        <CurrentShiftCard {...item} onPress={() => router.navigate(`/timesheets/${item.shift.uid}`)} />
      )}
      ListEmptyComponent={
        <EmptyState icon="team" title={timesheetStrings.nobodyInTitle} message={timesheetStrings.nobodyInMessage} />
      }
    />
  );
}
