import { getCalendarDate, getZonedTimestamp } from '@prepline/domain';
import { formatInTimeZone } from 'date-fns-tz';
import { DateTimeField, PickerPair } from '@/components/ui';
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
    <PickerPair>
      <DateTimeField
        mode="date"
        label={dateLabel}
        value={value && date}
        defaultValue={date}
        onChange={(pickedDate) => onChange(getZonedTimestamp(pickedDate, time, timeZone))}
        onClear={onClear}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={value && time}
        defaultValue={time}
        onChange={(pickedTime) => onChange(getZonedTimestamp(date, pickedTime, timeZone))}
        onClear={onClear}
      />
    </PickerPair>
  );
}
