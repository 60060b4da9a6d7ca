import { actions, listAvailableProcesses, type PrepPlan } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { ChoiceRow, ColourDot, Field, ListGroup, TextField } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { prepPlanSettingStrings } from '@/i18n/workflow';
import { saveSetting } from '@/lib/settings/workflowActions';
import { createPrepPlanFormSchema, listOtherNames } from '@/lib/settings/workflowForms';
import { toggleItem } from '@/lib/toggleItem';

export function PrepPlanSheet({ plan }: { plan?: PrepPlan }) {
  const settings = useSettings();
  return (
    <FormSheet
      title={plan ? prepPlanSettingStrings.edit : prepPlanSettingStrings.add}
      schema={createPrepPlanFormSchema(listOtherNames(settings.prepPlans, plan?.id))}
      initialValues={{ name: plan?.name ?? '', processIds: plan?.processIds ?? [] }}
      createSaveAction={(fields) => saveSetting('prepPlans', plan, fields)}
      deletion={
        plan && {
          label: prepPlanSettingStrings.delete,
          message: prepPlanSettingStrings.deleteMessage,
          action: actions.deleteSetting('prepPlans', plan.id),
        }
      }
    >
      {(form) => (
        <>
          <TextField label={prepPlanSettingStrings.name} returnKeyType="done" {...form.getTextProps('name')} />
          <Field label={prepPlanSettingStrings.processes} error={form.getError('processIds')}>
            <ListGroup>
              {listAvailableProcesses(settings).map(({ id, name, colour }) => (
                <ChoiceRow
                  key={id}
                  kind="checkbox"
                  title={name}
                  trailing={<ColourDot colour={colour} size={14} />}
                  isSelected={form.values.processIds.includes(id)}
                  onPress={() => form.setValue('processIds', toggleItem(form.values.processIds, id))}
                />
              ))}
            </ListGroup>
          </Field>
        </>
      )}
    </FormSheet>
  );
}
