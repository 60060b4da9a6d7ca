import { actions, type JobTemplate, type Process } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { SwitchRow, TextField } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { standardJobStrings } from '@/i18n/workflow';
import { listStandardJobs } from '@/lib/settings/listStandardJobs';
import { saveSetting } from '@/lib/settings/workflowActions';
import { createPriceValues, createStandardJobFormSchema } from '@/lib/settings/workflowForms';
import { PriceFields } from './PriceFields';

export function StandardJobSheet({ process, template }: { process: Process; template?: JobTemplate }) {
  const usedTitles = listStandardJobs(useSettings(), process.id)
    .filter(({ id }) => id !== template?.id)
    .map(({ title }) => title);

  return (
    <FormSheet
      title={template ? standardJobStrings.edit : standardJobStrings.add}
      subtitle={process.name}
      schema={createStandardJobFormSchema(usedTitles)}
      initialValues={{
        processId: process.id,
        title: template?.title ?? '',
        asksTestResult: template?.asksTestResult ?? false,
        ...createPriceValues(template),
      }}
      createSaveAction={(fields) => saveSetting('jobTemplates', template, fields)}
      deletion={
        template && {
          label: standardJobStrings.delete,
          message: standardJobStrings.deleteMessage,
          action: actions.deleteSetting('jobTemplates', template.id),
        }
      }
    >
      {(form) => (
        <>
          <TextField label={jobStrings.title} returnKeyType="done" {...form.getTextProps('title')} />
          <PriceFields priceLabel={standardJobStrings.price} getTextProps={form.getTextProps} />
          <SwitchRow
            title={standardJobStrings.asksTestResult}
            subtitle={standardJobStrings.asksTestResultDescription}
            isOn={form.values.asksTestResult}
            onChange={(isOn) => form.setValue('asksTestResult', isOn)}
          />
        </>
      )}
    </FormSheet>
  );
}
