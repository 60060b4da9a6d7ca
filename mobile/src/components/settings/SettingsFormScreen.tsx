import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { StackScreen } from '@/components/shell/StackScreen';
import type { Form } from '@/hooks/forms/useForm';
import { useIsReadOnly } from '@/hooks/useNow';
import { commonStrings } from '@/i18n/common';

interface SettingsFormScreenProps {
  title: string;
  form: Pick<Form<object>, 'submit' | 'submitError' | 'isSubmitting'>;
  submitLabel?: string;
  children: ReactNode;
}

/** The frame of a settings form, which cannot be submitted in a read-only workspace. */
export function SettingsFormScreen({
  title,
  form,
  submitLabel = commonStrings.save,
  children,
}: SettingsFormScreenProps) {
  const isReadOnly = useIsReadOnly();
  return (
    <StackScreen title={title} footer={<SubmitButton form={form} label={submitLabel} isDisabled={isReadOnly} />}>
      {children}
    </StackScreen>
  );
}
