import { actions, canChangeJobsIn, isApprovalRequired } from '@prepline/domain';
import { useState } from 'react';
import { Button, ChipField, Sheet, SwitchRow } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useAdapters } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { createJobFormValues, jobFormSchema } from '@/lib/jobForm';
import { listProcessOptions } from '@/lib/processOptions';
import { closeSheet } from '@/stores/sheetStore';
import { JobFormFields } from './JobFormFields';

export function AddJobSheet({ vehicleId, processId }: { vehicleId: string; processId?: string }) {
  const member = useMember();
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const [jobId] = useState(useAdapters().createId);
  const [isRequested, setIsRequested] = useState(true);
  const options = listProcessOptions(settings).filter(({ value }) => canChangeJobsIn(member, value));
  const initialOption = options.find((option) => option.value === processId) ?? options[0];

  const form = useForm({
    schema: jobFormSchema,
    initialValues: createJobFormValues(initialOption?.value ?? ''),
    async onSubmit(fields) {
      const state = isRequested || !isApprovalRequired(settings, fields.processId) ? 'requested' : 'planned';
      if (await submitAction(actions.addJob(vehicleId, jobId, { ...fields, state }))) closeSheet();
    },
  });

  return (
    <Sheet
      title={jobStrings.add}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={jobStrings.add} onPress={form.submit} />}
    >
      <JobFormFields form={form}>
        <ChipField
          label={jobStrings.process}
          options={options}
          value={form.values.processId}
          error={form.getError('processId')}
          onChange={(id) => form.setValue('processId', id)}
        />
      </JobFormFields>
      {isApprovalRequired(settings, form.values.processId) && (
        <SwitchRow title={jobStrings.requestNow} isOn={isRequested} onChange={setIsRequested} />
      )}
    </Sheet>
  );
}
