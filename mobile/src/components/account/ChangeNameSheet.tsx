import { actions, memberSchema } from '@prepline/domain';
import { Button, Sheet, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember } from '@/hooks/useWorkspaceState';
import { accountStrings } from '@/i18n/account';
import { authStrings } from '@/i18n/auth';
import { commonStrings } from '@/i18n/common';
import { closeSheet } from '@/stores/sheetStore';

const nameFormSchema = memberSchema.pick({ displayName: true });

export function ChangeNameSheet() {
  const { uid, displayName } = useMember();
  const submitAction = useSubmitAction();
  const form = useForm({
    schema: nameFormSchema,
    initialValues: { displayName },
    async onSubmit(fields) {
      if (await submitAction(actions.updateMember(uid, fields))) closeSheet();
    },
  });

  return (
    <Sheet
      title={accountStrings.changeName}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <TextField
        label={authStrings.displayName}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.getTextProps('displayName')}
      />
    </Sheet>
  );
}
