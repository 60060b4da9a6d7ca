import { listAvailableProcesses, type Process } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/ui';
import { PROCESS_COLOURS } from '@/constants/processColours';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processSettingStrings } from '@/i18n/workflow';
import { saveProcess } from '@/lib/settings/workflowActions';
import { createProcessFormSchema, listOtherNames } from '@/lib/settings/workflowForms';
import { ColourField } from './ColourField';

function suggestColour(processes: readonly Process[]): string {
  const unusedColour = PROCESS_COLOURS.find(({ hex }) => processes.every(({ colour }) => colour !== hex));
  return (unusedColour ?? PROCESS_COLOURS[0]).hex;
}

export function ProcessSheet({ process }: { process?: Process }) {
  const processes = listAvailableProcesses(useSettings());
  return (
    <FormSheet
      title={process ? processSettingStrings.edit : processSettingStrings.add}
      schema={createProcessFormSchema(listOtherNames(processes, process?.id))}
      initialValues={{ name: process?.name ?? '', colour: process?.colour ?? suggestColour(processes) }}
      createSaveAction={(fields) => saveProcess(process, fields)}
    >
      {(form) => (
        <>
          <TextField label={processSettingStrings.name} returnKeyType="done" {...form.getTextProps('name')} />
          <ColourField value={form.values.colour} onChange={(hex) => form.setValue('colour', hex)} />
        </>
      )}
    </FormSheet>
  );
}
