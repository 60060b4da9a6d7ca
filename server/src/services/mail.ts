import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import { createInviteMessage, createResetMessage } from '../providers/mail/messages';
import type { Mailer } from '../providers/mail/types';
import { findAccount, findCredential } from '../queries/accounts';
import { findInvite, updateDeliveryStatus } from '../queries/invites';
import { issueCode } from './oneTimeCodes';
import { writeAsSystem } from './transactions';

// Each attempt of these tasks generates its own code, so the queue never holds one.
export const INVITE_MAIL_TASK = 'send_invite_mail';
export const RESET_MAIL_TASK = 'send_reset_mail';

export function requireMailer({ mailer }: Dependencies): Mailer {
  if (!mailer) throw new HttpError(503, 'mail_not_configured', 'SMTP_URL and MAIL_FROM must be set to send mail');
  return mailer;
}

/** Sends nothing when the invite was revoked or accepted after the task was queued. */
export async function sendInviteMail(
  dependencies: Dependencies,
  { workspaceId, inviteId }: { workspaceId: string; inviteId: string },
): Promise<void> {
  const { config, database } = dependencies;
  const message = await writeAsSystem(dependencies, workspaceId, async (transaction, { workspace }) => {
    const invite = await findInvite(transaction, 'id', inviteId);
    if (!invite) return undefined;
    const code = await issueCode(transaction, config, { purpose: 'invite', email: invite.email });
    return createInviteMessage(invite.email, code, workspace.name);
  });
  if (!message) return;

  try {
    await requireMailer(dependencies).sendMail(message);
  } catch (error) {
    await database.write(workspaceId, (transaction) => updateDeliveryStatus(transaction, inviteId, 'failed'));
    throw error;
  }
  await database.write(workspaceId, (transaction) => updateDeliveryStatus(transaction, inviteId, 'sent'));
}

/** Sends nothing unless `email` belongs to an active member. */
export async function sendResetMail(dependencies: Dependencies, email: string): Promise<void> {
  const { config, database } = dependencies;
  const account = await findAccount(database.pool, email);
  if (!account) return;
  const code = await database.write(account.workspaceId, async (transaction) => {
    const credential = await findCredential(transaction, account.uid);
    return credential?.active ? issueCode(transaction, config, { purpose: 'password_reset', email }) : undefined;
  });
  if (code) await requireMailer(dependencies).sendMail(createResetMessage(email, code));
}
