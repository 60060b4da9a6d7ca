import { loginSchema } from '@prepline/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@/components/auth/BrandMark';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { AppText, Banner, Button, Card, Column, EmailField, PasswordField, Screen } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAuth } from '@/hooks/account/useAuth';
import { getLastEmail } from '@/hooks/account/useLastEmail';
import { useFocusOrder } from '@/hooks/forms/useFocusOrder';
import { useForm } from '@/hooks/forms/useForm';
import { useAdapters, useSession } from '@/hooks/useServices';
import { authStrings } from '@/i18n/auth';
import { commonStrings } from '@/i18n/common';

export function SignInScreen() {
  const session = useSession();
  const wasExpired = session.status === 'signed_out' && session.wasExpired;
  const { sharing } = useAdapters();
  const { signIn } = useAuth();
  const form = useForm({
    schema: loginSchema,
    initialValues: { email: wasExpired ? getLastEmail() : '', password: '' },
    onSubmit: signIn,
  });
  const getFocusProps = useFocusOrder(2, form.submit);
  // Every sign-out ends here, including one that happened in the background.
  useEffect(() => void sharing.deleteCachedFiles(), [sharing]);

  return (
    <Screen>
      <Column gap="sm" style={styles.brand}>
        <BrandMark />
        <AppText variant="title" role="heading" style={styles.name}>
          {commonStrings.appName}
        </AppText>
        {!wasExpired && <AppText tone="secondary">{authStrings.tagline}</AppText>}
      </Column>
      {wasExpired && (
        <Banner tone="warning" message={authStrings.sessionExpired} detail={authStrings.sessionExpiredDetail} />
      )}
      <EmailField
        label={authStrings.email}
        placeholder={authStrings.emailPlaceholder}
        {...form.getTextProps('email')}
        {...getFocusProps(0)}
      />
      <Column gap="none">
        <PasswordField label={authStrings.password} {...form.getTextProps('password')} {...getFocusProps(1)} />
        <Button
          label={authStrings.forgotPasswordLink}
          variant="text"
          style={styles.forgotPassword}
          onPress={() => router.navigate({ pathname: '/forgot-password', params: { email: form.values.email } })}
        />
      </Column>
      <SubmitButton form={form} label={authStrings.signIn} />
      <Column gap="xs" style={styles.offer}>
        <Card>
          <Column gap="xs">
            <AppText variant="subheading">{authStrings.newTitle}</AppText>
            <AppText variant="caption" tone="secondary">
              {authStrings.trialOffer}
            </AppText>
          </Column>
          <Button
            label={authStrings.createWorkspaceLink}
            variant="secondary"
            size="standard"
            onPress={() => router.navigate('/create-workspace')}
          />
        </Card>
        <Button label={authStrings.inviteLink} variant="text" onPress={() => router.navigate('/accept-invite')} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: SPACING.xl },
  name: { marginTop: SPACING.sm },
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
  offer: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.md },
});
