import { pino, type Logger } from 'pino';
import type { Config } from './config';

export type { Logger };

export function createLogger(config: Pick<Config, 'LOG_LEVEL'>): Logger {
  // pg errors carry row values in `detail` and `where`, and connection credentials in `client`.
  return pino({ level: config.LOG_LEVEL, redact: { paths: ['err.detail', 'err.where', 'err.client'], remove: true } });
}
