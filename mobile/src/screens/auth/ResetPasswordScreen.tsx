import { emailSchema, passwordResetSchema } from '@prepline/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { CodeField } from '@/components/auth/CodeField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackHeader } from '@/components/shell/BackHeader';
import { AppText, Banner, Screen } from '@/components/ui';
import { useAuth } from '@/hooks/account/useAuth';
import { useFocusOrder } from '@/hooks/forms/useFocusOrder';
import { useForm } from '@/hooks/forms/useForm';
import { authStrings } from '@/i18n/auth';
import { insertEmailBreaks } from '@/lib/text';

function ResetPasswordForm({ email }: { email: string }) {
  const { resetPassword } = useAuth();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email, code: '', password: '' },
    messages: { code: authStrings.codeFormatError },
    onSubmit: resetPassword,
  });
  const getFocusProps = useFocusOrder(2, form.submit);

  return (
    <Screen
      header={<BackHeader title={authStrings.resetTitle} />}
      footer={<SubmitButton form={form} label={authStrings.resetPassword} />}
    >
      <AppText tone="secondary">{authStrings.formatCodeSent(insertEmailBreaks(email))}</AppText>
      <CodeField label={authStrings.resetCode} {...form.getTextProps('code')} {...getFocusProps(0)} />
      <NewPasswordField label={authStrings.newPassword} {...form.getTextProps('password')} {...getFocusProps(1)} />
      <Banner message={authStrings.otherSessionsNotice} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}

export function ResetPasswordScreen() {
  const email = emailSchema.safeParse(useLocalSearchParams().email).data;
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}
