import { priceEntrySchema, repairTypeSchema, routingRuleSchema } from '../../model';
import { isSameName } from '../../rules';
import { requireAvailableProcess, requireRecord } from '../guards';
import type { HandlerContext, Operation, StateChanges } from '../types';
import { createSettingHandlers } from './createSettingHandlers';

export const routingRuleHandlers = createSettingHandlers({
  collection: 'routingRules',
  schema: routingRuleSchema,
  isDuplicate: (first, second) => isSameName(first.repairType, second.repairType),
  validate: (context, rule) => requireAvailableProcess(context, rule.processId),
});

const priceEntryRecordHandlers = createSettingHandlers({
  collection: 'priceEntries',
  schema: priceEntrySchema,
  defaults: { panelCount: 1, labourMinutes: 0, isExample: false },
  isDuplicate: (first, second) => first.severity === second.severity && isSameName(first.repairType, second.repairType),
});

/** An example price becomes the dealership's own once an admin saves it, changed or not. */
function updatePriceEntry(context: HandlerContext, payload: Operation['payload']): StateChanges {
  return priceEntryRecordHandlers.update(context, { ...payload, isExample: false });
}

export const priceEntryHandlers = { ...priceEntryRecordHandlers, update: updatePriceEntry };

const repairTypeRecordHandlers = createSettingHandlers({
  collection: 'repairTypes',
  schema: repairTypeSchema,
  isDuplicate: (first, second) => isSameName(first.name, second.name),
});

/** Routing rules and prices refer to a repair type by name, so they follow a rename. */
function renameRepairType(context: HandlerContext, payload: unknown): StateChanges {
  const { settings } = repairTypeRecordHandlers.update(context, payload);
  const previousName = requireRecord(context.settings.repairTypes, context.recordId, 'repairTypeId').name;
  const { name } = requireRecord(settings.repairTypes, context.recordId, 'repairTypeId');

  function renameRecords<T extends { repairType: string }>(records: T[]): T[] {
    return records
      .filter((record) => isSameName(record.repairType, previousName) || !isSameName(record.repairType, name))
      .map((record) => (isSameName(record.repairType, previousName) ? { ...record, repairType: name } : record));
  }
  return {
    settings: {
      ...settings,
      routingRules: renameRecords(settings.routingRules),
      priceEntries: renameRecords(settings.priceEntries),
    },
  };
}

function deleteRepairType(context: HandlerContext): StateChanges {
  const { settings } = repairTypeRecordHandlers.delete(context);
  const deletedType = context.settings.repairTypes.find((repairType) => repairType.id === context.recordId);
  if (!deletedType) return {};
  const isRetained = (record: { repairType: string }) => !isSameName(record.repairType, deletedType.name);
  return {
    settings: {
      ...settings,
      routingRules: settings.routingRules.filter(isRetained),
      priceEntries: settings.priceEntries.filter(isRetained),
    },
  };
}

export const repairTypeHandlers = {
  set: repairTypeRecordHandlers.set,
  update: renameRepairType,
  delete: deleteRepairType,
};
