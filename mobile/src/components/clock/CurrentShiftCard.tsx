import type { ClockEntry } from '@prepline/domain';
import { AppText, Badge, Card, Column, Icon, Row } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { timesheetStrings } from '@/i18n/clock';
import { getSiteName } from '@/lib/settingNames';
import { formatTime } from '@/lib/time';
import { describeRecord } from '@/lib/clock/timeRecords';
import type { MemberTimesheet } from '@/lib/clock/timesheets';

interface CurrentShiftCardProps {
  timesheet: MemberTimesheet;
  shift: ClockEntry;
  onPress: () => void;
}

export function CurrentShiftCard({ timesheet: { member, runningTimer }, shift, onPress }: CurrentShiftCardProps) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const jobTone = runningTimer ? 'action' : 'secondary';
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <AppText variant="subheading" numberOfLines={2}>
            {member.displayName}
          </AppText>
          <Badge tone="success" label={timesheetStrings.formatInSince(formatTime(shift.inAt, timeZone))} />
        </Row>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {getSiteName(settings, shift.siteId)}
        </AppText>
      </Column>
      <Row>
        <Icon name="timer" size={18} tone={jobTone} />
        <AppText variant="label" tone={jobTone} isFlexible>
          {runningTimer ? describeRecord(runningTimer) : timesheetStrings.noRunningJob}
        </AppText>
      </Row>
    </Card>
  );
}
