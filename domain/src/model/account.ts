import { z } from 'zod';
import { MAX_NAME_LENGTH, nameSchema } from './fields';
import { memberSchema } from './settings';

export const MIN_PASSWORD_LENGTH = 8;
export const INVITE_CODE_DAYS = 7;
export const RESET_CODE_MINUTES = 30;
export const CODE_LENGTH = 8;
/** Omits 0, 1, I, L and O, which are easily misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const DELETED_MEMBER_NAME = 'Former team member';

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_NAME_LENGTH);
const currentPasswordSchema = z.string().min(1).max(MAX_NAME_LENGTH);

/** Ignores case, spaces and hyphens. */
const oneTimeCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .length(CODE_LENGTH);

export const loginSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  workspaceName: nameSchema,
  siteName: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const memberAccessSchema = memberSchema.pick({ role: true, siteIds: true, processIds: true });
export const newInviteSchema = memberAccessSchema.extend({ email: emailSchema });

export const resetCodeRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});
export const inviteAcceptanceSchema = passwordResetSchema.extend({ displayName: nameSchema });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });

export type LoginInput = z.infer<typeof loginSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type MemberAccess = z.infer<typeof memberAccessSchema>;
export type NewInviteInput = z.infer<typeof newInviteSchema>;
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;
export type InviteAcceptanceInput = z.infer<typeof inviteAcceptanceSchema>;
export type PasswordChangeInput = z.infer<typeof passwordChangeSchema>;
