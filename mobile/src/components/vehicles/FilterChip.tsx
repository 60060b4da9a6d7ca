import { Chip, OptionSheet, type Option } from '@/components/ui';
import { openSheet } from '@/stores/sheetStore';

interface FilterChipProps<Value> {
  title: string;
  /** The label of a null `value`. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({ title, anyLabel, options, value, onChange }: FilterChipProps<Value>) {
  const label = options.find((option) => option.value === value)?.label ?? anyLabel;
  const openOptions = () =>
    openSheet(
      <OptionSheet<Value | null>
        title={title}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onSelect={onChange}
      />,
    );
  return (
    <Chip
      kind="menu"
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      isSelected={value !== null}
      onPress={openOptions}
    />
  );
}
