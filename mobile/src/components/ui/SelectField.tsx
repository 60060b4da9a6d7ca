import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { commonStrings } from '@/i18n/common';
import { openSheet } from '@/stores/sheetStore';
import { AppText } from './AppText';
import { Field, getControlStyle, type FieldProps } from './Field';
import { useIsFieldsetDisabled } from './Fieldset';
import { Icon } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet. */
export function PickerField({
  valueLabel,
  placeholder = commonStrings.choose,
  icon = 'expand',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const theme = useTheme();
  const isDisabled = useIsFieldsetDisabled();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[getControlStyle(theme, { error: fieldProps.error, isDisabled }), styles.control]}
      >
        <AppText style={styles.value} tone={valueLabel && !isDisabled ? 'primary' : 'secondary'}>
          {valueLabel ?? placeholder}
        </AppText>
        {isDisabled ? <Icon name="lock" size={14} tone="secondary" /> : <Icon name={icon} size={18} />}
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>) {
  return (
    <PickerField
      {...fieldProps}
      valueLabel={options.find((option) => option.value === value)?.label}
      onPress={() =>
        openSheet(<OptionSheet title={fieldProps.label} options={options} value={value} onSelect={onChange} />)
      }
    />
  );
}

const styles = StyleSheet.create({
  // A flexible value would make Yoga measure the field at its parent's whole width, and `PickerPair` would always wrap.
  control: { justifyContent: 'space-between' },
  value: { paddingVertical: SPACING.xs },
});
