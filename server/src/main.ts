import { COMMANDS } from './commands';
import { parseConfig, SetupError } from './core/config';
import { closeDependencies, openDependencies } from './dependencies';
import { createProviders } from './providers';

async function runCommand([name = '', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new SetupError(`command must be one of ${[...COMMANDS.keys()].join(', ')}, received "${name}"`);

  const config = parseConfig(process.env);
  const dependencies = await openDependencies(config, createProviders(config));
  try {
    await command(dependencies, commandArguments);
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
