import {
  actions,
  combineActions,
  findRoutingRule,
  listAvailableProcesses,
  type Action,
  type Process,
  type RepairType,
  type SettingCollection,
  type SettingFields,
  type Settings,
} from '@prepline/domain';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { capitaliseFirst } from '@/lib/text';

/** Creates a record, or updates only the fields that differ, so that another admin's edits to the rest survive. */
export function saveSetting<Collection extends SettingCollection>(
  collection: Collection,
  record: (SettingFields<Collection> & { id: string }) | undefined,
  fields: SettingFields<Collection>,
): Action {
  if (record) return actions.updateSetting(collection, record.id, pickChangedFields(fields, fields, record));
  return (context) => actions.createSetting(collection, context.createId(), fields)(context);
}

function getNextOrder(settings: Settings): number {
  return (listAvailableProcesses(settings).at(-1)?.order ?? -1) + 1;
}

/** A new process goes last. */
export function saveProcess(process: Process | undefined, fields: Pick<Process, 'name' | 'colour'>): Action {
  if (process) return actions.updateSetting('processes', process.id, pickChangedFields(fields, fields, process));
  return (context) =>
    actions.createSetting('processes', context.createId(), {
      ...fields,
      order: getNextOrder(context.state.settings),
      requiresApproval: false,
      waitsForEarlierProcesses: false,
      archived: false,
    })(context);
}

/** A restored process goes last, because another may have taken its order. */
export function restoreProcess(processId: string): Action {
  return (context) =>
    actions.updateSetting('processes', processId, { archived: false, order: getNextOrder(context.state.settings) })(
      context,
    );
}

export function moveProcess(processes: readonly Process[], fromIndex: number, toIndex: number): Action {
  const reorderedProcesses = [...processes];
  reorderedProcesses.splice(toIndex, 0, ...reorderedProcesses.splice(fromIndex, 1));
  return combineActions(
    ...reorderedProcesses.flatMap((process, order) =>
      process.order === order ? [] : [actions.updateSetting('processes', process.id, { order })],
    ),
  );
}

/** Saves a repair type with its routing rule. A null `fields.processId` leaves it without one. */
export function saveRepairType(
  repairType: RepairType | undefined,
  fields: { name: string; processId: string | null },
): Action {
  const { processId } = fields;
  // The form capitalises the stored name for display, which is not a rename.
  const name = repairType && fields.name === capitaliseFirst(repairType.name) ? repairType.name : fields.name;
  return (context) => {
    const rule = findRoutingRule(context.state.settings, repairType?.name ?? name);
    const steps = [saveSetting('repairTypes', repairType, { name })];
    if (processId !== null) steps.push(saveSetting('routingRules', rule, { repairType: name, processId }));
    else if (rule) steps.push(actions.deleteSetting('routingRules', rule.id));
    return combineActions(...steps)(context);
  };
}
