import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface TestDatabase {
  url: string;
  /** Runs one statement on its own connection and returns the rows. */
  runQuery: (statement: string) => Promise<Record<string, unknown>[]>;
  drop: () => Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `swipe_remote_test_${randomBytes(8).toString('hex')}`;
  await runQuery(ADMIN_DATABASE_URL, `create database ${databaseName}`);

  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = databaseName;
  return {
    url: url.href,
    runQuery: (statement) => runQuery(url.href, statement),
    drop: async () => {
      await runQuery(ADMIN_DATABASE_URL, `drop database ${databaseName} with (force)`);
    },
  };
}

async function runQuery(
  databaseUrl: string,
  statement: string,
): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect().catch((cause) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address}. Start it or set DATABASE_URL.`, {
      cause,
    });
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}
