import type { ReactNode } from 'react';
import { SubmitButton, type SubmitButtonProps } from '@/components/forms/SubmitButton';
import { WorkspaceFieldset } from '@/components/forms/WorkspaceFieldset';
import { StackScreen } from '@/components/shell/StackScreen';
import { commonStrings } from '@/i18n/common';

interface SettingsFormScreenProps {
  title: string;
  form: SubmitButtonProps['form'];
  submitLabel?: string;
  children: ReactNode;
}

/** The frame of a settings form, which is disabled in a read-only workspace. */
export function SettingsFormScreen({
  title,
  form,
  submitLabel = commonStrings.save,
  children,
}: SettingsFormScreenProps) {
  return (
    <WorkspaceFieldset>
      <StackScreen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
        {children}
      </StackScreen>
    </WorkspaceFieldset>
  );
}
