import { useState } from 'react';
import type { z } from 'zod';
import { navigateBack } from '@/components/shell/BackHeader';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { useDiscardGuard } from './useDiscardGuard';
import { useForm } from './useForm';

interface SettingsFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  /** Read once, so that a colleague's change that arrives by sync does not count as an edit. */
  initialValues: Values;
  /** Resolves to false to keep the screen open. */
  onSave(fields: Output, changedFields: Partial<Output>): Promise<boolean | void>;
  closeScreen?(fields: Output): void;
}

/** A form that fills a screen: it guards unsaved input, and closes the screen after a save. */
export function useSettingsForm<Output extends object, Values extends Record<keyof Output, unknown>>({
  schema,
  onSave,
  closeScreen = navigateBack,
  ...options
}: SettingsFormOptions<Values, Output>) {
  const [initialValues] = useState(options.initialValues);
  const form = useForm({
    schema,
    initialValues,
    async onSubmit(fields, { values }) {
      if ((await onSave(fields, pickChangedFields(fields, values, initialValues))) === false) return false;
      closeScreen(fields);
      return true;
    },
  });
  useDiscardGuard(form.isDirty && !form.isSubmitting);
  return form;
}
