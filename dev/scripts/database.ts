import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { getServerExecutable, runFlaskCommand } from './serverEnvironment';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const MISSING_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/**
 * Returns DATABASE_URL, or else halka_dev on the local PostgreSQL as the current user. Linux
 * packages admit that user without a password only on their Unix socket.
 */
export const getDatabaseUrl = (): string => {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/halka_dev`;
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasSocket ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
};

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
};

/** Runs `text` on a connection of its own, and returns the rows. */
export const queryDatabase = async <Row extends object>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> => {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const advice = 'start it, or set DATABASE_URL to one where you may create databases';
    const summary = `Cannot connect to PostgreSQL at ${client.host}:${client.port}`;
    throw Object.assign(new Error(`${summary} (${message || code}): ${advice}.`), { code });
  }
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
};

const queryMaintenanceDatabase = async (databaseUrl: string, text: string): Promise<void> => {
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), text);
};

const createDatabase = (databaseUrl: string): Promise<void> =>
  queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}
     TEMPLATE template0 ENCODING 'UTF8'`,
  );

export const createDatabaseIfMissing = async (databaseUrl: string): Promise<void> => {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== MISSING_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
};

export const migrateDatabase = async (databaseUrl: string): Promise<void> => {
  await runFlaskCommand(['db', 'upgrade'], databaseUrl);
};

/** Creates and migrates a uniquely named database on the PostgreSQL at `baseUrl`. */
export const createTemporaryDatabase = async (
  baseUrl: string = getDatabaseUrl(),
): Promise<TemporaryDatabase> => {
  // Fails before a database exists if the migration cannot run.
  getServerExecutable('flask');
  const name = `halka_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(baseUrl, name);
  const drop = (): Promise<void> =>
    queryMaintenanceDatabase(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  await createDatabase(url);
  try {
    await migrateDatabase(url);
  } catch (error) {
    await drop();
    throw error;
  }
  return { url, drop };
};
