import { decidePush, listOperations, listStateRequirements, parsePushItems } from '@prepline/domain';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { discardCachedPlans } from '../queries/discardCachedPlans';
import { insertOperationResults, listOperationResults } from '../queries/operationResults';
import type { PushResponse } from '../schemas/sync';
import { enqueueLookups, listVehiclesNeedingLookup } from './vehicleLookup';
import { writeAsMember } from './transactions';
import { getCachedSettings, loadRecords, saveState } from './workspaceState';

const BULK_OPERATION_COUNT = 50;

export function pushOperations(
  dependencies: Dependencies,
  identity: Identity,
  inputs: readonly unknown[],
): Promise<PushResponse> {
  const items = parsePushItems(inputs);
  const operations = listOperations(items);

  return writeAsMember(dependencies, identity, async (transaction, head) => {
    const context = { uid: identity.uid, now: new Date().toISOString() };
    const storedResults = await listOperationResults(
      transaction,
      operations.map((operation) => operation.id),
    );
    const initialState = {
      workspace: head.workspace,
      settings: await getCachedSettings(dependencies, transaction, head),
      ...(await loadRecords(transaction, listStateRequirements(operations, context))),
    };

    const { state, results, newResults } = decidePush(initialState, items, storedResults, context);

    if (newResults.length >= BULK_OPERATION_COUNT) await discardCachedPlans(transaction);
    await saveState(transaction, initialState, state);
    await insertOperationResults(transaction, newResults);
    await enqueueLookups(transaction, listVehiclesNeedingLookup(initialState, state));
    return { results, serverTime: context.now };
  });
}
