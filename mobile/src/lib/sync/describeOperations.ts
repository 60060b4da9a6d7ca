import { findProcess, parsePath, type Operation, type WorkspaceState } from '@prepline/domain';
import { OPERATION_LABELS, operationStrings } from '@/i18n/sync';

function getOperationLabel({ op, path, payload }: Operation): string {
  const pattern = parsePath(path)?.pattern ?? '';
  if (payload.isCancelled) return operationStrings.cancelJob;
  if (payload.isUndo) return operationStrings.undoCompletion;
  if (pattern.endsWith('-entries/{id}') && 'reason' in payload)
    return op === 'set' ? operationStrings.addShift : operationStrings.correctTime;
  const isJobUpdate = op === 'update' && pattern === 'vehicles/{id}/jobs/{id}';
  const stateLabel = isJobUpdate ? operationStrings.jobStates[String(payload.state)] : undefined;
  return stateLabel ?? OPERATION_LABELS[`${op} ${pattern}`] ?? operationStrings.settingsChange;
}

function findSubject({ path, payload }: Operation, state: WorkspaceState): string | undefined {
  const { rootId = '', recordId = '' } = parsePath(path) ?? {};
  const { title, name, text, bayNote, jobId = recordId } = payload;
  const job = state.vehicles.get(rootId)?.jobs.find((candidate) => candidate.id === jobId);
  const subject = title ?? name ?? text ?? bayNote ?? job?.title ?? findProcess(state.settings, recordId)?.name;
  return typeof subject === 'string' ? subject : undefined;
}

function isTimerStop({ op, path }: Operation): boolean {
  return op === 'update' && parsePath(path)?.pattern === 'vehicles/{id}/time-entries/{id}';
}

/**
 * Describes the operations of one action by its purpose, such as "Approve job: Tyre, Full valet". The purpose is its
 * first operation, except that starting, completing and clocking out begin by stopping the running timer.
 */
export function describeOperations(operations: readonly Operation[], state: WorkspaceState): string {
  const mainOperation = operations.find((operation) => !isTimerStop(operation)) ?? operations[0];
  if (!mainOperation) return '';
  const label = getOperationLabel(mainOperation);
  const subjects = operations
    .filter((operation) => getOperationLabel(operation) === label)
    .map((operation) => findSubject(operation, state))
    .filter(Boolean);
  return subjects.length > 0 ? `${label}: ${[...new Set(subjects)].join(', ')}` : label;
}
