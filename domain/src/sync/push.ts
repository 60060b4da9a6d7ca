import {
  applyOperations,
  describeIssue,
  operationSchema,
  REJECTION_STATUSES,
  type Operation,
  type OperationContext,
  type OperationOutcome,
  type RejectionCode,
  type WorkspaceState,
} from '../operations';

export interface OperationResult {
  id: string;
  status: 200 | 403 | 404 | 409 | 422;
  code?: RejectionCode;
  message?: string;
  existingId?: string;
}

/** One element of a push: a well-formed operation, or the 422 result of a malformed one. */
export type PushItem = { operation: Operation } | { result: OperationResult };

export interface PushDecision {
  state: WorkspaceState;
  /** One result per item, in order. */
  results: OperationResult[];
  /** The results to store with the state, so that a retry is answered without being applied again. */
  newResults: OperationResult[];
}

/** Validates each element separately, so that no content can fail the batch. */
export function parsePushItems(inputs: readonly unknown[]): PushItem[] {
  return inputs.map((input) => {
    const parsed = operationSchema.safeParse(input, { reportInput: true });
    if (parsed.success) return { operation: parsed.data };
    const id =
      typeof input === 'object' && input !== null && 'id' in input && typeof input.id === 'string' ? input.id : '';
    return {
      result: {
        id,
        status: 422,
        code: 'invalid_operation',
        message: parsed.error.issues.map(describeIssue).join('; '),
      },
    };
  });
}

export function listOperations(items: readonly PushItem[]): Operation[] {
  return items.flatMap((item) => ('operation' in item ? [item.operation] : []));
}

function createResult(id: string, outcome: OperationOutcome): OperationResult {
  if (outcome.ok) return { id, status: 200 };
  const { code, message, existingId } = outcome;
  return { id, status: REJECTION_STATUSES[code], code, message, existingId };
}

/** Applies each operation id at most once; `storedResults` holds the results of earlier pushes. */
export function decidePush(
  initialState: WorkspaceState,
  items: readonly PushItem[],
  storedResults: readonly OperationResult[],
  context: OperationContext,
): PushDecision {
  const resultsById = new Map(storedResults.map((result) => [result.id, result]));
  const newOperations = new Map<string, Operation>();
  for (const operation of listOperations(items)) {
    if (!resultsById.has(operation.id) && !newOperations.has(operation.id)) newOperations.set(operation.id, operation);
  }

  const { state, outcomes } = applyOperations(initialState, [...newOperations.values()], context);
  const newResults = [...newOperations.keys()].map((id, index) => createResult(id, outcomes[index]!));
  for (const result of newResults) resultsById.set(result.id, result);
  const results = items.map((item) => ('result' in item ? item.result : resultsById.get(item.operation.id)!));
  return { state, results, newResults };
}
