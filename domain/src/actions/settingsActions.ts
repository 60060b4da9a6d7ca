import type { MemberUpdate, SettingCollection, SettingFields, WorkspaceUpdate } from '../operations';
import { createSingleAction, type Action } from './action';

const COLLECTION_PATHS: Record<SettingCollection, string> = {
  sites: 'sites',
  processes: 'processes',
  jobTemplates: 'job-templates',
  repairTypes: 'repair-types',
  routingRules: 'routing-rules',
  priceEntries: 'price-entries',
  prepPlans: 'prep-plans',
};

export function createSetting<Collection extends SettingCollection>(
  collection: Collection,
  id: string,
  fields: SettingFields<Collection>,
): Action {
  return createSingleAction('set', `${COLLECTION_PATHS[collection]}/${id}`, fields);
}

export function updateSetting<Collection extends SettingCollection>(
  collection: Collection,
  id: string,
  fields: Partial<SettingFields<Collection>>,
): Action {
  return createSingleAction('update', `${COLLECTION_PATHS[collection]}/${id}`, fields);
}

export function deleteSetting(collection: Exclude<SettingCollection, 'sites' | 'processes'>, id: string): Action {
  return createSingleAction('delete', `${COLLECTION_PATHS[collection]}/${id}`);
}

export function updateWorkspace(fields: WorkspaceUpdate): Action {
  return createSingleAction('update', 'workspace', fields);
}

export function updateMember(uid: string, fields: MemberUpdate): Action {
  return createSingleAction('update', `members/${uid}`, fields);
}
