import { TextField, type TextFieldProps } from '@/components/ui';
import { authStrings } from '@/i18n/auth';

export function CodeField(props: TextFieldProps) {
  return (
    <TextField
      placeholder={authStrings.codePlaceholder}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}
