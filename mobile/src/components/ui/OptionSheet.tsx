import { closeSheet } from '@/stores/sheetStore';
import { ColourDot } from './Badge';
import { ListGroup } from './ListGroup';
import { ChoiceRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  colour?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Called after the sheet closes. */
  onSelect: (value: Value) => unknown;
}

export function OptionSheet<Value>({ title, options, value, onSelect }: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>): void {
    closeSheet();
    onSelect(option.value);
  }
  return (
    <Sheet title={title}>
      <ListGroup>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            kind="radio"
            title={option.label}
            subtitle={option.description}
            trailing={option.colour ? <ColourDot colour={option.colour} size={14} /> : null}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
