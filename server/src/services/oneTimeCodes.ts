import { createHmac, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, INVITE_CODE_DAYS, RESET_CODE_MINUTES } from '@prepline/domain';
import { minutesInDay } from 'date-fns/constants';
import type { Config } from '../core/config';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import {
  deleteCode,
  listCodeWorkspaceIds,
  recordCodeAttempt,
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

/** Stores only the hash, and returns the code. */
export async function issueCode(transaction: Transaction, config: Config, key: CodeKey): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  await saveCodeHash(transaction, key, hashCode(config, key, code), LIFETIME_MINUTES[key.purpose]);
  return code;
}

/**
 * Runs `body` in the transaction that deletes the code, so the code stays valid if `body` throws. `body` returns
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
      await deleteCode(transaction, key);
      return body(transaction, head);
    });
    if (session) return session;
  }
  throw new HttpError(403, `invalid_${key.purpose}_code`, 'code does not match email, or is expired or already used');
}
