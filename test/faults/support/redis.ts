import { tmpdir } from 'node:os';

import { findFreePort } from '@/dev/scripts/serverProcess';
import { startDaemon } from '@/test/faults/support/daemon';

/** A Redis of its own, without persistence, on a free loopback port. */
export const startRedis = async () => {
  const port = await findFreePort();
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const launch = () =>
    startDaemon('redis-server', args, 'Ready to accept connections', { cwd: tmpdir() });
  let stopDaemon = await launch();

  return {
    url: `redis://127.0.0.1:${port}`,
    stop: () => stopDaemon('SIGKILL'),
    restart: async () => {
      stopDaemon = await launch();
    },
  };
};
