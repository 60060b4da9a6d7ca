import { decidePush, listOperations, listStateRequirements, parsePushItems } from '@prepline/domain';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { insertOperationResults, listOperationResults } from '../queries/operationResults';
import type { PushResponse } from '../schemas/sync';
import { enqueueLookups, listVehiclesNeedingLookup } from './vehicleLookup';
import { writeAsMember } from './transactions';
import { getCachedSettings, loadRecords, saveState } from './workspaceState';

export function pushOperations(
  dependencies: Dependencies,
  identity: Identity,
  inputs: readonly unknown[],
): Promise<PushResponse> {
  const items = parsePushItems(inputs);
  const operations = listOperations(items);

  return writeAsMember(dependencies, identity, async (transaction, head) => {
    const context = { uid: identity.uid, now: new Date().toISOString() };
    const operationIds = operations.map((operation) => operation.id);
    const [storedResults, settings, records] = await Promise.all([
      listOperationResults(transaction, operationIds),
      getCachedSettings(dependencies, transaction, head),
      loadRecords(transaction, listStateRequirements(operations, context)),
    ]);
    const initialState = { workspace: head.workspace, settings, ...records };

    const { state, results, newResults } = decidePush(initialState, items, storedResults, context);

    await Promise.all([
      insertOperationResults(transaction, newResults),
      saveState(transaction, initialState, state),
      enqueueLookups(transaction, listVehiclesNeedingLookup(initialState, state)),
    ]);
    return { results, serverTime: context.now };
  });
}
