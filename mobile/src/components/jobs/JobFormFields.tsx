import type { ReactNode } from 'react';
import { FieldPair, MoneyField, TextField } from '@/components/ui';
import type { Form } from '@/hooks/forms/useForm';
import { useIsManager } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { JobFormValues } from '@/lib/jobs/jobForm';

/** `children` appear after the title. */
export function JobFormFields({ form, children }: { form: Form<JobFormValues>; children?: ReactNode }) {
  const isManager = useIsManager();
  return (
    <>
      <TextField label={jobStrings.title} returnKeyType="done" {...form.getTextProps('title')} />
      {children}
      {isManager && (
        <FieldPair>
          <MoneyField label={jobStrings.estimate} {...form.getTextProps('estimatePence')} />
          <TextField
            label={jobStrings.labourMinutes}
            inputMode="numeric"
            returnKeyType="done"
            {...form.getTextProps('labourMinutes')}
          />
        </FieldPair>
      )}
      <TextField label={jobStrings.note} multiline {...form.getTextProps('note')} />
    </>
  );
}
