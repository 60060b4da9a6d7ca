import { inviteAcceptanceSchema } from '@prepline/domain';
import { CodeField } from '@/components/auth/CodeField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackHeader } from '@/components/shell/BackHeader';
import { AppText, EmailField, Screen, TextField } from '@/components/ui';
import { useAuth } from '@/hooks/account/useAuth';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useFocusOrder } from '@/hooks/forms/useFocusOrder';
import { useForm } from '@/hooks/forms/useForm';
import { authStrings } from '@/i18n/auth';

export function AcceptInviteScreen() {
  const { acceptInvite } = useAuth();
  const form = useForm({
    schema: inviteAcceptanceSchema,
    initialValues: { code: '', email: '', displayName: '', password: '' },
    messages: { code: authStrings.codeFormatError },
    onSubmit: acceptInvite,
  });
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const getFocusProps = useFocusOrder(4, form.submit);

  return (
    <Screen
      header={<BackHeader title={authStrings.inviteTitle} />}
      footer={<SubmitButton form={form} label={authStrings.acceptInvite} />}
    >
      <AppText tone="secondary">{authStrings.inviteIntroduction}</AppText>
      <CodeField label={authStrings.inviteCode} {...form.getTextProps('code')} {...getFocusProps(0)} />
      <EmailField
        label={authStrings.email}
        placeholder={authStrings.emailPlaceholder}
        {...form.getTextProps('email')}
        {...getFocusProps(1)}
      />
      <TextField
        label={authStrings.displayName}
        autoCapitalize="words"
        autoComplete="name"
        {...form.getTextProps('displayName')}
        {...getFocusProps(2)}
      />
      <NewPasswordField label={authStrings.choosePassword} {...form.getTextProps('password')} {...getFocusProps(3)} />
    </Screen>
  );
}
