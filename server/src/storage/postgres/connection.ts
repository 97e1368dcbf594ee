import {runner as runMigrations} from 'node-pg-migrate';
import path from 'node:path';
import {Pool, TypeOverrides, types, type PoolClient} from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../../migrations');
const CONNECTION_TIMEOUT_MS = 30_000;

export interface Logger {
  info(message: string): void;
  warn(message: string): void;
}

/** One data set within an open transaction. */
export interface DataSetConnection {
  client: PoolClient;
  dataSetId: number;
}

/** Returns columns in the domain's formats. A date stays text, so it never passes through a time zone. */
function createTypeParsers(): TypeOverrides {
  const {INT8, DATE, TIMESTAMPTZ} = types.builtins;
  const parseInstant = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, text => parseInstant(text).toISOString());
  return parsers;
}

async function migrateDatabase(pool: Pool, logger: Logger): Promise<void> {
  const dbClient = await pool.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await runMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Instances that start together take turns.
      advisoryLockMode: 'wait',
      log: message => logger.info(message),
    });
  } finally {
    dbClient.release();
  }
}

/** Connects and applies the pending migrations. */
export async function openPool(
  databaseUrl: string,
  logger: Logger,
): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // The type parsers read ISO dates, whatever the database's default is.
    onConnect: client => client.query('SET DateStyle = ISO'),
  });
  // An `error` event with no listener would end the process. The pool replaces the connection.
  const logConnectionError = ({message}: Error) =>
    logger.warn(`PostgreSQL connection lost: ${message}`);
  pool.on('error', logConnectionError);
  pool.on('acquire', client => client.on('error', logConnectionError));
  pool.on('release', (_error, client) =>
    client.off('error', logConnectionError),
  );
  await migrateDatabase(pool, logger);
  return pool;
}

export async function runInTransaction<Result>(
  pool: Pool,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ',
  task: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await task(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection, which also rolls back.
    await client.query('ROLLBACK').then(() => client.release(), client.release);
    throw error;
  }
}
