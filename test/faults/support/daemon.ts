import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Spawns a program and resolves, with its stop function, once it logs `readyText`. */
export const startDaemon = async (
  command: string,
  args: string[],
  readyText: string,
  options: SpawnOptions,
) => {
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const closed = once(child, 'close');

  let output = '';
  const ready = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (text) => (output += text).includes(readyText) && resolve(true));
    }
  });
  if ((await Promise.race([ready, closed])) !== true) {
    throw new Error(`${command} exited before it was ready:\n${output}`);
  }

  return async (signal: NodeJS.Signals) => {
    child.kill(signal);
    await closed;
  };
};
