import { z } from 'zod';
import { MAX_NAME_LENGTH, nameSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_NAME_LENGTH);
export const currentPasswordSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  workspaceName: nameSchema,
  siteName: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export type LoginInput = z.infer<typeof loginSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
