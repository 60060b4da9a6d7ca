import { actions, canChangeJobsIn, isApprovalRequired } from '@prepline/domain';
import { useState } from 'react';
import { FormSheet } from '@/components/forms/FormSheet';
import { ChipField, SwitchRow } from '@/components/ui';
import { useAdapters } from '@/hooks/useServices';
import { useMember, useSettings, useWorkspaceState } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { createJobFormValues, jobFormSchema } from '@/lib/jobs/jobForm';
import { listProcessOptions } from '@/lib/processOptions';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { JobFormFields } from './JobFormFields';

interface AddJobSheetProps {
  vehicleId: string;
  processId?: string;
  title?: string;
}

export function AddJobSheet({ vehicleId, processId, title = jobStrings.add }: AddJobSheetProps) {
  const registration = useWorkspaceState((state) => state.vehicles.get(vehicleId)?.registration);
  const member = useMember();
  const settings = useSettings();
  const [jobId] = useState(useAdapters().createId);
  const [isRequested, setIsRequested] = useState(true);
  const options = listProcessOptions(settings).filter(({ value }) => canChangeJobsIn(member, value));
  const initialOption = options.find((option) => option.value === processId) ?? options[0];

  return (
    <FormSheet
      title={title}
      subtitle={registration && formatRegistration(registration)}
      submitLabel={jobStrings.add}
      schema={jobFormSchema}
      initialValues={createJobFormValues(initialOption?.value ?? '')}
      createSaveAction={(fields) => {
        const state = isRequested || !isApprovalRequired(settings, fields.processId) ? 'requested' : 'planned';
        return actions.addJob(vehicleId, jobId, { ...fields, state });
      }}
    >
      {(form) => (
        <>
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
        </>
      )}
    </FormSheet>
  );
}
