import type { NewInviteInput } from '@prepline/domain';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { RoleGate } from '@/components/shell/RoleGate';
import { AccessFields } from '@/components/team/AccessFields';
import { EmailField } from '@/components/ui';
import { useInviteActions } from '@/hooks/account/useInvites';
import { useSettingsForm } from '@/hooks/forms/useSettingsForm';
import { authStrings } from '@/i18n/auth';
import { teamStrings } from '@/i18n/team';
import { inviteFormSchema } from '@/lib/settings/memberForm';

const INITIAL_VALUES: NewInviteInput = { email: '', role: 'process_user', siteIds: [], processIds: [] };

function InviteForm() {
  const { sendInvite } = useInviteActions();
  const form = useSettingsForm({
    schema: inviteFormSchema,
    initialValues: INITIAL_VALUES,
    onSave: (input) => sendInvite(input),
  });

  return (
    <SettingsFormScreen title={teamStrings.invite} form={form} submitLabel={teamStrings.sendInvite}>
      <EmailField
        label={authStrings.email}
        placeholder={teamStrings.inviteEmailPlaceholder}
        hint={teamStrings.inviteEmailHint}
        autoComplete="off"
        returnKeyType="done"
        {...form.getTextProps('email')}
      />
      <AccessFields form={form} />
    </SettingsFormScreen>
  );
}

export function InviteScreen() {
  return (
    <RoleGate minimumRole="admin">
      <InviteForm />
    </RoleGate>
  );
}
