import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import { createInviteMessage, createResetMessage } from '../providers/mail/messages';
import type { Mailer } from '../providers/mail/types';
import { findAccount, findCredential } from '../queries/accounts';
import { findInvite, updateDeliveryStatus } from '../queries/invites';
import { issueCode } from './oneTimeCodes';
import { writeAsSystem } from './transactions';

export const INVITE_MAIL_TASK = 'send_invite_mail';
export const RESET_MAIL_TASK = 'send_reset_mail';

interface MailTaskPayload {
  /** Determines the code and the Message-ID, so that every attempt of one task sends the same mail. */
  requestId: string;
}

export interface InviteMailPayload extends MailTaskPayload {
  workspaceId: string;
  inviteId: string;
}

export interface ResetMailPayload extends MailTaskPayload {
  email: string;
}

export function requireMailer({ mailer }: Dependencies): Mailer {
  if (!mailer) throw new HttpError(503, 'mail_not_configured', 'SMTP_URL and MAIL_FROM must be set to send mail');
  return mailer;
}

/** Sends nothing when the invite was revoked or accepted after the task was queued. */
export async function sendInviteMail(
  dependencies: Dependencies,
  { workspaceId, inviteId, requestId }: InviteMailPayload,
): Promise<void> {
  const { config, database } = dependencies;
  const message = await writeAsSystem(dependencies, workspaceId, async (transaction, { workspace }) => {
    const invite = await findInvite(transaction, 'id', inviteId);
    if (!invite) return undefined;
    const code = await issueCode(transaction, config, { purpose: 'invite', email: invite.email }, requestId);
    if (code) return createInviteMessage(invite.email, code, workspace.name);
    // The code has no attempts left. A sent invite without a usable code is listed as expired, and can be resent.
    await updateDeliveryStatus(transaction, inviteId, 'sent');
    return undefined;
  });
  if (!message) return;

  try {
    await requireMailer(dependencies).sendMail(message, requestId);
  } catch (error) {
    await database.write(workspaceId, (transaction) => updateDeliveryStatus(transaction, inviteId, 'failed'));
    throw error;
  }
  await database.write(workspaceId, (transaction) => updateDeliveryStatus(transaction, inviteId, 'sent'));
}

/** Sends nothing unless `email` belongs to an active member. */
export async function sendResetMail(dependencies: Dependencies, { email, requestId }: ResetMailPayload): Promise<void> {
  const { config, database } = dependencies;
  const account = await findAccount(database.pool, email);
  if (!account) return;
  const code = await database.write(account.workspaceId, async (transaction) => {
    const credential = await findCredential(transaction, account.uid);
    if (!credential?.active) return undefined;
    return issueCode(transaction, config, { purpose: 'password_reset', email }, requestId);
  });
  if (code) await requireMailer(dependencies).sendMail(createResetMessage(email, code), requestId);
}
