import { createHmac, hkdfSync } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, INVITE_CODE_DAYS, RESET_CODE_MINUTES } from '@prepline/domain';
import { minutesInDay } from 'date-fns/constants';
import type { Config } from '../core/config';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import {
  listCodeWorkspaceIds,
  recordCodeAttempt,
  revokeCode,
  saveCodeHash,
  type CodeKey,
} from '../queries/oneTimeCodes';
import type { VersionedTransaction } from '../queries/recordTable';
import type { WorkspaceHead } from '../queries/workspaces';
import type { Session } from '../schemas/auth';
import { writeAsSystem } from './transactions';

const LIFETIME_MINUTES = { invite: INVITE_CODE_DAYS * minutesInDay, password_reset: RESET_CODE_MINUTES };

/** Keyed, because an unkeyed hash of a 40-bit code could be brute-forced from a copy of the database. */
function hashCode(config: Config, { purpose, email }: CodeKey, code: string): string {
  return createHmac('sha256', config.ACCESS_TOKEN_SECRET).update(`${purpose}/${email}/${code}`).digest('base64url');
}

/** The code follows from the random `requestId` and the secret, so it can be mailed again without being stored. */
function deriveCode(config: Config, { purpose, email }: CodeKey, requestId: string): string {
  const byteCount = CODE_LENGTH * Uint32Array.BYTES_PER_ELEMENT;
  const bytes = hkdfSync('sha256', config.ACCESS_TOKEN_SECRET, requestId, `${purpose}/${email}`, byteCount);
  return Array.from(new Uint32Array(bytes), (value) => CODE_ALPHABET[value % CODE_ALPHABET.length]).join('');
}

/** Stores only the hash. Returns the same code for the same `requestId`, or undefined once that code is revoked. */
export async function issueCode(
  transaction: Transaction,
  config: Config,
  key: CodeKey,
  requestId: string,
): Promise<string | undefined> {
  const code = deriveCode(config, key, requestId);
  const isUsable = await saveCodeHash(transaction, key, hashCode(config, key, code), LIFETIME_MINUTES[key.purpose]);
  return isUsable ? code : undefined;
}

/**
 * Runs `body` in the transaction that revokes the code, so the code stays valid if `body` throws. `body` returns
 * undefined to refuse it. Every refusal is the same error, which reveals nothing about the email.
 */
export async function redeemCode(
  dependencies: Dependencies,
  key: CodeKey,
  code: string,
  body: (transaction: VersionedTransaction, head: WorkspaceHead) => Promise<Session | undefined>,
): Promise<Session> {
  const codeHash = hashCode(dependencies.config, key, code);
  for (const workspaceId of await listCodeWorkspaceIds(dependencies.database.pool, key)) {
    const session = await writeAsSystem(dependencies, workspaceId, async (transaction, head) => {
      if (!(await recordCodeAttempt(transaction, key, codeHash))) return undefined;
      await revokeCode(transaction, key);
      return body(transaction, head);
    });
    if (session) return session;
  }
  throw new HttpError(403, `invalid_${key.purpose}_code`, 'code does not match email, or is expired or already used');
}
