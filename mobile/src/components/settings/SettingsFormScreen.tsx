import type { ReactNode } from 'react';
import { SubmitButton, type SubmitButtonProps } from '@/components/forms/SubmitButton';
import { StackScreen } from '@/components/shell/StackScreen';
import { useIsReadOnly } from '@/hooks/useNow';
import { commonStrings } from '@/i18n/common';

interface SettingsFormScreenProps {
  title: string;
  form: SubmitButtonProps['form'];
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
