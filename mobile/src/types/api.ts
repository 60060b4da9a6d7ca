import type { components } from '@/services/api/generated';

/** The API's named schemas, such as `ApiSchemas['PullResponse']`. */
export type ApiSchemas = components['schemas'];

export type Session = ApiSchemas['Session'];
export type Identity = Pick<Session, 'uid' | 'workspaceId'>;
export type PullResponse = ApiSchemas['PullResponse'];
export type PushResponse = ApiSchemas['PushResponse'];
export type PushResult = PushResponse['results'][number];
