import { PasswordField, type TextFieldProps } from '@/components/ui';
import { authStrings } from '@/i18n/auth';

export function NewPasswordField(props: TextFieldProps) {
  return <PasswordField hint={authStrings.passwordHint} autoComplete="new-password" {...props} />;
}
