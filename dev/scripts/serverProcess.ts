import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { createTemporaryDatabase } from './database';
import { getServerExecutable, SERVER_DIRECTORY } from './serverEnvironment';

const LOOPBACK_HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

type Environment = Record<string, string>;

export const LIFTED_RATE_LIMITS: Environment = {
  ROOM_CREATION_LIMIT: '1000000 per second',
  FAILED_JOIN_LIMIT: '1000000 per second',
};

export interface ServerOptions {
  databaseUrl: string;
  /** Default: a free port. */
  port?: number;
  /** Default: loopback. */
  host?: string;
  /** More than one requires REDIS_URL in `env`. */
  workerCount?: number;
  env?: Environment;
  /** Receives the server's log as it is written. */
  onOutput?: (text: string) => void;
}

export interface ServerProcess {
  url: string;
  /** Of gunicorn's master process. */
  pid: number;
  getWorkerPids: () => number[];
  /** Shuts down gracefully, and waits for the exit. */
  stop: () => Promise<void>;
  /** Sends SIGKILL to the master and its workers, and waits for the exit. */
  kill: () => Promise<void>;
}

export interface TemporaryServer extends ServerProcess {
  databaseUrl: string;
}

/** Returns `port`, or a free port for 0. Rejects if the port is in use. */
export const findFreePort = async (port = 0, host = LOOPBACK_HOST): Promise<number> => {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot listen on ${host}:${port} (${error.code}): stop what uses the port.`);
  });
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
};

const isHealthy = (url: string): Promise<boolean> =>
  new Promise((resolve) => {
    get(`${url}/health`, { agent: false, timeout: STARTUP_TIMEOUT_MS }, (response) => {
      response.resume();
      resolve(response.statusCode === 200);
    })
      .on('timeout', () => resolve(false))
      .on('error', () => resolve(false));
  });

/** Runs the production command, and resolves once /health succeeds. */
export const startServer = async (options: ServerOptions): Promise<ServerProcess> => {
  const { databaseUrl, host = LOOPBACK_HOST, workerCount = 1, env, onOutput } = options;
  const port = await findFreePort(options.port, host);
  const url = `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`;
  const child = spawn(getServerExecutable('gunicorn'), ['--bind', `${host}:${port}`], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      REDIS_URL: '',
      ...env,
      DATABASE_URL: databaseUrl,
      WEB_CONCURRENCY: String(workerCount),
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');

  let output = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    output += text;
    onOutput?.(text);
  });

  let isRunning = true;
  const terminate = (): void => void child.kill('SIGTERM');
  process.once('exit', terminate);
  // Workers inherit stderr, so 'close' follows their exit too.
  const closed = once(child, 'close').then(() => {
    isRunning = false;
    process.off('exit', terminate);
  });

  const getWorkerPids = (): number[] =>
    [...output.matchAll(/Booting worker with pid: (\d+)/g)]
      .map((match) => Number(match[1]))
      .slice(-workerCount);
  const stop = (): Promise<void> => {
    terminate();
    return closed;
  };
  const kill = (): Promise<void> => {
    if (child.kill('SIGKILL')) getWorkerPids().forEach((pid) => process.kill(pid, 'SIGKILL'));
    return closed;
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (!isRunning || Date.now() > deadline) {
      await stop();
      throw new Error(`The server at ${url} did not become healthy:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, pid: child.pid as number, getWorkerPids, stop, kill };
};

/** Starts a server without rate limits on a database of its own, which stop and kill drop. */
export const startTemporaryServer = async (env?: Environment): Promise<TemporaryServer> => {
  const database = await createTemporaryDatabase();
  try {
    const server = await startServer({
      databaseUrl: database.url,
      env: { ...LIFTED_RATE_LIMITS, ...env },
    });
    return {
      ...server,
      databaseUrl: database.url,
      stop: () => server.stop().then(database.drop),
      kill: () => server.kill().then(database.drop),
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
};
