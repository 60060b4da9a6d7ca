import { workspaceSchema, type Workspace } from '@prepline/domain';
import { dealershipStrings } from '@/i18n/dealership';
import { validationStrings } from '@/i18n/validation';
import { rejectInput, wholeNumberInputSchema } from '@/lib/vehicles/inputSchemas';

const dayCountInputSchema = wholeNumberInputSchema.transform(
  (dayCount, context) => dayCount ?? rejectInput(context, validationStrings.required),
);

export const dealershipFormSchema = workspaceSchema.pick({ name: true, timeZone: true }).extend({
  targetDays: dayCountInputSchema.pipe(workspaceSchema.shape.targetDays),
  autoArchiveDays: dayCountInputSchema.pipe(workspaceSchema.shape.autoArchiveDays),
});

export function createDealershipFormValues({ name, timeZone, targetDays, autoArchiveDays }: Workspace) {
  return { name, timeZone, targetDays: String(targetDays), autoArchiveDays: String(autoArchiveDays) };
}

/** Hermes cannot enumerate time zones, so any zone outside the named ones is chosen from a phone that is in it. */
export function listTimeZoneOptions(workspaceTimeZone: string, deviceTimeZone: string) {
  const { timeZoneNames } = dealershipStrings;
  return [...new Set([...Object.keys(timeZoneNames), workspaceTimeZone, deviceTimeZone])].map((timeZone) => ({
    value: timeZone,
    label: timeZoneNames[timeZone] ?? timeZone.replace(/.*\//, '').replaceAll('_', ' '),
    description: timeZone === deviceTimeZone ? dealershipStrings.deviceTimeZone : undefined,
  }));
}
