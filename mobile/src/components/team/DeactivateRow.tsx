import { actions, type Member } from '@prepline/domain';
import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { teamStrings } from '@/i18n/team';
import { openSheet } from '@/stores/sheetStore';

export function DeactivateRow({ member }: { member: Member }) {
  const submitAction = useSubmitAction();

  function confirmDeactivation(): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={teamStrings.formatDeactivateTitle(member.displayName)}
        message={teamStrings.deactivateMessage}
        confirmLabel={teamStrings.deactivate}
        onConfirm={() => submitAction(actions.updateMember(member.uid, { active: false }))}
      />,
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="cancelled"
        tone="danger"
        title={teamStrings.deactivate}
        subtitle={teamStrings.deactivateDescription}
        trailing={null}
        onPress={confirmDeactivation}
      />
    </ListGroup>
  );
}
