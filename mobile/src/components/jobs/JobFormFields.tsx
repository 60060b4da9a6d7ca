import type { ReactNode } from 'react';
import { MoneyField, Row, TextField } from '@/components/ui';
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
        <Row align="flex-start">
          <MoneyField isFlexible label={jobStrings.estimate} {...form.getTextProps('estimatePence')} />
          <TextField
            isFlexible
            label={jobStrings.labourMinutes}
            inputMode="numeric"
            returnKeyType="done"
            {...form.getTextProps('labourMinutes')}
          />
        </Row>
      )}
      <TextField label={jobStrings.note} multiline {...form.getTextProps('note')} />
    </>
  );
}
