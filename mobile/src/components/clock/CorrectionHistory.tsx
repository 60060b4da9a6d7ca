import type { TimeCorrection } from '@prepline/domain';
import { ListGroup, ListRow, Sheet } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { correctionStrings } from '@/i18n/clock';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { formatPeriod } from '@/lib/clock/timeRecords';

export function CorrectionHistory({ corrections }: { corrections: TimeCorrection[] }) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  return (
    <ListGroup>
      {corrections.map(({ previousStart: start, previousEnd: end, reason, correctedBy, correctedAt }, index) => (
        <ListRow
          key={index}
          title={correctionStrings.formatPrevious(
            formatPeriod({ start, end }, timeZone, correctionStrings.stillRunning),
          )}
          subtitle={joinDetails(reason, getMemberName(settings, correctedBy), formatDateTime(correctedAt, timeZone))}
        />
      ))}
    </ListGroup>
  );
}

export function CorrectionHistorySheet({ corrections }: { corrections: TimeCorrection[] }) {
  return (
    <Sheet title={correctionStrings.history}>
      <CorrectionHistory corrections={corrections} />
    </Sheet>
  );
}
