import type { z } from 'zod';
import { formatCount } from './common';

export const validationStrings = {
  required: 'Fill this in',
  formatErrorCount: (count: number) => `${formatCount(count, 'field needs', 'fields need')} correcting`,
  wholeNumber: 'Enter a whole number',
  money: 'Enter an amount such as 45 or 1,200.50',
  moneyLimit: 'Enter £1,000,000 or less',
};

export function describeInputIssue(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return 'Choose at least one';
      if (issue.origin !== 'string') return `Enter ${issue.minimum} or more`;
      return issue.minimum === 1 ? validationStrings.required : `Use at least ${issue.minimum} characters`;
    case 'too_big':
      return issue.origin === 'string'
        ? `Use ${issue.maximum.toLocaleString('en-GB')} characters or fewer`
        : `Enter ${issue.maximum.toLocaleString('en-GB')} or less`;
    case 'invalid_format':
      return issue.format === 'email'
        ? 'Enter an email address such as name@dealership.co.uk'
        : 'Check this and try again';
    case 'custom':
      return typeof issue.params?.userMessage === 'string' ? issue.params.userMessage : 'Check this and try again';
    default:
      return 'Choose one';
  }
}
