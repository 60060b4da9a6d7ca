import { TrialStatusCard } from '@/components/settings/TrialStatusCard';
import { BackHeader } from '@/components/shell/BackHeader';
import { RoleGate } from '@/components/shell/RoleGate';
import { AppText, Card, Column, Divider, Field, ListGroup, ListRow, Screen, SectionHeader } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/useNow';
import { useMember, useWorkspace } from '@/hooks/useWorkspaceState';
import { trialStrings } from '@/i18n/trial';

function ActivationInstructions() {
  const { email } = useMember();
  return (
    <Column gap="sm">
      <SectionHeader title={trialStrings.continueSection} />
      <Card>
        <AppText>{trialStrings.continueMessage}</AppText>
        <Divider />
        <Field label={trialStrings.adminEmail}>
          <AppText variant="bodyStrong" selectable>
            {email}
          </AppText>
        </Field>
      </Card>
    </Column>
  );
}

function ReadOnlyExplanation() {
  return (
    <ListGroup title={useIsReadOnly() ? trialStrings.readOnlySection : trialStrings.futureReadOnlySection}>
      <ListRow icon="cancelled" title={trialStrings.writesBlocked} subtitle={trialStrings.writesBlockedDetail} />
      <ListRow icon="show" title={trialStrings.dataRetained} subtitle={trialStrings.dataRetainedDetail} />
      <ListRow icon="synced" title={trialStrings.offlineGrace} subtitle={trialStrings.offlineGraceDetail} />
    </ListGroup>
  );
}

export function TrialScreen() {
  const isActivated = useWorkspace().status === 'active';
  return (
    <RoleGate minimumRole="admin">
      <Screen header={<BackHeader title={trialStrings.title} />}>
        <TrialStatusCard />
        {!isActivated && <ActivationInstructions />}
        {!isActivated && <ReadOnlyExplanation />}
      </Screen>
    </RoleGate>
  );
}
