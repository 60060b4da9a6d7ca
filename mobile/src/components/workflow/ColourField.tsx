import { StyleSheet } from 'react-native';
import { ChoiceTouchable, Field, Icon, Row, useIsFieldsetDisabled } from '@/components/ui';
import { PROCESS_COLOURS } from '@/constants/processColours';
import { RADIUS, TARGET_SIZE } from '@/constants/theme';
import { processSettingStrings } from '@/i18n/workflow';

export function ColourField({ value, onChange }: { value: string; onChange: (hex: string) => void }) {
  const isDisabled = useIsFieldsetDisabled();
  return (
    <Field label={processSettingStrings.colour}>
      <Row isWrapping role="radiogroup" aria-label={processSettingStrings.colour}>
        {PROCESS_COLOURS.map(({ name, hex }) => (
          <ChoiceTouchable
            key={hex}
            role="radio"
            aria-label={processSettingStrings.colours[name]}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={[styles.swatch, { backgroundColor: hex }, isDisabled && hex !== value && styles.disabled]}
          >
            {hex === value && <Icon name="check" size={26} tone="onFill" />}
          </ChoiceTouchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Five to a row at every width.
  swatch: {
    flexGrow: 1,
    flexBasis: '17%',
    height: TARGET_SIZE.standard,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.3 },
});
