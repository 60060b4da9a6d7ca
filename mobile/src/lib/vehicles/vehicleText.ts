import type { Vehicle, VehicleLookup } from '@prepline/domain';
import { vehicleStrings } from '@/i18n/vehicles';
import { capitaliseFirst, joinDetails } from '@/lib/text';

const PLATE_FORMATS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/, // current
  /^([A-Z]\d{1,3})([A-Z]{3})$/, // prefix
  /^([A-Z]{3})(\d{1,3}[A-Z])$/, // suffix
  /^([A-Z]{1,3})(\d{1,4})$/, // dateless and Northern Ireland
  /^(\d{1,4})([A-Z]{1,3})$/, // reversed dateless
];

/** Names of up to three letters are initials (BMW, MG, GTI), except these. */
const SHORT_WORDS = new Set(
  'KIA RED RIO MAX UP KA VAN BOX CAB ONE ZOE FOX GAS AND NEW ION EOS MII PRO ECO AIR'.split(' '),
);

export function formatRegistration(registration: string): string {
  const format = PLATE_FORMATS.find((pattern) => pattern.test(registration));
  return format ? registration.replace(format, '$1 $2') : registration;
}

/** Recases a value that national records hold in capitals. Text that a user typed in mixed case is kept. */
export function formatRecordText(text: string | null): string {
  if (text === null || text !== text.toUpperCase()) return text ?? '';
  return text.replace(/[^\s/()-]+/g, (word) => {
    const isCode = /\d/.test(word) || (word.length <= 3 && !SHORT_WORDS.has(word));
    return isCode ? word : capitaliseFirst(word.toLowerCase());
  });
}

/** "2019 Ford Focus", or empty when nothing is known. */
export function formatVehicleName({
  year,
  make,
  model,
}: Pick<VehicleLookup, 'make' | 'model'> & { year?: number | string | null }): string {
  return [year, formatRecordText(make), formatRecordText(model)].filter(Boolean).join(' ');
}

/** "2019 Ford Focus · Blue", or empty when nothing is known. */
export function formatVehicleDescription(vehicle: Pick<VehicleLookup, 'year' | 'make' | 'model' | 'colour'>): string {
  return joinDetails(formatVehicleName(vehicle), formatRecordText(vehicle.colour));
}

/** The text for a vehicle without a make or model. */
export function getNamePlaceholder(isLookupPending = false): string {
  return isLookupPending ? vehicleStrings.lookupPending : vehicleStrings.unknownVehicle;
}

export function formatMakeAndModel({ make, model }: Pick<VehicleLookup, 'make' | 'model'>): string {
  return formatVehicleName({ make, model });
}

/** True when the look-up has finished and neither it nor a member has named the vehicle. */
export function hasMissingDetails({ make, model, lookupPending }: Vehicle): boolean {
  return make === null && model === null && !lookupPending;
}
