import { randomUUID } from 'node:crypto';

import { createIdentity } from '@/lib/identity/identity';
import { createRoomSync } from '@/lib/sync/createRoomSync';
import { createFakeClient } from '@/test/fakeServer/fakeClient';
import { createFakeNetwork } from '@/test/fakeServer/fakeNetwork';
import { createFakeServer } from '@/test/fakeServer/fakeServer';
import { createTestDevice } from '@/test/fakeServer/testDevice';

/** A phone that runs the real sync code against `server`, with its own network switches. */
export const createFakeDevice = (server = createFakeServer()) => {
  const network = createFakeNetwork();
  const device = createTestDevice(({ storage, secureStorage }) => {
    const identity = createIdentity(secureStorage, randomUUID);
    const client = createFakeClient(server, network, identity.getOrCreateParticipantId);
    return createRoomSync({ ...client, identity, storage, createId: randomUUID });
  });
  return Object.assign(device, { server, network });
};
