import NativePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { commonStrings } from '@/i18n/common';
import type { DateTimePickerProps } from './types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day on which no time zone skips an hour, so that every `HH:mm` exists.
const REFERENCE_DATE = new Date(2020, 0, 15);

/** Android shows a system dialog with its own buttons; iOS shows an inline control that needs one. */
export function DateTimePicker({ mode, label, value, onConfirm, onCancel, onClear }: DateTimePickerProps) {
  const [date, setDate] = useState(() => parse(value, VALUE_FORMATS[mode], REFERENCE_DATE));
  const confirmDate = (selectedDate: Date) => onConfirm(format(selectedDate, VALUE_FORMATS[mode]));

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={date}
        is24Hour
        onValueChange={(_event, selectedDate) => confirmDate(selectedDate)}
        onDismiss={onCancel}
        neutralButton={onClear && { label: commonStrings.clear }}
        onNeutralButtonPress={onClear}
      />
    );
  }
  return (
    <>
      <NativePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        accessibilityLabel={label}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button label={commonStrings.done} onPress={() => confirmDate(date)} />
      {onClear && <Button variant="text" label={commonStrings.clear} onPress={onClear} />}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
