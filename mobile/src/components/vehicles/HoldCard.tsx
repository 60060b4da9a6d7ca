import { actions, findOpenHold, type Vehicle } from '@prepline/domain';
import { AppText, Badge, Button, Card, Column, Row } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useVehiclePermissions } from '@/hooks/vehicles/useVehiclePermissions';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { holdStrings } from '@/i18n/holds';
import { getMemberName } from '@/lib/settingNames';
import { formatDateTime } from '@/lib/time';
import { describeChaseDate } from '@/lib/vehicles/vehicleDates';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { HoldBadge } from './HoldBadge';
import { HoldSheet } from './HoldSheet';

export function HoldCard({ vehicle }: { vehicle: Vehicle }) {
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const today = useToday();
  const submitAction = useSubmitAction();
  const { canManage } = useVehiclePermissions(vehicle);
  const hold = findOpenHold(vehicle);
  if (!hold) return null;

  async function releaseHold(holdId: string): Promise<void> {
    if (await submitAction(actions.releaseHold(vehicle.id, holdId))) showToast({ message: holdStrings.released });
  }

  return (
    <Card>
      <Row gap="xs" justify="space-between" isWrapping>
        <HoldBadge vehicle={vehicle} />
        {hold.chaseDate !== null && <Badge {...describeChaseDate(hold.chaseDate, today)} />}
      </Row>
      <Column gap="none">
        {hold.note !== null && <AppText variant="bodyStrong">{hold.note}</AppText>}
        <AppText variant="caption" tone="secondary">
          {holdStrings.formatStarted(getMemberName(settings, hold.startedBy), formatDateTime(hold.startedAt, timeZone))}
        </AppText>
      </Column>
      {canManage && (
        <Row isWrapping>
          <Button
            isFlexible
            size="standard"
            variant="secondary"
            label={holdStrings.edit}
            onPress={() => openSheet(<HoldSheet vehicle={vehicle} />)}
          />
          <Button
            isFlexible
            size="standard"
            variant="secondary"
            label={holdStrings.release}
            onPress={() => releaseHold(hold.id)}
          />
        </Row>
      )}
    </Card>
  );
}
