import { createHash } from 'node:crypto';
import pLimit, { type LimitFunction } from 'p-limit';
import pg from 'pg';
import { SetupError, type Config } from './config';
import type { Logger } from './logger';

export interface Queryable {
  query<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<pg.QueryResult<Row>>;
}

export interface Transaction extends Queryable {
  workspaceId: string;
}

type TransactionBody<T> = (transaction: Transaction) => Promise<T>;

export interface Database {
  /** For statements that touch no workspace's rows. */
  pool: pg.Pool;
  /** Reads one snapshot of one workspace. */
  read<T>(workspaceId: string, body: TransactionBody<T>): Promise<T>;
  /** Queues per workspace before taking a connection, so that one busy workspace cannot exhaust the pool. */
  write<T>(workspaceId: string, body: TransactionBody<T>): Promise<T>;
}

const CONNECTION_TIMEOUT_MS = 10_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins, getTypeParser } = pg.types;
  const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(builtins.DATE, String);
  parsers.setTypeParser(builtins.INT8, Number);
  return parsers;
}

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const writeQueues = new Map<string, LimitFunction>();

  async function runTransaction<T>(workspaceId: string, mode: string, body: TransactionBody<T>): Promise<T> {
    const client = await pool.connect();
    try {
      await client.query(
        `BEGIN ${mode}; SET LOCAL ROLE prepline_app; SET LOCAL jit = off; SET LOCAL prepline.workspace_id = ${pg.escapeLiteral(workspaceId)}`,
      );
      const result = await body({
        workspaceId,
        // Naming a statement makes pg prepare it once per connection.
        query: (text, values) => client.query({ name: createHash('sha1').update(text).digest('hex'), text, values }),
      });
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
  }

  return {
    pool,
    read: (workspaceId, body) => runTransaction(workspaceId, 'ISOLATION LEVEL REPEATABLE READ READ ONLY', body),
    async write(workspaceId, body) {
      const enqueue = writeQueues.get(workspaceId) ?? pLimit(1);
      writeQueues.set(workspaceId, enqueue);
      return enqueue(async () => {
        try {
          return await runTransaction(workspaceId, 'READ WRITE', body);
        } finally {
          if (enqueue.pendingCount === 0) writeQueues.delete(workspaceId);
        }
      });
    },
  };
}

/** Connects outside the pool, and explains a failure without revealing the password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraintName;
}
