import type { z } from 'zod';
import { RejectionError } from './rejections';

const MAX_QUOTED_LENGTH = 60;

export function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.') || 'input';
  const received = typeof issue.input === 'object' ? undefined : JSON.stringify(issue.input);
  const isQuotable = received !== undefined && received.length <= MAX_QUOTED_LENGTH;
  return `${field}: ${issue.message}${isQuotable ? `, received ${received}` : ''}`;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Parse options slow every call, so only invalid input is parsed again with them.
  const issues = schema.safeParse(input, { reportInput: true }).error?.issues ?? result.error.issues;
  throw new RejectionError('invalid_operation', issues.slice(0, 3).map(describeIssue).join('; '));
}
