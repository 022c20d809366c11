import { addDefaultUser, createConnectionError } from '@cheerline/server/db/database';
import pg from 'pg';

// SQLSTATE codes. Two concurrent CREATE DATABASE statements can fail with either duplicate code.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];
const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl === undefined ? '' : `template ${quoteDatabaseName(templateUrl)}`;
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${quoteDatabaseName(databaseUrl)} ${template}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_CODE)
      throw createConnectionError(databaseUrl, error);
    await createDatabase(databaseUrl).catch((creationError: pg.DatabaseError) => {
      if (!DUPLICATE_DATABASE_CODES.includes(creationError.code ?? '')) throw creationError;
    });
  }
}
