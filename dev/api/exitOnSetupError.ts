import { SetupError } from '../../server/src/core/config';

/** Prints a `SetupError` without its stack and exits with status 1. Rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
