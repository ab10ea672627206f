import { randomUUID } from 'node:crypto';

import { createSnapshotCache } from '@/lib/sync/snapshotCache';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';
import { buildMember, buildRoom, buildShare, buildState } from '@/test/fakeServer/recordFactories';

const buildLargeSnapshot = (status, memberCount = 1000) => {
  const roomId = randomUUID();
  const memberIds = Array.from({ length: memberCount }, () => randomUUID());
  const state = buildState({
    room: buildRoom({ id: roomId, type: 'zikir', status }),
    members: memberIds.map((id) => buildMember(id, { roomId, nickname: 'ş'.repeat(24) })),
    shares: memberIds.map((id) => buildShare(id, { roomId })),
  });
  return { state, fetchedRevision: 1 };
};

const fillCache = async (statuses, memberCount?) => {
  const storage = createFakeKeyValueStorage();
  const cache = createSnapshotCache(storage);
  for (const snapshot of statuses.map((status) => buildLargeSnapshot(status, memberCount))) {
    await cache.save(snapshot.state.room.id, snapshot);
  }
  return storage;
};

it("stays within Android's row limit and half of its total", async () => {
  const { items } = await fillCache(Array(20).fill('completed'));

  const sizes = [...items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(3_000_000);
});

it('drops finished rooms before an open one', async () => {
  const storage = await fillCache([...Array(7).fill('completed'), 'open', 'completed']);

  const snapshots = [...(await createSnapshotCache(storage).load()).values()];

  expect(snapshots).toHaveLength(6);
  expect(snapshots.map(({ state }) => state.room.status)).toContain('open');
});

it('does not store a room whose past members would overflow a row', async () => {
  const { items } = await fillCache(['open'], 5000);

  expect([...items.keys()]).toEqual(['halka.cachedRoomIds']);
});
