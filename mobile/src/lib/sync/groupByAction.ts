import type { Operation } from '@prepline/domain';

/** What the user did with one tap. */
export interface UnsentAction {
  createdAt: string;
  operations: Operation[];
  /** Of the vehicles that the operations address. */
  registrations: Set<string>;
}

/** The operations of an action are adjacent in the outbox and share their `createdAt`. */
export function groupByAction(entries: readonly { operation: Operation; registration?: string }[]): UnsentAction[] {
  const unsentActions: UnsentAction[] = [];
  for (const { operation, registration } of entries) {
    let action = unsentActions.at(-1);
    if (action?.createdAt !== operation.createdAt) {
      action = { createdAt: operation.createdAt, operations: [], registrations: new Set() };
      unsentActions.push(action);
    }
    action.operations.push(operation);
    if (registration) action.registrations.add(registration);
  }
  return unsentActions;
}
