import { z } from 'zod';
import {
  idSchema,
  timestampSchema,
  type ClockEntry,
  type Member,
  type Settings,
  type Vehicle,
  type Workspace,
} from '../model';

export const operationSchema = z.object({
  id: idSchema,
  path: z.string().max(200),
  op: z.enum(['set', 'update', 'delete']),
  payload: z.record(z.string(), z.unknown()).default({}),
  createdAt: timestampSchema,
});

export type Operation = z.infer<typeof operationSchema>;

/** An operation before the outbox assigns its id and timestamp. */
export type OperationDraft = Pick<Operation, 'path' | 'op' | 'payload'>;

/** The phone holds everything that its member can see; the server loads `listStateRequirements` for each push. */
export interface WorkspaceState {
  workspace: Workspace;
  settings: Settings;
  vehicles: ReadonlyMap<string, Vehicle>;
  clockEntries: ReadonlyMap<string, ClockEntry>;
}

/** Replacement records. Unchanged children keep their identity, so storage and screens can diff by reference. */
export interface StateChanges {
  workspace?: Workspace;
  settings?: Settings;
  vehicles?: Vehicle[];
  clockEntries?: ClockEntry[];
}

export interface OperationContext {
  uid: string;
  now: string;
}

/** Who caused a derived change, and when. */
export interface ChangeSource {
  operationId: string;
  uid: string | null;
  timestamp: string;
}

export interface HandlerContext extends WorkspaceState, ChangeSource {
  uid: string;
  member: Member;
  /** The operation's `createdAt`, capped at `now`. */
  timestamp: string;
  now: string;
  /** The first id in the path; empty for `workspace`. */
  rootId: string;
  /** The last id in the path. */
  recordId: string;
}
