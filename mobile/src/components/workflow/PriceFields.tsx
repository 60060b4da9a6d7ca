import { MoneyField, TextField, type TextFieldProps } from '@/components/ui';
import { jobStrings } from '@/i18n/jobs';

interface PriceFieldsProps {
  priceLabel: string;
  getTextProps: (name: 'amountPence' | 'labourMinutes') => Omit<TextFieldProps, 'label'>;
}

export function PriceFields({ priceLabel, getTextProps }: PriceFieldsProps) {
  return (
    <>
      <MoneyField selectTextOnFocus label={priceLabel} {...getTextProps('amountPence')} />
      <TextField
        selectTextOnFocus
        label={jobStrings.labourMinutes}
        inputMode="numeric"
        returnKeyType="done"
        {...getTextProps('labourMinutes')}
      />
    </>
  );
}
