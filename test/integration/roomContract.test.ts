import { createHttpRoomApi } from '@/lib/api/httpRoomApi';
import { createSocketIoRoomSocket } from '@/lib/api/socketIoRoomSocket';
import { startTemporaryServer } from '@/dev/scripts/serverProcess';
import { createFakeClient } from '@/test/fakeServer/fakeClient';
import { createFakeNetwork } from '@/test/fakeServer/fakeNetwork';
import { createFakeServer } from '@/test/fakeServer/fakeServer';
import { describeEvents } from '@/test/integration/roomContract/events';
import { createHarness } from '@/test/integration/roomContract/harness';
import { describeMembership } from '@/test/integration/roomContract/membership';
import { describePrediction } from '@/test/integration/roomContract/prediction';
import { describeWrites } from '@/test/integration/roomContract/writes';

const describeContract = (createClient) => {
  const harness = createHarness(createClient);
  afterEach(harness.closeConnections);
  describeMembership(harness);
  describeWrites(harness);
  describeEvents(harness);
  describePrediction(harness);
};

describe('the fake server', () => {
  const server = createFakeServer();

  describeContract((getParticipantId) =>
    createFakeClient(server, createFakeNetwork(), getParticipantId),
  );
});

describe('the real server', () => {
  let server;
  beforeAll(async () => {
    server = await startTemporaryServer();
  });
  afterAll(() => server?.stop());

  describeContract((getParticipantId) => {
    const access = { serverUrl: server.url, getParticipantId };
    return { api: createHttpRoomApi(access), socket: createSocketIoRoomSocket(access) };
  });
});
