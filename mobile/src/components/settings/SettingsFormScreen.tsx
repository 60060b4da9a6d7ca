import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { StackScreen } from '@/components/shell/StackScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Form } from '@/hooks/useForm';
import { useIsReadOnly } from '@/hooks/useNow';
import { commonStrings } from '@/i18n/common';

interface SettingsFormScreenProps {
  title: string;
  form: Pick<Form<object>, 'submit' | 'submitError' | 'isSubmitting' | 'isDirty'>;
  submitLabel?: string;
  children: ReactNode;
}

/** The frame of a settings form: it guards unsaved input, and cannot be submitted in a read-only workspace. */
export function SettingsFormScreen({
  title,
  form,
  submitLabel = commonStrings.save,
  children,
}: SettingsFormScreenProps) {
  const isReadOnly = useIsReadOnly();
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  return (
    <StackScreen title={title} footer={<SubmitButton form={form} label={submitLabel} isDisabled={isReadOnly} />}>
      {children}
    </StackScreen>
  );
}
