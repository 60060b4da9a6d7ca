// Runs before the file watcher, which would keep `npm run dev` alive after a failed connection.
import { createDatabaseIfMissing } from './createDatabaseIfMissing';
import { exitOnSetupError } from './exitOnSetupError';
import { readDevConfig } from './readDevConfig';

try {
  await createDatabaseIfMissing(readDevConfig().DATABASE_URL);
} catch (error) {
  exitOnSetupError(error);
}
