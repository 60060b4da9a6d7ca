import { router } from 'expo-router';
import { Icon, ListGroup, ListRow, Row } from '@/components/ui';
import { useMemberTimesheets } from '@/hooks/clock/useTimeRecords';
import { timesheetStrings } from '@/i18n/clock';
import { joinDetails } from '@/lib/text';

export function TimesheetsLink() {
  const timesheets = useMemberTimesheets();
  const clockedInCount = timesheets.filter((timesheet) => timesheet.currentShift).length;
  const flaggedCount = timesheets.flatMap((timesheet) => timesheet.flaggedRecords).length;
  return (
    <ListGroup>
      <ListRow
        icon="team"
        title={timesheetStrings.title}
        subtitle={joinDetails(
          timesheetStrings.formatInNow(clockedInCount),
          flaggedCount > 0 && timesheetStrings.formatFlagged(flaggedCount),
        )}
        trailing={
          <Row>
            {flaggedCount > 0 && <Icon name="flag" size={18} tone="warning" />}
            <Icon name="forward" size={18} tone="secondary" />
          </Row>
        }
        onPress={() => router.navigate('/timesheets')}
      />
    </ListGroup>
  );
}
