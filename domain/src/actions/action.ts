import type { Operation, OperationDraft, WorkspaceState } from '../operations';

export interface ActionContext {
  state: WorkspaceState;
  uid: string;
  now: string;
  createId: () => string;
}

/** One user intent, expanded against the current state into the operations that express it. */
export type Action = (context: ActionContext) => OperationDraft[];

/** Expands every action against the same state. */
export function combineActions(...actions: Action[]): Action {
  return (context) => actions.flatMap((action) => action(context));
}

export function createOperations(action: Action, context: ActionContext): Operation[] {
  return action(context).map(({ path, op, payload }) => {
    // JSON omits undefined values, so the local prediction must not see them either.
    const definedEntries = Object.entries(payload).filter(([, value]) => value !== undefined);
    return { id: context.createId(), path, op, payload: Object.fromEntries(definedEntries), createdAt: context.now };
  });
}

export function createSingleAction(op: Operation['op'], path: string, payload: Operation['payload'] = {}): Action {
  return () => [{ op, path, payload }];
}
