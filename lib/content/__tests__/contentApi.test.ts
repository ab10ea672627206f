import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createContentApi } from '@/lib/content/contentApi';

let responseBody = '';
let lastRequest: IncomingMessage;
const server = createServer((request, response) => {
  lastRequest = request;
  response.end(responseBody);
});

const createApi = (body: string) => {
  responseBody = body;
  return createContentApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
};

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

describe('ContentApi', () => {
  it('returns the body of a pack unparsed', async () => {
    expect(await createApi('{ "name": "Cevşen" }').fetchPackText('cevsen')).toBe(
      '{ "name": "Cevşen" }',
    );
  });

  it('sends no identity', async () => {
    await createApi('{"packs": []}').fetchManifest();

    expect(lastRequest.url).toBe('/content/manifest');
    expect(Object.keys(lastRequest.headers).sort()).toEqual([
      'accept',
      'accept-encoding',
      'connection',
      'host',
      'user-agent',
    ]);
  });

  it("rejects a captive portal's page as a manifest", async () => {
    await expect(createApi('<html></html>').fetchManifest()).rejects.toThrow('must be of type');
  });
});
