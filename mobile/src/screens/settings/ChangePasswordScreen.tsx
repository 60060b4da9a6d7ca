import { passwordChangeSchema } from '@prepline/domain';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackHeader } from '@/components/shell/BackHeader';
import { Banner, PasswordField, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';
import { useFocusOrder } from '@/hooks/forms/useFocusOrder';
import { useSettingsForm } from '@/hooks/forms/useSettingsForm';
import { accountStrings } from '@/i18n/account';
import { authStrings } from '@/i18n/auth';
import { commonStrings } from '@/i18n/common';
import { showToast } from '@/stores/showToast';

export function ChangePasswordScreen() {
  const { changePassword } = useAccount();
  const form = useSettingsForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    async onSave(input) {
      await changePassword(input);
      showToast({ tone: 'success', message: accountStrings.passwordChanged });
    },
  });
  const getFocusProps = useFocusOrder(2, form.submit);

  return (
    <Screen
      header={<BackHeader title={accountStrings.changePassword} />}
      footer={<SubmitButton form={form} label={commonStrings.save} />}
    >
      <PasswordField
        label={accountStrings.currentPassword}
        {...form.getTextProps('currentPassword')}
        {...getFocusProps(0)}
      />
      <NewPasswordField label={authStrings.newPassword} {...form.getTextProps('newPassword')} {...getFocusProps(1)} />
      <Banner message={authStrings.otherSessionsNotice} />
    </Screen>
  );
}
