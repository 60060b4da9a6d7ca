import { AppText, Banner, Button, type ButtonProps } from '@/components/ui';
import { MAX_PINNED_FONT_SCALE } from '@/constants/theme';
import type { Form } from '@/hooks/forms/useForm';
import { validationStrings } from '@/i18n/validation';

export interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  form: Pick<Form<object>, 'submit' | 'submitError' | 'errorCount' | 'isSubmitting'>;
}

/** Submits a form. Above the button it shows a failed request, or counts invalid fields, which may be out of view. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {form.submitError && <Banner isPinned tone="danger" message={form.submitError} />}
      {form.errorCount > 0 && (
        <AppText variant="captionStrong" tone="danger" isCentred maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {validationStrings.formatErrorCount(form.errorCount)}
        </AppText>
      )}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
