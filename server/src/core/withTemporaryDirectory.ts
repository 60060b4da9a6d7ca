import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Creates a directory under `parentDirectory` and deletes it when `body` settles. */
export async function withTemporaryDirectory<T>(
  parentDirectory: string,
  body: (directory: string) => Promise<T>,
): Promise<T> {
  await mkdir(parentDirectory, { recursive: true });
  const directory = await mkdtemp(join(parentDirectory, 'prepline-'));
  try {
    return await body(directory);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
