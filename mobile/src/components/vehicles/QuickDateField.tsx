import { Chip, Column, DateTimeField, Row, type FieldProps } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { listQuickDates } from '@/lib/vehicles/vehicleDates';

interface QuickDateFieldProps extends FieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
}

/** An optional date: a picker for any day, and a chip for each day of the coming week. */
export function QuickDateField({ value, onChange, ...fieldProps }: QuickDateFieldProps) {
  const today = useToday();
  return (
    <Column gap="sm">
      <DateTimeField
        {...fieldProps}
        mode="date"
        value={value}
        defaultValue={today}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <Row isWrapping role="radiogroup">
        {listQuickDates(today).map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
