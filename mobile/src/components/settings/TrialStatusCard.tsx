import { TRIAL_DAYS, type TrialPhase, type Workspace } from '@prepline/domain';
import { AppText, Badge, Card, Column, ProgressBar, Row, type BadgeProps } from '@/components/ui';
import { useTrial } from '@/hooks/account/useTrial';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { trialStrings } from '@/i18n/trial';
import { formatTime, formatTimestampDate } from '@/lib/time';

const PHASE_BADGES: Record<TrialPhase, Omit<BadgeProps, 'label'>> = {
  running: { tone: 'action', icon: 'trial' },
  ending: { tone: 'warning', icon: 'warning' },
  ended: { tone: 'warning', icon: 'lock' },
  activated: { tone: 'success', icon: 'success' },
};

function describeTrialEnd({ trialEndsAt, timeZone }: Workspace, phase: TrialPhase): string {
  if (phase === 'activated') return trialStrings.activatedDetail;
  const date = formatTimestampDate(trialEndsAt, timeZone);
  if (phase === 'ended') return trialStrings.formatPastEnd(date);
  return trialStrings.formatFutureEnd(date, formatTime(trialEndsAt, timeZone));
}

export function TrialStatusCard() {
  const workspace = useWorkspace();
  const { phase, dayCount, headline } = useTrial();
  return (
    <Card>
      <Row>
        <Badge label={trialStrings.phases[phase]} {...PHASE_BADGES[phase]} />
      </Row>
      <Column gap="none">
        <AppText variant="title">{headline}</AppText>
        <AppText tone="secondary">{describeTrialEnd(workspace, phase)}</AppText>
      </Column>
      {(phase === 'running' || phase === 'ending') && (
        <ProgressBar label={trialStrings.progressLabel} fraction={dayCount / TRIAL_DAYS} />
      )}
    </Card>
  );
}
