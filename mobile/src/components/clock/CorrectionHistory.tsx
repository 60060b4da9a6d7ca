import { ListGroup, ListRow, Sheet } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { correctionStrings } from '@/i18n/clock';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import type { CorrectionOutcome } from '@/lib/clock/timeCorrections';
import { formatPeriod } from '@/lib/clock/timeRecords';

function describeOutcome(outcome: CorrectionOutcome, timeZone: string): string {
  if (outcome.isAddition) return correctionStrings.addedShift;
  if (!outcome.hasChangedTimes) return correctionStrings.unchanged;
  const period = { start: outcome.previousStart, end: outcome.previousEnd };
  return correctionStrings.formatPrevious(formatPeriod(period, timeZone, correctionStrings.stillRunning));
}

export function CorrectionHistory({ corrections }: { corrections: CorrectionOutcome[] }) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  return (
    <ListGroup>
      {corrections.map((correction, index) => (
        <ListRow
          key={index}
          title={describeOutcome(correction, timeZone)}
          subtitle={joinDetails(
            correction.reason,
            getMemberName(settings, correction.correctedBy),
            formatDateTime(correction.correctedAt, timeZone),
          )}
        />
      ))}
    </ListGroup>
  );
}

export function CorrectionHistorySheet({ corrections }: { corrections: CorrectionOutcome[] }) {
  return (
    <Sheet title={correctionStrings.history}>
      <CorrectionHistory corrections={corrections} />
    </Sheet>
  );
}
