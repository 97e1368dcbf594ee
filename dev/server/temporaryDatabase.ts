import {randomBytes} from 'node:crypto';
import {Client, type QueryResultRow} from 'pg';

const SETUP_HINT =
  'Set DATABASE_URL to a running PostgreSQL whose user may create databases, such as postgres://postgres@localhost:5432/postgres.';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty, uniquely named database on the PostgreSQL at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) {
    throw new Error(`DATABASE_URL is not set. ${SETUP_HINT}`);
  }
  const name = `checkwright_test_${randomBytes(8).toString('hex')}`;
  await queryDatabase(adminUrl, `CREATE DATABASE ${name}`).catch(error => {
    throw new Error(
      `Cannot create a database at DATABASE_URL (${error.message || error.code}). ${SETUP_HINT}`,
    );
  });
  return {
    url: new URL(`/${name}${new URL(adminUrl).search}`, adminUrl).href,
    drop: async () => {
      await queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
