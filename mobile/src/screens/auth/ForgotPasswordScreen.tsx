import { resetCodeRequestSchema } from '@prepline/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackHeader } from '@/components/shell/BackHeader';
import { AppText, Button, EmailField, Screen } from '@/components/ui';
import { useAuth } from '@/hooks/account/useAuth';
import { useForm } from '@/hooks/forms/useForm';
import { authStrings } from '@/i18n/auth';

function openResetScreen(email: string): void {
  router.navigate({ pathname: '/reset-password', params: { email } });
}

export function ForgotPasswordScreen() {
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const { requestResetCode } = useAuth();
  const form = useForm({
    schema: resetCodeRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestResetCode(email);
      openResetScreen(email);
    },
  });
  const validEmail = resetCodeRequestSchema.safeParse(form.values).data?.email;

  return (
    <Screen
      header={<BackHeader title={authStrings.forgotPasswordTitle} />}
      footer={<SubmitButton form={form} label={authStrings.sendCode} />}
    >
      <AppText tone="secondary">{authStrings.forgotPasswordIntroduction}</AppText>
      <EmailField
        label={authStrings.email}
        placeholder={authStrings.emailPlaceholder}
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...form.getTextProps('email')}
      />
      {/* The system can terminate the app while the user reads the email. */}
      {validEmail && (
        <Button label={authStrings.enterExistingCode} variant="text" onPress={() => openResetScreen(validEmail)} />
      )}
    </Screen>
  );
}
