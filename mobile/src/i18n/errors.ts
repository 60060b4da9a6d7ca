import type { RejectionCode } from '@prepline/domain';

const REJECTION_MESSAGES: Record<RejectionCode, string> = {
  forbidden: 'Your role does not allow this.',
  read_only: 'Your trial has ended, so changes cannot be saved.',
  not_found: 'The record it belongs to is no longer there.',
  invalid_operation: 'Some of the details are not valid.',
  reason_required: 'This needs a reason, because there are open jobs.',
  duplicate_registration: 'This registration is already checked in.',
  duplicate_setting: 'There is already one with this name.',
  vehicle_archived: 'This vehicle has been archived.',
  superseded: 'Someone else changed this first.',
  invalid_transition: 'The job has moved on, so this no longer applies.',
  approval_required: 'This job needs approval first.',
  job_cancelled: 'This job has been cancelled.',
  process_not_active: 'The car has not reached this process yet.',
  process_in_use: 'This process still has jobs or routing rules.',
  last_process: 'Keep at least one process.',
  last_admin: 'The workspace needs at least one admin.',
  not_clocked_in: 'Clock in first',
  already_clocked_in: 'You are already clocked in.',
  already_on_hold: 'This vehicle is already on hold.',
};

const ERROR_MESSAGES: Record<string, string> = {
  ...REJECTION_MESSAGES,
  storage_failed: 'Not saved: this phone is out of space. Free some up and try again.',
  storage_full: 'This phone is out of space. Free some up and try again.',
  offline: 'No connection. Check your signal and try again.',
  rate_limited: 'Too many attempts. Wait 15 minutes and try again.',
  invalid_credentials: 'That email and password do not match.',
  account_deactivated: 'Your account has been deactivated. Ask your admin.',
  email_in_use: 'This email already has a Prepline account.',
  wrong_password: 'That is not your current password.',
  invalid_invite_code:
    'That code does not match this email, or has expired. Check both, or ask your admin to resend it.',
  invalid_password_reset_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invite_not_found: 'This invite has already been accepted or revoked.',
  invite_workspace_read_only: 'This dealership’s trial has ended, so you cannot join yet. Ask your admin.',
  unknown_setting: 'A site or process you chose has not synced yet. Try again in a moment.',
  mail_not_configured: 'Prepline is not set up to send email. Ask whoever runs your Prepline server.',
};

/** The user's words for a rejection or API error code. Server messages are for programmers and never shown. */
export function describeErrorCode(code: string): string {
  return ERROR_MESSAGES[code] ?? 'Something went wrong. Try again in a moment.';
}
