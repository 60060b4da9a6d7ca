import { StyleSheet, TextInput } from 'react-native';
import { AppText, Column, useIsFieldsetDisabled } from '@/components/ui';
import { PLATE, RADIUS } from '@/constants/theme';
import { vehicleFieldStrings } from '@/i18n/vehicles';

interface PlateInputProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function PlateInput({ value, error, onChangeText }: PlateInputProps) {
  const isEditable = !useIsFieldsetDisabled();
  return (
    <Column gap="xs">
      <TextInput
        aria-label={vehicleFieldStrings.registration}
        placeholder={vehicleFieldStrings.registrationPlaceholder}
        placeholderTextColor={PLATE.placeholder}
        selectionColor={PLATE.text}
        value={value}
        onChangeText={onChangeText}
        // Rewriting the text on each keystroke makes some Android keyboards repeat characters.
        onBlur={() => onChangeText(value.toUpperCase())}
        editable={isEditable}
        autoFocus={isEditable}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={20}
        maxFontSizeMultiplier={1}
        style={styles.input}
      />
      {error ? (
        <AppText variant="captionStrong" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 78,
    padding: 0,
    textAlign: 'center',
    fontFamily: PLATE.fontFamily,
    fontSize: 48,
    letterSpacing: 2,
    color: PLATE.text,
    backgroundColor: PLATE.background,
    borderColor: PLATE.text,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
