import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

type ProxyFault = 'dropResponse' | { status: number; body: string };

const forwardUpgrade = (target: URL, request: IncomingMessage, client: Duplex) => {
  const upstream = connect(Number(target.port), target.hostname);
  const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
  for (const [source, destination] of [
    [client, upstream],
    [upstream, client],
  ]) {
    source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
    source.pipe(destination);
  }
};

/** A reverse proxy on loopback that can fail writes. Reads and websockets pass through. */
export const startFaultProxy = async (targetUrl: string) => {
  const server = createServer((request, response) => {
    const fault = request.method === 'POST' ? proxy.chooseFault() : null;
    if (fault !== null) proxy.faultCount += 1;
    if (fault !== null && fault !== 'dropResponse') {
      return response.writeHead(fault.status, { 'Content-Type': 'text/html' }).end(fault.body);
    }
    const { method, headers } = request;
    const upstream = sendRequest(
      targetUrl + request.url,
      { method, headers, agent: false },
      (answer) => {
        // The server answers only after its commit.
        if (fault === 'dropResponse') upstream.destroy(new Error('Response dropped'));
        else answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });
  server.on('upgrade', (request, client) => forwardUpgrade(new URL(targetUrl), request, client));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Called for each POST request. */
    chooseFault: (): ProxyFault | null => null,
    faultCount: 0,
    reset: () => {
      proxy.chooseFault = () => null;
      proxy.faultCount = 0;
    },
    stop: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return proxy;
};
