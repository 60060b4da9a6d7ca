import { useFormik, type FormikErrors, type FormikHelpers } from 'formik';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { useAdapters } from '@/hooks/useServices';
import { describeErrorCode } from '@/i18n/errors';
import { describeInputIssue, validationStrings } from '@/i18n/validation';
import { getErrorCode } from '@/services/api/ApiError';
import { StorageWriteError } from '@/services/storage/createJsonStorage';

type TextFieldName<Values> = { [Name in keyof Values]: string extends Values[Name] ? Name : never }[keyof Values] &
  string;

interface FormOptions<Values, Output> {
  /** Built from the domain's field schemas, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Replaces the generic message for any problem with a field. */
  messages?: Partial<Record<keyof Values, string>>;
  /** Resolves to false when nothing was saved. A thrown error is shown through `submitError`. */
  onSubmit(output: Output, helpers: FormikHelpers<Values> & { values: Values }): Promise<unknown> | void;
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values, unknown>>;

/** Formik with a zod schema, and messages in the user's words. */
export function useForm<Values extends object, Output>({
  schema,
  initialValues,
  messages,
  onSubmit,
}: FormOptions<Values, Output>) {
  const { playHaptic } = useAdapters();
  const [savedValues, setSavedValues] = useState<Values>();
  const [submitError, setSubmitError] = useState<string>();

  function findErrors(values: Values): Partial<Record<keyof Values, string>> {
    const errors: Partial<Record<keyof Values, string>> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const name = issue.path[0] as keyof Values;
      errors[name] ??= messages?.[name] ?? describeInputIssue(issue);
    }
    return errors;
  }

  /** The error's text may be scrolled out of view or behind the keyboard. */
  function signalFailure(message: string): void {
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(message);
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => findErrors(values) as FormikErrors<Values>,
    async onSubmit(values, helpers) {
      setSubmitError(undefined);
      try {
        const result = await onSubmit(schema.parse(values), { ...helpers, values });
        if (result !== false) setSavedValues(values);
      } catch (error) {
        const message = describeErrorCode(error instanceof StorageWriteError ? 'storage_full' : getErrorCode(error));
        setSubmitError(message);
        signalFailure(message);
      }
    },
  });

  function setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]): void {
    setSubmitError(undefined);
    void formik.setFieldValue(name, value);
  }

  /** Errors appear after the first attempt to submit, not while the user is still typing. */
  function getError(name: keyof Values): string | undefined {
    return formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined;
  }

  function submitForm(): void {
    if (formik.isSubmitting) return;
    const errorCount = Object.keys(findErrors(formik.values)).length;
    if (errorCount > 0) signalFailure(validationStrings.formatErrorCount(errorCount));
    void formik.submitForm();
  }

  return {
    values: formik.values,
    isDirty: formik.dirty && formik.values !== savedValues,
    isSubmitting: formik.isSubmitting,
    errorCount: formik.submitCount > 0 ? Object.keys(formik.errors).length : 0,
    /** Cleared by the next edit. */
    submitError,
    setValue,
    getError,
    getTextProps: (name: TextFieldName<Values>) => ({
      value: formik.values[name] as string,
      error: getError(name),
      onChangeText: (text: string) => setValue(name, text as Values[typeof name]),
    }),
    submit: submitForm,
  };
}
