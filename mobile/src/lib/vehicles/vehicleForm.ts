import { vehicleFieldsSchema, type Vehicle, type VehicleLookup } from '@prepline/domain';
import type { z } from 'zod';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import { wholeNumberInputSchema } from './inputSchemas';
import { formatRecordText, formatRegistration } from './vehicleText';

const { shape } = vehicleFieldsSchema;

export const vehicleFormSchema = vehicleFieldsSchema
  .pick({
    registration: true,
    siteId: true,
    stockNo: true,
    keyTag: true,
    vin: true,
    make: true,
    model: true,
    colour: true,
    fuelType: true,
    testExpiry: true,
    testStatus: true,
  })
  .extend({ year: wholeNumberInputSchema.pipe(shape.year), mileage: wholeNumberInputSchema.pipe(shape.mileage) });

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

export const VEHICLE_FORM_MESSAGES = {
  registration: vehicleFieldStrings.registrationError,
  year: vehicleFieldStrings.yearError,
};

export function createLookupFormValues(lookup: VehicleLookup | undefined) {
  return {
    make: formatRecordText(lookup?.make ?? null),
    model: formatRecordText(lookup?.model ?? null),
    colour: formatRecordText(lookup?.colour ?? null),
    fuelType: formatRecordText(lookup?.fuelType ?? null),
    year: String(lookup?.year ?? ''),
    testExpiry: lookup?.testExpiry ?? null,
    testStatus: lookup?.testStatus ?? null,
  };
}

export function createVehicleFormValues(siteId: string, vehicle?: Vehicle): VehicleFormValues {
  return {
    ...createLookupFormValues(vehicle),
    siteId,
    registration: formatRegistration(vehicle?.registration ?? ''),
    stockNo: vehicle?.stockNo ?? '',
    keyTag: vehicle?.keyTag ?? '',
    vin: vehicle?.vin ?? '',
    mileage: vehicle?.mileage?.toLocaleString('en-GB') ?? '',
  };
}
