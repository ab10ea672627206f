import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Returns the path of an executable in the server's virtual environment. */
export const getServerExecutable = (name: string): string => {
  const executable = path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
  if (!existsSync(executable)) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
  return executable;
};

/** Runs a command of the server's Flask CLI, and returns its standard output. */
export const runFlaskCommand = async (args: string[], databaseUrl: string): Promise<string> => {
  const { stdout } = await promisify(execFile)(
    getServerExecutable('flask'),
    ['--app', 'halka.app', ...args],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return stdout;
};
