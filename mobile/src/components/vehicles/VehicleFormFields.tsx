import { vehicleLookupSchema } from '@prepline/domain';
import { Banner, DateTimeField, FieldPair, PickerPair, SelectField, TextField } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Form } from '@/hooks/forms/useForm';
import { useToday } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useWorkspaceState';
import { useStockNumberWarning } from '@/hooks/vehicles/useStockNumberWarning';
import { vehicleFieldStrings as labels, vehicleStrings } from '@/i18n/vehicles';
import { listSiteOptions } from '@/lib/settingNames';
import { getMileageWarning } from '@/lib/vehicles/vehicleBadges';
import { vehicleFormSchema, type VehicleFormValues } from '@/lib/vehicles/vehicleForm';

const WARNING_DEBOUNCE_MS = 700;
const TEST_STATUS_OPTIONS = vehicleLookupSchema.shape.testStatus
  .unwrap()
  .options.map((value) => ({ value, label: labels.testStatuses[value] }));
const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false, returnKeyType: 'done' } as const;
const NAME_INPUT = { ...CODE_INPUT, autoCapitalize: 'words' } as const;
const NUMBER_INPUT = { ...CODE_INPUT, inputMode: 'numeric' } as const;

interface StockFieldsProps {
  vehicleId: string;
  form: Form<VehicleFormValues>;
  lastTestMileage: number | null;
}

/** What the dealership knows about the car. */
export function StockFields({ vehicleId, form, lastTestMileage }: StockFieldsProps) {
  const siteOptions = listSiteOptions(useSettings());
  const mileage = vehicleFormSchema.shape.mileage.safeParse(form.values.mileage).data ?? null;
  // Every mileage is too low while its first digits are being typed.
  const mileageWarning = getMileageWarning({
    mileage: useDebouncedValue(mileage, WARNING_DEBOUNCE_MS),
    lastTestMileage,
  });
  const stockNumberWarning = useStockNumberWarning(
    vehicleId,
    useDebouncedValue(form.values.stockNo ?? '', WARNING_DEBOUNCE_MS),
  );
  return (
    <>
      <FieldPair>
        {siteOptions.length > 1 && (
          <SelectField
            label={vehicleStrings.site}
            options={siteOptions}
            value={form.values.siteId}
            onChange={(siteId) => form.setValue('siteId', siteId)}
          />
        )}
        <TextField label={labels.stockNo} {...CODE_INPUT} {...form.getTextProps('stockNo')} />
      </FieldPair>
      {stockNumberWarning ? <Banner tone="warning" message={stockNumberWarning} /> : null}
      <FieldPair>
        <TextField label={labels.mileage} {...NUMBER_INPUT} {...form.getTextProps('mileage')} />
        <TextField label={labels.keyTag} {...CODE_INPUT} {...form.getTextProps('keyTag')} />
      </FieldPair>
      {mileageWarning ? <Banner tone="warning" message={mileageWarning} /> : null}
    </>
  );
}

/** What a look-up fills in, and the VIN. */
export function DescriptionFields({ form }: { form: Form<VehicleFormValues> }) {
  const today = useToday();
  return (
    <>
      <TextField label={labels.make} {...NAME_INPUT} {...form.getTextProps('make')} />
      <TextField label={labels.model} {...NAME_INPUT} {...form.getTextProps('model')} />
      <FieldPair>
        <TextField label={labels.year} maxLength={4} {...NUMBER_INPUT} {...form.getTextProps('year')} />
        <TextField label={labels.colour} {...NAME_INPUT} {...form.getTextProps('colour')} />
      </FieldPair>
      <TextField label={labels.fuelType} {...NAME_INPUT} {...form.getTextProps('fuelType')} />
      <TextField label={labels.vin} {...CODE_INPUT} {...form.getTextProps('vin')} />
      <PickerPair>
        <DateTimeField
          mode="date"
          label={labels.testExpiry}
          value={form.values.testExpiry}
          defaultValue={today}
          onChange={(date) => form.setValue('testExpiry', date)}
          onClear={() => form.setValue('testExpiry', null)}
        />
        <SelectField
          label={labels.testStatus}
          options={TEST_STATUS_OPTIONS}
          value={form.values.testStatus}
          onChange={(status) => form.setValue('testStatus', status)}
        />
      </PickerPair>
    </>
  );
}
