import { actions, type Vehicle } from '@prepline/domain';
import { AppText, Badge, Button, Card, Icon, Row } from '@/components/ui';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { keyStrings } from '@/i18n/vehicles';
import { getMemberName } from '@/lib/settingNames';

function useKeyHolderLabel({ keyHolderUid }: Vehicle): string {
  const settings = useSettings();
  const { uid } = useMember();
  if (keyHolderUid === null) return keyStrings.available;
  return keyHolderUid === uid
    ? keyStrings.heldByMember
    : keyStrings.formatHolder(getMemberName(settings, keyHolderUid));
}

export function KeyHolderBadge({ vehicle }: { vehicle: Vehicle }) {
  const label = useKeyHolderLabel(vehicle);
  return vehicle.keyHolderUid === null ? null : <Badge tone="action" icon="key" label={label} />;
}

export function KeyHolderCard({ vehicle }: { vehicle: Vehicle }) {
  const { uid } = useMember();
  const submitAction = useSubmitAction();
  const label = useKeyHolderLabel(vehicle);
  const isInert = useRepeatGuard(vehicle.keyHolderUid ?? undefined);
  const buttonProps = { isInert, isFlexible: true, size: 'standard', variant: 'secondary' } as const;

  return (
    <Card>
      <Row>
        <Icon name="key" tone="action" />
        <AppText variant="bodyStrong" isFlexible>
          {label}
        </AppText>
      </Row>
      <Row isWrapping>
        {vehicle.keyHolderUid !== uid && (
          <Button {...buttonProps} label={keyStrings.take} onPress={() => submitAction(actions.takeKeys(vehicle.id))} />
        )}
        {vehicle.keyHolderUid !== null && (
          <Button
            {...buttonProps}
            label={keyStrings.return}
            onPress={() => submitAction(actions.returnKeys(vehicle.id))}
          />
        )}
      </Row>
    </Card>
  );
}
