import { resetCodeRequestSchema } from '@prepline/domain';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useAuth } from '@/hooks/account/useAuth';
import { useForm } from '@/hooks/forms/useForm';
import { authStrings } from '@/i18n/auth';
import { showToast } from '@/stores/showToast';

export function ResendCodeButton({ email }: { email: string }) {
  const { requestResetCode } = useAuth();
  const form = useForm({
    schema: resetCodeRequestSchema,
    initialValues: { email },
    async onSubmit() {
      await requestResetCode(email);
      showToast({ tone: 'success', message: authStrings.codeResent });
    },
  });
  return <SubmitButton form={form} label={authStrings.resendCode} variant="text" />;
}
