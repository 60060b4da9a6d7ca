import { compareStrings, vehicleLookupSchema, type VehicleLookup } from '@prepline/domain';
import { z } from 'zod';

const KILOMETRES_PER_MILE = 1.609344;
/** Defects that do not fail a test, so they may still be on the vehicle. */
const ADVISORY_TYPES = ['ADVISORY', 'MINOR', 'USER ENTERED'];
const RECALL_STATUSES = new Map<unknown, VehicleLookup['recallStatus']>([
  ['Yes', 'outstanding'],
  ['No', 'repaired'],
  ['Unknown', 'none_found'],
]);

const textSchema = z.string().nullish();

const testSchema = z.object({
  completedDate: textSchema,
  testResult: textSchema,
  expiryDate: textSchema,
  odometerValue: textSchema,
  odometerUnit: textSchema,
  odometerResultType: textSchema,
  defects: z.array(z.object({ text: textSchema, type: textSchema }).nullable()).nullish(),
});

const vehicleSchema = z.object({
  make: textSchema,
  model: textSchema,
  fuelType: textSchema,
  primaryColour: textSchema,
  registrationDate: textSchema,
  manufactureDate: textSchema,
  manufactureYear: z.coerce.string().nullish(),
  motTestDueDate: textSchema,
  hasOutstandingRecall: textSchema,
  motTests: z.array(testSchema).nullish(),
});

type MotTest = z.infer<typeof testSchema>;

function isPass(test: MotTest): boolean {
  return test.testResult === 'PASSED';
}

/** Newest first. A failure repaired at the station shares its timestamp with the pass, which then comes first. */
function compareTests(first: MotTest, second: MotTest): number {
  return (
    compareStrings(second.completedDate ?? '', first.completedDate ?? '') ||
    Number(isPass(second)) - Number(isPass(first))
  );
}

function getTestStatus(
  latestTest: MotTest | undefined,
  testExpiry: string | null,
  today: string,
): VehicleLookup['testStatus'] {
  const isValid = testExpiry !== null && testExpiry >= today;
  if (latestTest && !isPass(latestTest)) return isValid ? 'FAIL_CERTIFICATE_VALID' : 'FAIL';
  if (testExpiry === null) return 'UNKNOWN';
  if (!isValid) return 'EXPIRED';
  return latestTest ? 'PASS' : 'NOT_DUE';
}

function getLastMileage(tests: MotTest[]): number | null {
  const test = tests.find(
    ({ odometerResultType, odometerValue }) => odometerResultType === 'READ' && /^\d{1,7}$/.test(odometerValue ?? ''),
  );
  if (!test) return null;
  const reading = Number(test.odometerValue);
  return test.odometerUnit?.toUpperCase() === 'KM' ? Math.round(reading / KILOMETRES_PER_MILE) : reading;
}

function listAdvisories(test: MotTest | undefined): string[] {
  const texts = test?.defects?.flatMap((defect) =>
    defect?.text?.trim() && ADVISORY_TYPES.includes(defect.type ?? '') ? [defect.text] : [],
  );
  return [...new Set(texts)];
}

export function parseDvsaVehicle(body: unknown, today: string): VehicleLookup {
  const vehicle = vehicleSchema.parse(body);
  const tests = vehicle.motTests?.toSorted(compareTests) ?? [];
  const expiryDates = tests.filter(isPass).flatMap((test) => test.expiryDate ?? []);
  const testExpiry = expiryDates.sort().at(-1) ?? vehicle.motTestDueDate ?? null;
  const yearSource = vehicle.manufactureYear ?? vehicle.manufactureDate ?? vehicle.registrationDate;

  return vehicleLookupSchema.parse({
    make: vehicle.make ?? null,
    model: vehicle.model ?? null,
    colour: vehicle.primaryColour?.toUpperCase() ?? null,
    fuelType: vehicle.fuelType?.toUpperCase() ?? null,
    year: yearSource ? Number(yearSource.slice(0, 4)) : null,
    testExpiry,
    testStatus: getTestStatus(tests[0], testExpiry, today),
    advisories: listAdvisories(tests[0]),
    lastTestMileage: getLastMileage(tests),
    recallStatus: RECALL_STATUSES.get(vehicle.hasOutstandingRecall) ?? 'unavailable',
  } satisfies VehicleLookup);
}
