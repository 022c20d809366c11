import { addDefaultUser } from '@cheerline/server/db/database';
import pg from 'pg';
import { replaceDatabaseName } from '../../dev/databases';

export async function connectToDatabase(databaseUrl) {
  const client = new pg.Client(addDefaultUser(databaseUrl));
  await client.connect();
  return client;
}

/** Simulates an outage of one database: its connections are terminated and new ones are refused. */
export async function setDatabaseAvailability(databaseUrl, isAvailable) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const client = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.query(`alter database ${pg.escapeIdentifier(name)} allow_connections ${isAvailable}`);
  if (!isAvailable) {
    await client.query(
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and backend_type = 'client backend'",
      [name],
    );
  }
  await client.end();
}
