import { Banner, Button, type ButtonProps } from '@/components/ui';
import type { Form } from '@/hooks/forms/useForm';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  form: Pick<Form<object>, 'submit' | 'submitError' | 'isSubmitting'>;
}

/** Submits a form, and shows a failed request above the button. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {form.submitError && <Banner tone="danger" message={form.submitError} />}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
