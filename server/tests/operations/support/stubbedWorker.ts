// The worker command with a transcriber that returns STUB_TRANSCRIPT, or never finishes when that is unset.
import { runWorker } from '../../../src/commands/serve';
import { parseConfig } from '../../../src/core/config';
import { openDependencies } from '../../../src/dependencies';
import { createProviders } from '../../../src/providers';

const config = parseConfig(process.env);
const transcriber = { transcribeFile: async () => process.env.STUB_TRANSCRIPT ?? new Promise(() => {}) };

await runWorker(await openDependencies(config, { ...createProviders(config), transcriber }));
