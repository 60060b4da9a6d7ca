import { actions, isAdmin, type Member } from '@prepline/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { navigateBack } from '@/components/shell/BackHeader';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { UnavailableScreen } from '@/components/shell/UnavailableScreen';
import { AccessDetails } from '@/components/team/AccessDetails';
import { AccessFields } from '@/components/team/AccessFields';
import { DeactivateRow } from '@/components/team/DeactivateRow';
import { MemberCard } from '@/components/team/MemberCard';
import { Banner, Button, TextField } from '@/components/ui';
import { useSettingsForm } from '@/hooks/forms/useSettingsForm';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { teamStrings } from '@/i18n/team';
import { memberFormSchema } from '@/lib/settings/memberForm';
import { listAccountHolders } from '@/lib/settings/team';

function MemberForm({ member }: { member: Member }) {
  const isCurrentMember = useMember().uid === member.uid;
  const submitAction = useSubmitAction();
  const form = useSettingsForm({
    schema: memberFormSchema,
    initialValues: member,
    onSave: (_fields, changedFields) => submitAction(actions.updateMember(member.uid, changedFields)),
    // An admin who demotes themselves can no longer open the team screen behind this one.
    closeScreen: (fields) => (isCurrentMember && !isAdmin(fields) ? router.dismissTo('/settings') : navigateBack()),
  });

  return (
    <SettingsFormScreen title={teamStrings.memberTitle} form={form}>
      <MemberCard member={member} />
      <TextField
        label={teamStrings.name}
        autoCapitalize="words"
        returnKeyType="done"
        {...form.getTextProps('displayName')}
      />
      <AccessFields form={form} />
      {!isCurrentMember && <DeactivateRow member={member} />}
    </SettingsFormScreen>
  );
}

function MemberContent() {
  const { uid } = useLocalSearchParams<{ uid: string }>();
  const member = listAccountHolders(useSettings().members).find((candidate) => candidate.uid === uid);
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();

  if (!member)
    return (
      <UnavailableScreen
        icon="team"
        title={teamStrings.memberMissingTitle}
        message={teamStrings.memberMissingMessage}
      />
    );
  if (member.active && !isReadOnly) return <MemberForm member={member} />;
  const reactivateMember = () => submitAction(actions.updateMember(uid, { active: true }));
  return (
    <StackScreen
      title={teamStrings.memberTitle}
      footer={!isReadOnly && <Button label={teamStrings.reactivate} onPress={reactivateMember} />}
    >
      <MemberCard member={member} />
      {!member.active && (
        <Banner
          icon="cancelled"
          message={teamStrings.formatDeactivated(member.displayName)}
          detail={teamStrings.deactivatedDetail}
        />
      )}
      <AccessDetails access={member} />
    </StackScreen>
  );
}

export function MemberScreen() {
  return (
    <RoleGate minimumRole="admin">
      <MemberContent />
    </RoleGate>
  );
}
