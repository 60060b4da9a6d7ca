import { hashPassword } from '../../server/src/core/passwords';
import type { Dependencies } from '../../server/src/dependencies';
import { findAccount } from '../../server/src/queries/accounts';
import { getSettings } from '../../server/src/queries/settings';
import { addMember } from '../../server/src/services/addMember';
import { signUp } from '../../server/src/services/signUp';
import { writeAsSystem } from '../../server/src/services/transactions';
import { saveState } from '../../server/src/services/workspaceState';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './accounts';
import { addDamagePhotos } from './addDamagePhotos';
import { createDemoState } from './createDemoState';

/** Creates North Motors, unless an earlier run has. */
export async function seedDemo(dependencies: Dependencies): Promise<void> {
  const { pool } = dependencies.database;
  const { admin, ...staff } = DEMO_ACCOUNTS;
  if (await findAccount(pool, staff.manager.email)) return;

  const { workspaceId } =
    (await findAccount(pool, admin.email)) ??
    (await signUp(dependencies, {
      ...admin,
      password: DEMO_PASSWORD,
      workspaceName: 'North Motors',
      siteName: 'Leeds',
    }));
  const passwordHash = await hashPassword(DEMO_PASSWORD);

  await writeAsSystem(dependencies, workspaceId, async (transaction, { workspace }) => {
    const settings = await getSettings(transaction);
    for (const { processNames, ...account } of Object.values(staff)) {
      const processIds = processNames.map((name) => settings.processes.find((process) => process.name === name)!.id);
      settings.members.push(await addMember(transaction, { ...account, siteIds: [], processIds }, passwordHash));
    }
    const initialState = { workspace, settings, vehicles: new Map(), clockEntries: new Map() };
    const demoState = createDemoState(initialState, new Date().toISOString());
    await saveState(transaction, initialState, await addDamagePhotos(dependencies, demoState));
  });
}
