import { actions, findRoutingRule, type RepairType } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { ChipField, TextField } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { repairTypeStrings } from '@/i18n/workflow';
import { listProcessOptions } from '@/lib/processOptions';
import { saveRepairType } from '@/lib/settings/workflowActions';
import { createRepairTypeFormSchema, listOtherNames } from '@/lib/settings/workflowForms';
import { capitaliseFirst } from '@/lib/text';

export function RepairTypeSheet({ repairType }: { repairType?: RepairType }) {
  const settings = useSettings();
  const rule = repairType && findRoutingRule(settings, repairType.name);
  const options = [...listProcessOptions(settings), { value: null, label: repairTypeStrings.unrouted }];

  return (
    <FormSheet
      title={repairType ? repairTypeStrings.edit : repairTypeStrings.add}
      schema={createRepairTypeFormSchema(listOtherNames(settings.repairTypes, repairType?.id))}
      initialValues={{ name: capitaliseFirst(repairType?.name ?? ''), processId: rule?.processId ?? null }}
      createSaveAction={(fields) => saveRepairType(repairType, fields)}
      deletion={
        repairType && {
          label: repairTypeStrings.delete,
          message: repairTypeStrings.deleteMessage,
          action: actions.deleteSetting('repairTypes', repairType.id),
        }
      }
    >
      {(form) => (
        <>
          <TextField label={repairTypeStrings.name} returnKeyType="done" {...form.getTextProps('name')} />
          <ChipField
            label={repairTypeStrings.process}
            hint={form.values.processId === null ? repairTypeStrings.unroutedHint : undefined}
            options={options}
            value={form.values.processId}
            onChange={(processId) => form.setValue('processId', processId)}
          />
        </>
      )}
    </FormSheet>
  );
}
