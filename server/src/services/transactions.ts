import { isAdmin, isManager, type MemberScope } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { findCaller, type Caller } from '../queries/accounts';
import type { VersionedTransaction } from '../queries/recordTable';
import { incrementWorkspaceVersion, type WorkspaceHead } from '../queries/workspaces';

export async function requireCaller(transaction: Transaction, identity: Identity): Promise<Caller> {
  const caller = await findCaller(transaction, identity);
  if (!caller) throw new HttpError(401, 'unauthenticated', `uid ${identity.uid} has no active session`);
  return caller;
}

export function readAsMember<T>(
  { database }: Dependencies,
  identity: Identity,
  body: (transaction: Transaction, caller: Caller) => T | Promise<T>,
): Promise<T> {
  return database.read(identity.workspaceId, async (transaction) =>
    body(transaction, await requireCaller(transaction, identity)),
  );
}

/** Reads the member after taking the version lock, so that a concurrent demotion or deactivation is seen. */
export function writeAsMember<T>(
  { database }: Dependencies,
  identity: Identity,
  body: (transaction: VersionedTransaction, caller: Caller) => Promise<T>,
): Promise<T> {
  return database.write(identity.workspaceId, async (transaction) => {
    const [, caller] = await Promise.all([
      incrementWorkspaceVersion(transaction),
      requireCaller(transaction, identity),
    ]);
    return body({ ...transaction, version: caller.version }, caller);
  });
}

/** For worker tasks and operator commands. Returns undefined when the workspace does not exist. */
export function writeAsSystem<T>(
  { database }: Dependencies,
  workspaceId: string,
  body: (transaction: VersionedTransaction, head: WorkspaceHead) => Promise<T>,
): Promise<T | undefined> {
  return database.write(workspaceId, async (transaction) => {
    const head = await incrementWorkspaceVersion(transaction);
    return head && body({ ...transaction, version: head.version }, head);
  });
}

export function getCaller(dependencies: Dependencies, identity: Identity): Promise<Caller> {
  return readAsMember(dependencies, identity, (_transaction, caller) => caller);
}

export function requireManager(member: MemberScope): void {
  if (!isManager(member))
    throw new HttpError(403, 'forbidden', `role must be admin or manager, received ${member.role}`);
}

export function requireAdmin(member: MemberScope): void {
  if (!isAdmin(member)) throw new HttpError(403, 'forbidden', `role must be admin, received ${member.role}`);
}
