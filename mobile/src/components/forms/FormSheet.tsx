import type { Action } from '@prepline/domain';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button, ConfirmSheet, Sheet } from '@/components/ui';
import { useForm, type Form } from '@/hooks/forms/useForm';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { closeSheet, openSheet } from '@/stores/sheetStore';
import { SubmitButton } from './SubmitButton';
import { WorkspaceFieldset } from './WorkspaceFieldset';

interface Deletion {
  label: string;
  /** What the deletion affects. */
  message: string;
  action: Action;
}

interface FormSheetProps<Values extends object, Output> {
  title: string;
  subtitle?: string;
  schema: z.ZodType<Output>;
  initialValues: Values;
  createSaveAction: (output: Output, values: Values) => Action;
  submitLabel?: string;
  deletion?: Deletion;
  children: (form: Form<Values>) => ReactNode;
}

/** A form that submits one action and closes. It asks before unsaved input is discarded. */
export function FormSheet<Values extends object, Output>({
  title,
  subtitle,
  schema,
  initialValues,
  createSaveAction,
  submitLabel = commonStrings.save,
  deletion,
  children,
}: FormSheetProps<Values, Output>) {
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();

  async function submitAndClose(action: Action): Promise<boolean> {
    const isSaved = await submitAction(action);
    if (isSaved) closeSheet();
    return isSaved;
  }

  function confirmDeletion({ label, message, action }: Deletion): void {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={`${label}?`}
        message={message}
        confirmLabel={label}
        onConfirm={() => submitAndClose(action)}
      />,
    );
  }

  const form = useForm({
    schema,
    initialValues,
    onSubmit: (output, { values }) => submitAndClose(createSaveAction(output, values)),
  });

  return (
    <WorkspaceFieldset>
      <Sheet
        title={title}
        subtitle={isReadOnly ? shellStrings.readOnly : subtitle}
        hasUnsavedInput={form.isDirty}
        footer={<SubmitButton form={form} label={submitLabel} />}
      >
        {children(form)}
        {deletion && !isReadOnly && (
          <Button variant="dangerText" icon="delete" label={deletion.label} onPress={() => confirmDeletion(deletion)} />
        )}
      </Sheet>
    </WorkspaceFieldset>
  );
}
