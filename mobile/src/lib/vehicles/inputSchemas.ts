import { MAX_AMOUNT_PENCE } from '@prepline/domain';
import { z } from 'zod';
import { validationStrings } from '@/i18n/validation';
import { parsePence } from '@/lib/money';

/** Fails a form field with a message in the user's words. */
export function rejectInput(context: z.RefinementCtx, userMessage: string): never {
  context.addIssue({ code: 'custom', params: { userMessage } });
  return z.NEVER;
}

/** Reads "41,260" as 41260, and blank text as null. */
export const wholeNumberInputSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text)
      ? Number(text.replace(/\D/g, ''))
      : rejectInput(context, validationStrings.wholeNumber);
  });

/** Reads pounds as pence, and blank text as null. */
export const moneyInputSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    const pence = parsePence(text);
    if (pence === undefined) return rejectInput(context, validationStrings.money);
    return pence > MAX_AMOUNT_PENCE ? rejectInput(context, validationStrings.moneyLimit) : pence;
  });
