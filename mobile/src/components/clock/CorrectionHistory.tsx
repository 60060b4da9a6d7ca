import { ListGroup, ListRow, Sheet } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { correctionStrings } from '@/i18n/clock';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import type { CorrectionOutcome } from '@/lib/clock/timeCorrections';
import { formatPeriod } from '@/lib/clock/timeRecords';

export function CorrectionHistory({ corrections }: { corrections: CorrectionOutcome[] }) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  return (
    <ListGroup>
      {corrections.map(
        ({ previousStart: start, previousEnd: end, reason, correctedBy, correctedAt, hasChangedTimes }, index) => (
          <ListRow
            key={index}
            title={
              hasChangedTimes
                ? correctionStrings.formatPrevious(
                    formatPeriod({ start, end }, timeZone, correctionStrings.stillRunning),
                  )
                : correctionStrings.unchanged
            }
            subtitle={joinDetails(reason, getMemberName(settings, correctedBy), formatDateTime(correctedAt, timeZone))}
          />
        ),
      )}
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
