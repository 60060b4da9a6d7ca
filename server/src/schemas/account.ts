import { passwordChangeSchema, passwordConfirmationSchema } from '@prepline/domain';
import { describeRoute } from './describeRoute';

const confirmationBodySchema = passwordConfirmationSchema.meta({ id: 'PasswordConfirmation' });

// Deletions use POST because they carry a password, and proxies may drop the body of a DELETE.
export const accountRoutes = [
  describeRoute({
    method: 'post',
    path: '/account/password',
    summary: "Change the caller's password and revoke their other sessions",
    body: passwordChangeSchema.meta({ id: 'ChangePasswordRequest' }),
  }),
  describeRoute({
    method: 'post',
    path: '/account/delete',
    summary: "Delete the caller's account and anonymise their work history",
    body: confirmationBodySchema,
  }),
  describeRoute({
    method: 'post',
    path: '/workspace/delete',
    summary: 'Delete the workspace with all its accounts, records and media (admin)',
    body: confirmationBodySchema,
  }),
];
