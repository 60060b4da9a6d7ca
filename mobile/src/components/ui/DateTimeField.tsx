import { useAdapters } from '@/hooks/useServices';
import { commonStrings } from '@/i18n/common';
import { formatDate } from '@/lib/time';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import type { FieldProps } from './Field';
import { PickerField } from './SelectField';
import { Sheet } from './Sheet';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  /** Where the picker starts while `value` is null. */
  defaultValue: string;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

function formatValue(mode: DateTimeFieldProps['mode'], value: string): string {
  return mode === 'date' ? formatDate(value) : value.replace(/^0/, '');
}

export function DateTimeField({ mode, value, defaultValue, onChange, onClear, ...fieldProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useAdapters();

  function confirmValue(pickedValue: string): void {
    closeSheet();
    onChange(pickedValue);
  }

  function clearValue(): void {
    closeSheet();
    onClear?.();
  }

  function openPicker(): void {
    openSheet(
      <Sheet title={fieldProps.label}>
        <DateTimePicker
          mode={mode}
          label={fieldProps.label}
          value={value ?? defaultValue}
          onConfirm={confirmValue}
          onCancel={closeSheet}
          onClear={onClear && value !== null ? clearValue : undefined}
        />
      </Sheet>,
    );
  }

  return (
    <PickerField
      {...fieldProps}
      valueLabel={value === null ? undefined : formatValue(mode, value)}
      placeholder={commonStrings.notSet}
      icon={mode === 'date' ? 'calendar' : 'clock'}
      onPress={openPicker}
    />
  );
}
