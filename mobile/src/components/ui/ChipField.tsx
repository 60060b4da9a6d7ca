import { Chip } from './Chip';
import { Field } from './Field';
import type { Option } from './OptionSheet';
import { Row } from './Stack';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

/** A single choice among a few options, all visible at once. */
export function ChipField<Value>({ options, value, onChange, ...fieldProps }: ChipFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row isWrapping role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
