import { randomUUID } from 'node:crypto';
import { createDefaultSettings, createWorkspace, type SignUpInput } from '@prepline/domain';
import { isUniqueViolation } from '../core/database';
import { HttpError } from '../core/HttpError';
import { hashPassword } from '../core/passwords';
import type { Dependencies } from '../dependencies';
import { savePasswordHash } from '../queries/accounts';
import { saveSettings } from '../queries/settings';
import { insertWorkspace } from '../queries/workspaces';
import type { Session } from '../schemas/auth';
import { startSession } from './sessions';

export function createEmailConflictError(): HttpError {
  return new HttpError(409, 'email_in_use', 'email already belongs to an account');
}

export function rethrowEmailConflict(error: unknown): never {
  throw isUniqueViolation(error, 'members_email_key') ? createEmailConflictError() : error;
}

export async function signUp(
  { database, config }: Dependencies,
  { password, ...names }: SignUpInput,
): Promise<Session> {
  const input = { ...names, workspaceId: randomUUID(), uid: randomUUID(), now: new Date().toISOString() };
  const passwordHash = await hashPassword(password);

  return database
    .write(input.workspaceId, async (transaction) => {
      const { version } = await insertWorkspace(transaction, createWorkspace(input));
      await saveSettings({ ...transaction, version }, undefined, createDefaultSettings(input));
      await savePasswordHash(transaction, input.uid, passwordHash);
      return startSession(transaction, config, input.uid);
    })
    .catch(rethrowEmailConflict);
}
