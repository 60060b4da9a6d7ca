import { randomUUID } from 'node:crypto';
import type { PasswordChangeInput, PasswordResetInput } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import { hashPassword, verifyPassword } from '../core/passwords';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { findAccount, findCredential, savePasswordHash } from '../queries/accounts';
import { revokeMemberCodes } from '../queries/oneTimeCodes';
import { deleteMemberSessions } from '../queries/refreshTokens';
import { enqueueTasks } from '../queries/tasks';
import { notifyAccessRevoked } from '../queries/workspaces';
import type { Session } from '../schemas/auth';
import { requireMailer, RESET_MAIL_TASK, type ResetMailPayload } from './mail';
import { redeemCode } from './oneTimeCodes';
import { startSession } from './sessions';
import { readAsMember, writeAsMember } from './transactions';

/** Invalidates the member's codes and sessions, except `retainedSessionId`, and closes their event streams. */
export async function revokeAccess(transaction: Transaction, uid: string, retainedSessionId?: string): Promise<void> {
  await revokeMemberCodes(transaction, uid);
  await deleteMemberSessions(transaction, uid, retainedSessionId);
  notifyAccessRevoked(transaction, uid);
}

/** A mismatch is 403, because the app answers a 401 by refreshing its tokens and repeating the request. */
export async function confirmPassword(dependencies: Dependencies, identity: Identity, password: string): Promise<void> {
  const credential = await readAsMember(dependencies, identity, (transaction) =>
    findCredential(transaction, identity.uid),
  );
  if (!credential || !(await verifyPassword(credential.passwordHash, password)))
    throw new HttpError(403, 'wrong_password', `password does not match uid ${identity.uid}`);
}

export async function changePassword(
  dependencies: Dependencies,
  identity: Identity,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<void> {
  await confirmPassword(dependencies, identity, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await writeAsMember(dependencies, identity, async (transaction) => {
    await savePasswordHash(transaction, identity.uid, passwordHash);
    await revokeAccess(transaction, identity.uid, identity.sessionId);
  });
}

/** The task looks the account up, so neither the response nor its timing reveals whether one exists. */
export async function requestResetCode(dependencies: Dependencies, email: string): Promise<void> {
  requireMailer(dependencies);
  const payload: ResetMailPayload = { email, requestId: randomUUID() };
  await enqueueTasks(dependencies.database.pool, RESET_MAIL_TASK, [{ payload, key: `${RESET_MAIL_TASK}/${email}` }]);
}

export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password }: PasswordResetInput,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return redeemCode(dependencies, { purpose: 'password_reset', email }, code, async (transaction) => {
    const account = await findAccount(transaction, email);
    const credential = account && (await findCredential(transaction, account.uid));
    if (!account || !credential?.active) return undefined;
    await savePasswordHash(transaction, account.uid, passwordHash);
    await revokeAccess(transaction, account.uid);
    return startSession(transaction, dependencies.config, account.uid);
  });
}
