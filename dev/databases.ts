import {Client, escapeIdentifier} from 'pg';
import {setDefaultUser} from '../server/src/database/pool';

/** The PostgreSQL server on which dev runs, tests and benchmarks make their databases. */
export const postgresUrl = (): string =>
  process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres';

export function databaseUrlOf(name: string): string {
  const url = new URL(postgresUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(sql: string, values?: string[]) {
  setDefaultUser(postgresUrl());
  const client = new Client(databaseUrlOf('postgres'));
  await client.connect();
  try {
    return (await client.query<{datname: string}>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function listDatabases(prefix: string): Promise<string[]> {
  const rows = await administer(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  return rows.map(row => row.datname);
}

/** Gives the new database's address. */
export async function createDatabase(
  name: string,
  template = 'template0',
): Promise<string> {
  await administer(
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`,
  );
  return databaseUrlOf(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(
    `drop database if exists ${escapeIdentifier(name)} with (force)`,
  );
}
