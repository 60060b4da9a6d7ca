import { signUpSchema } from '@prepline/domain';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackHeader } from '@/components/shell/BackHeader';
import { Banner, EmailField, Screen, SectionHeader, TextField } from '@/components/ui';
import { useAuth } from '@/hooks/account/useAuth';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useFocusOrder } from '@/hooks/forms/useFocusOrder';
import { useForm } from '@/hooks/forms/useForm';
import { authStrings } from '@/i18n/auth';

const INITIAL_VALUES = { workspaceName: '', siteName: '', displayName: '', email: '', password: '' };

export function CreateWorkspaceScreen() {
  const { createWorkspace } = useAuth();
  const form = useForm({ schema: signUpSchema, initialValues: INITIAL_VALUES, onSubmit: createWorkspace });
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  const getFocusProps = useFocusOrder(5, form.submit);
  const footer = <SubmitButton form={form} label={authStrings.createWorkspace} />;

  return (
    <Screen header={<BackHeader title={authStrings.createWorkspaceLink} />} footer={footer}>
      <Banner tone="action" icon="trial" message={authStrings.trialOffer} />
      <SectionHeader title={authStrings.dealershipSection} />
      <TextField
        label={authStrings.workspaceName}
        autoCapitalize="words"
        autoComplete="organization"
        {...form.getTextProps('workspaceName')}
        {...getFocusProps(0)}
      />
      <TextField
        label={authStrings.siteName}
        hint={authStrings.siteNameHint}
        autoCapitalize="words"
        {...form.getTextProps('siteName')}
        {...getFocusProps(1)}
      />
      <SectionHeader title={authStrings.accountSection} />
      <TextField
        label={authStrings.displayName}
        autoCapitalize="words"
        autoComplete="name"
        {...form.getTextProps('displayName')}
        {...getFocusProps(2)}
      />
      <EmailField
        label={authStrings.email}
        placeholder={authStrings.emailPlaceholder}
        {...form.getTextProps('email')}
        {...getFocusProps(3)}
      />
      <NewPasswordField label={authStrings.password} {...form.getTextProps('password')} {...getFocusProps(4)} />
    </Screen>
  );
}
