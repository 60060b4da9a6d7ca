import { actions, memberSchema } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/ui';
import { useMember } from '@/hooks/useWorkspaceState';
import { accountStrings } from '@/i18n/account';
import { authStrings } from '@/i18n/auth';

const nameFormSchema = memberSchema.pick({ displayName: true });

export function ChangeNameSheet() {
  const { uid, displayName } = useMember();
  return (
    <FormSheet
      title={accountStrings.changeName}
      schema={nameFormSchema}
      initialValues={{ displayName }}
      createSaveAction={(fields) => actions.updateMember(uid, fields)}
    >
      {(form) => (
        <TextField
          label={authStrings.displayName}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={form.submit}
          {...form.getTextProps('displayName')}
        />
      )}
    </FormSheet>
  );
}
