import { randomUUID } from 'node:crypto';
import { isWorkspaceReadOnly, type InviteAcceptanceInput, type NewInviteInput, type Workspace } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import { hashPassword } from '../core/passwords';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { findAccount } from '../queries/accounts';
import {
  deleteInvite,
  findInvite,
  listInvites,
  updateDeliveryStatus,
  upsertInvite,
  type StoredInvite,
} from '../queries/invites';
import { deleteCode } from '../queries/oneTimeCodes';
import { getSettings } from '../queries/settings';
import { enqueueTasks } from '../queries/tasks';
import type { Session } from '../schemas/auth';
import type { Invite } from '../schemas/team';
import { addMember } from './addMember';
import { INVITE_MAIL_TASK, requireMailer, type InviteMailPayload } from './mail';
import { redeemCode } from './oneTimeCodes';
import { startSession } from './sessions';
import { createEmailConflictError } from './signUp';
import { readAsMember, requireAdmin, writeAsMember } from './transactions';

function requireWritableWorkspace(workspace: Workspace, errorCode: string): void {
  if (isWorkspaceReadOnly(workspace, new Date().toISOString()))
    throw new HttpError(403, errorCode, `the trial ended at ${workspace.trialEndsAt}`);
}

function requireKnownIds(parameterName: string, ids: string[], records: { id: string }[]): void {
  const unknownId = ids.find((id) => !records.some((record) => record.id === id));
  if (unknownId) throw new HttpError(422, 'unknown_setting', `${parameterName} contains unknown id ${unknownId}`);
}

async function requireInvite(transaction: Transaction, inviteId: string): Promise<StoredInvite> {
  const invite = await findInvite(transaction, 'id', inviteId);
  if (!invite) throw new HttpError(404, 'invite_not_found', `inviteId ${inviteId} does not exist`);
  return invite;
}

function writeInvites(
  dependencies: Dependencies,
  identity: Identity,
  body: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return writeAsMember(dependencies, identity, (transaction, { member, workspace }) => {
    requireAdmin(member);
    requireWritableWorkspace(workspace, 'read_only');
    return body(transaction);
  });
}

/** Invalidates the invite's previous code at once; the task issues the next one. */
async function enqueueInviteMail(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, email }: StoredInvite,
): Promise<void> {
  requireMailer(dependencies);
  await deleteCode(transaction, { purpose: 'invite', email });
  await updateDeliveryStatus(transaction, id, 'queued');
  const payload: InviteMailPayload = { workspaceId: transaction.workspaceId, inviteId: id, requestId: randomUUID() };
  await enqueueTasks(transaction, INVITE_MAIL_TASK, [{ payload, key: `${INVITE_MAIL_TASK}/${id}` }]);
}

export function getInvites(dependencies: Dependencies, identity: Identity): Promise<Invite[]> {
  return readAsMember(dependencies, identity, (transaction, { member }) => {
    requireAdmin(member);
    return listInvites(transaction);
  });
}

/** Replaces a pending invite for the same email, so that a request can be repeated after a lost response. */
export function createInvite(dependencies: Dependencies, identity: Identity, input: NewInviteInput): Promise<void> {
  return writeInvites(dependencies, identity, async (transaction) => {
    const { sites, processes } = await getSettings(transaction);
    requireKnownIds('siteIds', input.siteIds, sites);
    requireKnownIds('processIds', input.processIds, processes);
    if (await findAccount(transaction, input.email)) throw createEmailConflictError();
    await enqueueInviteMail(dependencies, transaction, await upsertInvite(transaction, input));
  });
}

export function resendInvite(dependencies: Dependencies, identity: Identity, inviteId: string): Promise<void> {
  return writeInvites(dependencies, identity, async (transaction) =>
    enqueueInviteMail(dependencies, transaction, await requireInvite(transaction, inviteId)),
  );
}

export function revokeInvite(dependencies: Dependencies, identity: Identity, inviteId: string): Promise<void> {
  return writeInvites(dependencies, identity, async (transaction) => {
    const { email } = await requireInvite(transaction, inviteId);
    await deleteCode(transaction, { purpose: 'invite', email });
    await deleteInvite(transaction, inviteId);
  });
}

export async function acceptInvite(
  dependencies: Dependencies,
  { email, code, displayName, password }: InviteAcceptanceInput,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return redeemCode(dependencies, { purpose: 'invite', email }, code, async (transaction, { workspace }) => {
    requireWritableWorkspace(workspace, 'invite_workspace_read_only');
    const invite = await findInvite(transaction, 'email', email);
    if (!invite) return undefined;
    const { id, ...fields } = invite;
    await deleteInvite(transaction, id);
    const member = await addMember(transaction, { ...fields, displayName }, passwordHash);
    return startSession(transaction, dependencies.config, member.uid);
  });
}
