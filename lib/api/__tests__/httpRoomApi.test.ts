import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import { createHttpRoomApi } from '@/lib/api/httpRoomApi';
import { buildState } from '@/test/fakeServer/recordFactories';

const CLAIM = { op: 'claim', payload: {} } as const;
let server;

const createApi = async (handleRequest) => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return createHttpRoomApi({ serverUrl, getParticipantId: async () => 'secret-id' });
};

const respondWith =
  (status, body, headers = {}) =>
  (_request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it.each([
  ["a captive portal's page", 200, '<html>Sign in</html>'],
  ["a captive portal's JSON", 200, { status: 'login required' }],
  ['an empty 200', 200, ''],
  ["a proxy's 404", 404, '<html>Not found</html>'],
  ["a proxy's JSON error", 409, { code: 'conflict', message: 'Conflict' }],
  ['a bad gateway', 502, 'Bad gateway'],
])('treats %s as unreachable', async (_name, status, body) => {
  const api = await createApi(respondWith(status, body));

  await expect(api.sendWrite('room', 1, CLAIM)).rejects.toMatchObject({ code: 'unreachable' });
});

it("does not take a captive portal's 200 for a deletion", async () => {
  const api = await createApi(respondWith(200, '<html>Sign in</html>'));

  await expect(api.deleteRoom('room')).rejects.toMatchObject({ code: 'unreachable' });
});

it('requires appliedDelta in the response to a delta', async () => {
  const api = await createApi(respondWith(200, buildState()));

  await expect(
    api.sendWrite('room', 1, { op: 'zikirDelta', payload: { delta: 1 } }),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

it('passes on Retry-After in milliseconds', async () => {
  const body = { code: 'rate_limited', message: 'Too many' };
  const api = await createApi(respondWith(429, body, { 'Retry-After': '30' }));

  await expect(api.listRooms()).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterMs: 30_000,
  });
});

it('keeps the participantId out of a network error', async () => {
  const api = await createApi((request) => request.socket.destroy());

  const error = await api.listRooms().catch((reason) => reason);

  expect(error.code).toBe('unreachable');
  expect(inspect(error, { depth: 10 })).not.toContain('secret-id');
});
