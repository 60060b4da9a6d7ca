import { migrateDatabase } from '../core/migrateDatabase';
import type { Dependencies } from '../dependencies';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { runApi, runWorker } from './serve';
import { runActivate, runRotateSyncEpochs, runSetTrialEnd } from './workspaces';

export type Command = (dependencies: Dependencies, commandArguments: string[]) => Promise<void>;

export const COMMANDS = new Map<string, Command>([
  ['migrate', ({ config, logger }) => migrateDatabase(config.DATABASE_URL, MIGRATIONS_DIRECTORY, logger)],
  ['api', runApi],
  ['worker', runWorker],
  ['activate', runActivate],
  ['set-trial-end', runSetTrialEnd],
  ['rotate-sync-epochs', runRotateSyncEpochs],
]);
