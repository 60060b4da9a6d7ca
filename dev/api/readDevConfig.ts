import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../../server/src/core/config';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/prepline_dev',
  ACCESS_TOKEN_SECRET: 'development-only-secret-0123456789abcdef',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../../.data/media', import.meta.url)),
  LOG_LEVEL: 'warn',
};

export function readDevConfig(): Config {
  return parseConfig({ ...DEV_DEFAULTS, ...process.env });
}
