import { findProcess, parsePath, type Operation, type WorkspaceState } from '@prepline/domain';
import { OPERATION_LABELS, operationStrings } from '@/i18n/sync';

function getOperationLabel({ op, payload }: Operation, pattern: string): string {
  if (payload.isCancelled) return operationStrings.cancelJob;
  if (payload.isUndo) return operationStrings.undoCompletion;
  if (pattern.endsWith('-entries/{id}') && 'reason' in payload) return operationStrings.correctTime;
  const isJobUpdate = op === 'update' && pattern === 'vehicles/{id}/jobs/{id}';
  const stateLabel = isJobUpdate ? operationStrings.jobStates[String(payload.state)] : undefined;
  return stateLabel ?? OPERATION_LABELS[`${op} ${pattern}`] ?? operationStrings.settingsChange;
}

/** For example "Complete job: Full valet". */
export function describeOperation(operation: Operation, state: WorkspaceState): string {
  const { pattern = '', rootId = '', recordId = '' } = parsePath(operation.path) ?? {};
  const { title, name, text, bayNote, jobId = recordId } = operation.payload;
  const job = state.vehicles.get(rootId)?.jobs.find((candidate) => candidate.id === jobId);
  const subject = title ?? name ?? text ?? bayNote ?? job?.title ?? findProcess(state.settings, recordId)?.name;
  const label = getOperationLabel(operation, pattern);
  return typeof subject === 'string' && subject !== '' ? `${label}: ${subject}` : label;
}
