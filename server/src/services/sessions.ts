import { randomUUID } from 'node:crypto';
import type { LoginInput } from '@prepline/domain';
import type { Config } from '../core/config';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import { hashPassword, verifyPassword } from '../core/passwords';
import {
  createRefreshToken,
  hashToken,
  parseRefreshTokenWorkspaceId,
  signAccessToken,
  type Identity,
} from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { findAccount, findCredential } from '../queries/accounts';
import {
  deleteSession,
  deleteSupersededTokens,
  findRefreshTokenIdentity,
  insertRefreshToken,
} from '../queries/refreshTokens';
import type { Session } from '../schemas/auth';

async function issueTokens(
  transaction: Transaction,
  config: Config,
  identity: Identity,
  predecessorHash: string | null,
): Promise<Session> {
  const { uid, workspaceId } = identity;
  const refreshToken = createRefreshToken(workspaceId);
  await insertRefreshToken(transaction, identity, hashToken(refreshToken), predecessorHash);
  return { uid, workspaceId, accessToken: await signAccessToken(identity, config), refreshToken };
}

export function startSession(transaction: Transaction, config: Config, uid: string): Promise<Session> {
  return issueTokens(transaction, config, { uid, workspaceId: transaction.workspaceId, sessionId: randomUUID() }, null);
}

export async function logIn({ database, config }: Dependencies, { email, password }: LoginInput): Promise<Session> {
  const mismatchError = new HttpError(401, 'invalid_credentials', 'email and password do not match an account');
  const account = await findAccount(database.pool, email);
  const credential =
    account && (await database.read(account.workspaceId, (transaction) => findCredential(transaction, account.uid)));
  // An unknown email costs one hash too, so that timing does not reveal which accounts exist.
  if (!credential) await hashPassword(password);
  if (!credential || !(await verifyPassword(credential.passwordHash, password))) throw mismatchError;
  if (!credential.active) throw new HttpError(401, 'account_deactivated', `uid ${account.uid} is deactivated`);

  return database.write(account.workspaceId, async (transaction) => {
    // The password may have been reset, or the account deleted, while the hash was being verified.
    const currentCredential = await findCredential(transaction, account.uid);
    if (currentCredential?.passwordHash !== credential.passwordHash) throw mismatchError;
    return startSession(transaction, config, account.uid);
  });
}

/** A token stays valid until its successor is first used, so a lost response signs nobody out. */
export async function refreshSession({ database, config }: Dependencies, refreshToken: string): Promise<Session> {
  const invalidTokenError = new HttpError(401, 'invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
  const workspaceId = parseRefreshTokenWorkspaceId(refreshToken);
  if (!workspaceId) throw invalidTokenError;

  return database.write(workspaceId, async (transaction) => {
    const tokenHash = hashToken(refreshToken);
    const identity = await findRefreshTokenIdentity(transaction, tokenHash);
    if (!identity) throw invalidTokenError;
    await deleteSupersededTokens(transaction, identity, tokenHash);
    return issueTokens(transaction, config, identity, tokenHash);
  });
}

export async function endSession({ database }: Dependencies, refreshToken: string): Promise<void> {
  const workspaceId = parseRefreshTokenWorkspaceId(refreshToken);
  if (!workspaceId) return;
  await database.write(workspaceId, async (transaction) => {
    const identity = await findRefreshTokenIdentity(transaction, hashToken(refreshToken));
    if (identity) await deleteSession(transaction, identity);
  });
}
