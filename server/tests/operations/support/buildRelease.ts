import { cp, mkdir, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { dependencies } from '../../../package.json';
import { runProgram } from '../../../src/core/programs';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));
const STUBBED_WORKER_PATH = fileURLToPath(new URL('stubbedWorker.ts', import.meta.url));
const BUILD_TIMEOUT_MS = 60_000;

/** Links only the production dependencies, so that the bundle fails to start if it imports any other package. */
export async function buildRelease(releaseDirectory) {
  const buildArguments = [STUBBED_WORKER_PATH, '--entry-names=[name]', `--outdir=${join(releaseDirectory, 'dist')}`];
  await runProgram('npm', ['run', 'build', '--prefix', SERVER_DIRECTORY, '--', ...buildArguments], BUILD_TIMEOUT_MS);
  for (const name of ['package.json', 'migrations'])
    await cp(join(SERVER_DIRECTORY, name), join(releaseDirectory, name), { recursive: true });
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(releaseDirectory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, 'node_modules', name), linkPath);
  }
}
