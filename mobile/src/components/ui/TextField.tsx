import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, SPACING, TARGET_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { commonStrings } from '@/i18n/common';
import { removeMisplacedCommas } from '@/lib/money';
import { AppText } from './AppText';
import { Field, getControlStyle, type FieldProps } from './Field';
import { useIsFieldsetDisabled } from './Fieldset';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface TextControlProps extends Omit<TextInputProps, 'style' | 'editable' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export type TextFieldProps = TextControlProps & FieldProps;

/** A text input without a visible label. */
export function TextControl({ label, error, leading, trailing, ...props }: TextControlProps) {
  const theme = useTheme();
  const isDisabled = useIsFieldsetDisabled();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getControlStyle(theme, { error, isFocused, isDisabled }), Boolean(trailing) && styles.withTrailing]}>
      {leading}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={theme.textSecondary}
        {...props}
        editable={!isDisabled}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: isDisabled ? theme.textSecondary : theme.text },
          props.multiline && styles.multiline,
        ]}
      />
      {isDisabled ? <Icon name="lock" size={14} tone="secondary" /> : trailing}
    </View>
  );
}

export function TextField({ hint, isFlexible, ...props }: TextFieldProps) {
  return (
    <Field label={props.label} error={props.error} hint={hint} isFlexible={isFlexible}>
      <TextControl {...props} />
    </Field>
  );
}

export function EmailField(props: TextFieldProps) {
  return <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField(props: TextFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      isPlain
      tone="secondary"
      icon={isVisible ? 'hide' : 'show'}
      label={isVisible ? commonStrings.hidePassword : commonStrings.showPassword}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={toggle}
      {...props}
    />
  );
}

export function MoneyField({ value = '', onChangeText, ...props }: TextFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      leading={
        <AppText tone="secondary" aria-hidden style={styles.prefix}>
          £
        </AppText>
      }
      {...props}
      value={value}
      onChangeText={(text) => onChangeText?.(removeMisplacedCommas(text, value))}
    />
  );
}

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  /** Defaults to capitals, for registrations. */
  autoCapitalize?: TextInputProps['autoCapitalize'];
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  autoCapitalize = 'characters',
  value,
  onChangeText,
}: SearchFieldProps) {
  return (
    <TextControl
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize={autoCapitalize}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" tone="secondary" />}
      trailing={
        value !== '' && (
          <IconButton
            isPlain
            icon="close"
            tone="secondary"
            label={commonStrings.clearSearch}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The container's border shows focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.standard,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  prefix: { flexShrink: 0 },
  withTrailing: { paddingRight: 0 },
});
