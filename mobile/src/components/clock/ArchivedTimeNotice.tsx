import { AppText } from '@/components/ui';
import { timesheetStrings } from '@/i18n/clock';

export function ArchivedTimeNotice() {
  return (
    <AppText variant="caption" tone="secondary">
      {timesheetStrings.archivedTimeUnavailable}
    </AppText>
  );
}
