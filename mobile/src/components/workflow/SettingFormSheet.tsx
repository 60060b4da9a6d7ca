import type { Action } from '@prepline/domain';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Button, ConfirmSheet, Sheet } from '@/components/ui';
import { useForm, type Form } from '@/hooks/useForm';
import { useIsReadOnly } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { closeSheet, openSheet } from '@/stores/sheetStore';

interface Deletion {
  label: string;
  /** What the deletion affects. */
  message: string;
  action: Action;
}

interface SettingFormSheetProps<Values extends object, Output> {
  title: string;
  subtitle?: string;
  schema: z.ZodType<Output>;
  initialValues: Values;
  createSaveAction: (output: Output) => Action;
  deletion?: Deletion;
  children: (form: Form<Values>) => ReactNode;
}

/** Adds, edits or deletes one settings record. */
export function SettingFormSheet<Values extends object, Output>({
  title,
  subtitle,
  schema,
  initialValues,
  createSaveAction,
  deletion,
  children,
}: SettingFormSheetProps<Values, Output>) {
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();

  async function submitAndClose(action: Action): Promise<void> {
    if (await submitAction(action)) closeSheet();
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

  const form = useForm({ schema, initialValues, onSubmit: (output) => submitAndClose(createSaveAction(output)) });

  return (
    <Sheet
      title={title}
      subtitle={isReadOnly ? shellStrings.readOnly : subtitle}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} isDisabled={isReadOnly} onPress={form.submit} />}
    >
      {children(form)}
      {deletion && !isReadOnly && (
        <Button variant="dangerText" icon="delete" label={deletion.label} onPress={() => confirmDeletion(deletion)} />
      )}
    </Sheet>
  );
}
