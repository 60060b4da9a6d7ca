import { passwordConfirmationSchema } from '@prepline/domain';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackHeader } from '@/components/shell/BackHeader';
import { Banner, ListGroup, PasswordField, Screen } from '@/components/ui';
import { useForm } from '@/hooks/forms/useForm';
import { accountStrings } from '@/i18n/account';

interface DeletionFormProps {
  title: string;
  confirmLabel: string;
  /** Rows that state the consequences. */
  children: ReactNode;
  onConfirm: (password: string) => Promise<void>;
}

/** Omits the read-only banner, because deletion still works after the trial ends. */
export function DeletionForm({ title, confirmLabel, children, onConfirm }: DeletionFormProps) {
  const form = useForm({
    schema: passwordConfirmationSchema,
    initialValues: { password: '' },
    onSubmit: ({ password }) => onConfirm(password),
  });

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={<SubmitButton form={form} label={confirmLabel} variant="danger" icon="delete" />}
    >
      <Banner tone="warning" message={accountStrings.irreversible} />
      <ListGroup>{children}</ListGroup>
      <PasswordField
        label={accountStrings.confirmationPassword}
        hint={accountStrings.confirmationHint}
        returnKeyType="done"
        {...form.getTextProps('password')}
      />
    </Screen>
  );
}
