import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrateDatabase } from '@/dev/scripts/database';
import { findFreePort } from '@/dev/scripts/serverProcess';
import { startDaemon } from '@/test/faults/support/daemon';

const readOutput = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
const getOwner = () =>
  process.getuid?.() === 0
    ? {
        uid: Number(readOutput('id', '-u', 'postgres')),
        gid: Number(readOutput('id', '-g', 'postgres')),
      }
    : null;

/** A migrated PostgreSQL cluster of its own, in a temporary directory, on a free loopback port. */
export const startPostgres = async () => {
  const binDirectory = readOutput('pg_config', '--bindir');
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'halka-postgres-'));
  const owner = getOwner();
  if (owner) chownSync(dataDirectory, owner.uid, owner.gid);
  // The C locale keeps the log line that signals readiness in English.
  const options = { ...owner, cwd: dataDirectory, env: { ...process.env, LC_ALL: 'C' } };
  const initArgs = ['-D', dataDirectory, '-U', 'halka', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  execFileSync(path.join(binDirectory, 'initdb'), initArgs, options);

  const port = await findFreePort();
  const args = ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', ''];
  const launch = () =>
    startDaemon(path.join(binDirectory, 'postgres'), args, 'ready to accept connections', options);
  let stopDaemon = await launch();

  const postgres = {
    url: `postgresql://halka@127.0.0.1:${port}/postgres`,
    /** An immediate shutdown: open transactions are cut off, and the next start runs recovery. */
    crash: () => stopDaemon('SIGQUIT'),
    restart: async () => {
      stopDaemon = await launch();
    },
    remove: async () => {
      await postgres.crash();
      rmSync(dataDirectory, { recursive: true });
    },
  };
  await migrateDatabase(postgres.url).catch(async (error) => {
    await postgres.remove();
    throw error;
  });
  return postgres;
};
