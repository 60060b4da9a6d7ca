import { deriveId, parsePath, type Operation } from '@prepline/domain';
import type { OutboxEntry } from './outbox';

/** A rejected operation, followed by the rejected operations that depend on it. */
export interface RejectedGroup {
  cause: OutboxEntry;
  rejection: NonNullable<OutboxEntry['rejection']>;
  dependants: OutboxEntry[];
}

function listReferencedPaths({ path, payload }: Operation): string[] {
  const vehiclePath = `vehicles/${parsePath(path)?.rootId}`;
  const jobId = payload.jobId ?? payload.sourceJobId;
  // A damage job has the id of its damage item.
  const paths = [path, vehiclePath, path.replace('/jobs/', '/damage-items/')];
  return typeof jobId === 'string' ? [...paths, `${vehiclePath}/jobs/${jobId}`] : paths;
}

export function listRejectedGroups(outbox: readonly OutboxEntry[]): RejectedGroup[] {
  const groups: RejectedGroup[] = [];
  const groupsByCreatedPath = new Map<string, RejectedGroup>();
  for (const entry of outbox) {
    if (!entry.rejection) continue;
    let group = listReferencedPaths(entry.operation)
      .map((path) => groupsByCreatedPath.get(path))
      .find(Boolean);
    if (group) {
      group.dependants.push(entry);
    } else {
      group = { cause: entry, rejection: entry.rejection, dependants: [] };
      groups.push(group);
    }
    if (entry.operation.op === 'set') groupsByCreatedPath.set(entry.operation.path, group);
  }
  return groups;
}

/** Readdresses the dependants of a duplicate check-in or clock-in to the record that already exists. */
export function redirectDependants({ cause, dependants }: RejectedGroup, existingId: string): OutboxEntry[] {
  const duplicateId = parsePath(cause.operation.path)?.recordId ?? '';
  const replacementIds = new Map([[duplicateId, existingId]]);
  // Standard jobs derive their ids from the vehicle's; deriving them again keeps them from doubling.
  for (const { operation } of dependants) {
    const { templateId } = operation.payload;
    if (typeof templateId === 'string')
      replacementIds.set(deriveId(duplicateId, templateId), deriveId(existingId, templateId));
  }

  const replaceId = (value: unknown) => (typeof value === 'string' ? (replacementIds.get(value) ?? value) : value);
  return dependants.map((entry) => ({
    ...entry,
    operation: {
      ...entry.operation,
      path: entry.operation.path.split('/').map(replaceId).join('/'),
      payload: Object.fromEntries(
        Object.entries(entry.operation.payload).map(([field, value]) => [field, replaceId(value)]),
      ),
    },
  }));
}
