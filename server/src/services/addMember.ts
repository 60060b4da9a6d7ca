import { randomUUID } from 'node:crypto';
import type { Member } from '@prepline/domain';
import { savePasswordHash } from '../queries/accounts';
import type { VersionedTransaction } from '../queries/recordTable';
import { getSettings, saveSettings } from '../queries/settings';
import { notifyChange } from '../queries/workspaces';
import { rethrowEmailConflict } from './signUp';

export type NewMember = Pick<Member, 'email' | 'displayName' | 'role' | 'siteIds' | 'processIds'>;

export async function addMember(
  transaction: VersionedTransaction,
  fields: NewMember,
  passwordHash: string,
): Promise<Member> {
  const member = {
    ...fields,
    uid: randomUUID(),
    workspaceId: transaction.workspaceId,
    active: true,
    fieldUpdatedAt: {},
  };
  const settings = await getSettings(transaction);
  await saveSettings(transaction, settings, { ...settings, members: [...settings.members, member] }).catch(
    rethrowEmailConflict,
  );
  await savePasswordHash(transaction, member.uid, passwordHash);
  notifyChange(transaction);
  return member;
}
