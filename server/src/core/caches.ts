import type { Settings } from '@prepline/domain';
import { LRUCache } from 'lru-cache';
import type { QueryResult } from 'pg';
import type { VerifiedIdentity } from './tokens';

export type Caches = ReturnType<typeof createCaches>;

/** Each key determines its value for good, so no entry is ever stale and processes need not share them. */
export function createCaches() {
  return {
    /** By access token. */
    identities: new LRUCache<string, VerifiedIdentity>({ max: 10_000 }),
    /** By workspace and settings version. */
    settings: new LRUCache<string, Settings>({ max: 500 }),
    /** By workspace version and statement. */
    pullQueries: new LRUCache<string, Promise<QueryResult>>({ max: 1000, ttl: 500, ttlAutopurge: true }),
  };
}
