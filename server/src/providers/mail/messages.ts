import { CODE_LENGTH, INVITE_CODE_DAYS, RESET_CODE_MINUTES } from '@prepline/domain';
import type { MailMessage } from './types';

function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function createInviteMessage(email: string, code: string, workspaceName: string): MailMessage {
  return {
    to: email,
    subject: `Join ${workspaceName} on Prepline`,
    text: [
      `${workspaceName} has invited you to Prepline, the app that tracks each car from check-in to forecourt.`,
      `Your invite code: ${formatCode(code)}`,
      `Open Prepline on your phone, tap "I have an invite code", and enter ${email} and this code.`,
      `The code works once and expires in ${INVITE_CODE_DAYS} days. If you were not expecting it, ignore this email.`,
    ].join('\n\n'),
  };
}

export function createResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Prepline password',
    text: [
      `Your reset code: ${formatCode(code)}`,
      `Enter it in Prepline to choose a new password. It works once and expires in ${RESET_CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this email. Your password has not changed.',
    ].join('\n\n'),
  };
}
