import {
  isSameName,
  jobTemplateSchema,
  nameSchema,
  prepPlanSchema,
  priceEntrySchema,
  processSchema,
  routingRuleSchema,
} from '@prepline/domain';
import { z } from 'zod';
import { describeErrorCode } from '@/i18n/errors';
import { validationStrings } from '@/i18n/validation';
import { formatLabourMinutesInput, labourMinutesInputSchema } from '@/lib/jobs/jobForm';
import { formatPenceInput } from '@/lib/money';
import { moneyInputSchema, rejectInput } from '@/lib/vehicles/inputSchemas';

const PRICE_FIELDS = {
  amountPence: moneyInputSchema.transform(
    (pence, context) => pence ?? rejectInput(context, validationStrings.required),
  ),
  labourMinutes: labourMinutesInputSchema,
};

/** Reports a duplicate beside the field, before the operation would be rejected for it. */
function createUniqueNameSchema(usedNames: readonly string[]) {
  return nameSchema.transform((name, context) =>
    usedNames.some((usedName) => isSameName(usedName, name))
      ? rejectInput(context, describeErrorCode('duplicate_setting'))
      : name,
  );
}

export function listOtherNames(
  records: readonly { id: string; name: string }[],
  excludedId: string | undefined,
): string[] {
  return records.filter(({ id }) => id !== excludedId).map(({ name }) => name);
}

export function createProcessFormSchema(usedNames: readonly string[]) {
  return processSchema.pick({ colour: true }).extend({ name: createUniqueNameSchema(usedNames) });
}

export function createStandardJobFormSchema(usedTitles: readonly string[]) {
  return jobTemplateSchema
    .pick({ processId: true, asksTestResult: true })
    .extend({ title: createUniqueNameSchema(usedTitles), ...PRICE_FIELDS });
}

export function createRepairTypeFormSchema(usedNames: readonly string[]) {
  return z.object({ name: createUniqueNameSchema(usedNames), processId: routingRuleSchema.shape.processId.nullable() });
}

export function createPrepPlanFormSchema(usedNames: readonly string[]) {
  return z.object({ name: createUniqueNameSchema(usedNames), processIds: prepPlanSchema.shape.processIds.min(1) });
}

export const priceFormSchema = priceEntrySchema
  .pick({ repairType: true, severity: true, panelCount: true })
  .extend(PRICE_FIELDS);

export function createPriceValues(record: { amountPence: number; labourMinutes: number } | undefined) {
  return {
    amountPence: formatPenceInput(record?.amountPence ?? null),
    labourMinutes: formatLabourMinutesInput(record?.labourMinutes),
  };
}
