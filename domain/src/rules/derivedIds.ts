import { v5 } from 'uuid';

/** A deterministic UUID, so that two phones creating the same derived record agree on its id. */
export function deriveId(parentId: string, name: string): string {
  return v5(`${parentId}/${name}`, v5.URL);
}
