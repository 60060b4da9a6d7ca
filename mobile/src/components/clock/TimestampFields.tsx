import { getCalendarDate, getZonedTimestamp } from '@prepline/domain';
import { formatInTimeZone } from 'date-fns-tz';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, Row } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspaceState';

interface TimestampFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: string | null;
  /** Supplies the date or time that was not picked while `value` is null. */
  defaultValue: string;
  onChange: (timestamp: string) => void;
  onClear?: () => void;
}

/** A date and a time on the workspace's wall clock. */
export function TimestampFields({
  dateLabel,
  timeLabel,
  value,
  defaultValue,
  onChange,
  onClear,
}: TimestampFieldsProps) {
  const { timeZone } = useWorkspace();
  const date = getCalendarDate(value ?? defaultValue, timeZone);
  const time = formatInTimeZone(value ?? defaultValue, timeZone, 'HH:mm');
  return (
    <Row align="flex-start">
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={dateLabel}
          value={value && date}
          defaultValue={date}
          onChange={(pickedDate) => onChange(getZonedTimestamp(pickedDate, time, timeZone))}
          onClear={onClear}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={timeLabel}
          value={value && time}
          defaultValue={time}
          onChange={(pickedTime) => onChange(getZonedTimestamp(date, pickedTime, timeZone))}
          onClear={onClear}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });
