import { MoneyField, Row, TextField, type TextFieldProps } from '@/components/ui';
import { jobStrings } from '@/i18n/jobs';

interface PriceFieldsProps {
  priceLabel: string;
  getTextProps: (name: 'amountPence' | 'labourMinutes') => Omit<TextFieldProps, 'label'>;
}

export function PriceFields({ priceLabel, getTextProps }: PriceFieldsProps) {
  return (
    <Row align="flex-start">
      <MoneyField isFlexible selectTextOnFocus label={priceLabel} {...getTextProps('amountPence')} />
      <TextField
        isFlexible
        selectTextOnFocus
        label={jobStrings.labourMinutes}
        inputMode="numeric"
        returnKeyType="done"
        {...getTextProps('labourMinutes')}
      />
    </Row>
  );
}
