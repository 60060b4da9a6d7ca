import { z } from 'zod';

export interface ParsedPath {
  /** The path with each UUID replaced by `{id}`, such as `vehicles/{id}/jobs/{id}`. */
  pattern: string;
  rootId: string;
  recordId: string;
}

/** Returns undefined unless segments alternate between a collection name and a UUID. */
export function parsePath(path: string): ParsedPath | undefined {
  const segments = path.toLowerCase().split('/');
  const ids = segments.filter((_, index) => index % 2 === 1);
  // The pattern of `idSchema`, without the cost of a schema on each operation of a replay.
  if (!ids.every((id) => z.regexes.guid.test(id))) return undefined;
  return {
    pattern: segments.map((segment, index) => (index % 2 === 1 ? '{id}' : segment)).join('/'),
    rootId: ids[0] ?? '',
    recordId: ids[ids.length - 1] ?? '',
  };
}
