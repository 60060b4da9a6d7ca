import { ListRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useIsReadOnly, useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import { describeCorrections, listCorrectionOutcomes } from '@/lib/clock/timeCorrections';
import { isRecordFlagged, type TimeRecord } from '@/lib/clock/timeRecords';
import { openSheet } from '@/stores/sheetStore';
import { CorrectionHistorySheet } from './CorrectionHistory';
import { CorrectionSheet } from './CorrectionSheet';
import { FlaggedBadge } from './FlaggedBadge';

interface TimeRecordRowProps {
  record: TimeRecord;
  title: string;
  subtitle: string;
  icon?: IconName;
  /** Not shown for a flagged record. */
  durationMs?: number;
}

/** Opens the correction form when the record can be corrected, and otherwise its corrections. */
export function TimeRecordRow({ record, subtitle, durationMs = 0, ...rowProps }: TimeRecordRowProps) {
  const isManager = useIsManager();
  const isReadOnly = useIsReadOnly();
  const isFlagged = isRecordFlagged(record, useNow(null));
  const corrections = listCorrectionOutcomes(record);
  const isArchived = record.kind === 'job' && record.vehicle.status === 'archived';
  const canCorrect = isManager && !isReadOnly && !isArchived;
  const isPressable = canCorrect || corrections.length > 0;
  const openRecord = () =>
    openSheet(canCorrect ? <CorrectionSheet record={record} /> : <CorrectionHistorySheet corrections={corrections} />);

  return (
    <ListRow
      {...rowProps}
      {...(isFlagged ? { badge: <FlaggedBadge /> } : { value: formatDuration(durationMs) })}
      subtitle={joinDetails(subtitle, describeCorrections(corrections))}
      onPress={isPressable ? openRecord : undefined}
    />
  );
}
