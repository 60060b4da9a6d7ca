import { actions } from '@prepline/domain';
import { router } from 'expo-router';
import { AppText, Banner, Button, Card, Column, Row } from '@/components/ui';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { useMemberServices } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useWorkspaceState } from '@/hooks/useWorkspaceState';
import { syncStrings } from '@/i18n/sync';
import { describeOperations } from '@/lib/sync/describeOperations';
import { pickMissingDetails } from '@/lib/sync/pickMissingDetails';
import { formatDateTime } from '@/lib/time';
import { redirectDependants, type RejectedGroup } from '@/services/sync/rejectedGroups';
import { showStorageFailure } from '@/stores/showStorageFailure';
import { RetryOrDiscardButtons } from './RetryOrDiscardButtons';

const REDIRECT_LABELS: Record<string, string> = {
  duplicate_registration: syncStrings.addToExistingVehicle,
  already_clocked_in: syncStrings.applyToExistingShift,
};

export function RejectedGroupCard({ group }: { group: RejectedGroup }) {
  const { replica } = useMemberServices();
  const submitAction = useSubmitAction();
  const state = useWorkspaceState((view) => view);
  const { cause, dependants, rejection } = group;
  const { existingId } = rejection;
  const entries = [cause, ...dependants];
  const existingVehicle = existingId ? state.vehicles.get(existingId) : undefined;
  const missingDetails =
    existingVehicle &&
    pickMissingDetails(
      cause.operation,
      dependants.map(({ operation }) => operation),
      existingVehicle,
    );
  const redirectLabel = dependants.length > 0 || missingDetails ? REDIRECT_LABELS[rejection.code] : undefined;

  async function applyToExistingRecord(recordId: string): Promise<void> {
    if (missingDetails && !(await submitAction(actions.updateVehicle(recordId, missingDetails)))) return;
    await replica.resend(redirectDependants(group, recordId));
    await replica.discard([cause]);
  }

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        {cause.registration && <NumberPlate registration={cause.registration} />}
        <AppText variant="caption" tone="secondary">
          {formatDateTime(cause.operation.createdAt, state.workspace.timeZone)}
        </AppText>
      </Row>
      <AppText variant="subheading" selectable>
        {describeOperations([cause.operation], state)}
      </AppText>
      <Banner tone="warning" message={syncStrings.describeRejection(rejection.code)} />
      {dependants.length > 0 && (
        <Column gap="none">
          <AppText variant="captionStrong">{syncStrings.formatDependants(dependants.length)}</AppText>
          {dependants.map((entry) => (
            <AppText key={entry.sequence} variant="caption" tone="secondary" numberOfLines={2}>
              {describeOperations([entry.operation], state)}
            </AppText>
          ))}
        </Column>
      )}
      {existingId && redirectLabel && (
        <Button
          label={redirectLabel}
          size="standard"
          onPress={() => applyToExistingRecord(existingId).catch(showStorageFailure)}
        />
      )}
      {rejection.code === 'duplicate_registration' && !redirectLabel && (
        <Button
          label={syncStrings.openExistingVehicle}
          size="standard"
          onPress={() => router.navigate(`/vehicles/${existingId}`)}
        />
      )}
      <RetryOrDiscardButtons
        discardTitle={syncStrings.discardTitle}
        discardMessage={syncStrings.formatDiscardMessage(entries.length)}
        onRetry={() => replica.resend(entries)}
        onDiscard={() => replica.discard(entries)}
      />
    </Card>
  );
}
