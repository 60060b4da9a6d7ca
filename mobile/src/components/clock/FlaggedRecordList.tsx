import { compareStrings } from '@prepline/domain';
import { useState } from 'react';
import { AppText, Button, Column, ListGroup, SectionHeader } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { correctionStrings, timesheetStrings } from '@/i18n/clock';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { describeRecord, formatPeriod, type TimeRecord } from '@/lib/clock/timeRecords';
import { TimeRecordRow } from './TimeRecordRow';

const PAGE_SIZE = 5;

export function FlaggedRecordList({ records }: { records: TimeRecord[] }) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sortedRecords = [...records].sort((first, second) => compareStrings(second.start, first.start));

  if (records.length === 0) return null;
  return (
    <Column gap="sm">
      <Column gap="none">
        <SectionHeader title={timesheetStrings.formatFlagged(records.length)} />
        <AppText variant="caption" tone="secondary">
          {timesheetStrings.flaggedHint}
        </AppText>
      </Column>
      <ListGroup>
        {sortedRecords.slice(0, visibleCount).map((record) => (
          <TimeRecordRow
            key={record.entry.id}
            record={record}
            title={getMemberName(settings, record.entry.uid)}
            subtitle={joinDetails(
              describeRecord(record),
              formatPeriod(record, timeZone, correctionStrings.stillRunning),
              record.end !== null && timesheetStrings.finishTimeUnchecked,
            )}
          />
        ))}
        {records.length > visibleCount && (
          <Button
            variant="text"
            label={timesheetStrings.showMore}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Column>
  );
}
