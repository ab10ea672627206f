import { randomUUID } from 'node:crypto';

import { createSnapshotCache } from '@/lib/sync/snapshotCache';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';
import { buildMember, buildRoom, buildShare, buildState } from '@/test/fakeServer/recordFactories';

const buildLargestSnapshot = (status) => {
  const roomId = randomUUID();
  const memberIds = Array.from({ length: 1000 }, () => randomUUID());
  const state = buildState({
    room: buildRoom({ id: roomId, type: 'zikir', status }),
    members: memberIds.map((id) => buildMember(id, { roomId, nickname: 'ş'.repeat(24) })),
    shares: memberIds.map((id) => buildShare(id, { roomId })),
  });
  return { state, fetchedRevision: 1 };
};

const fillCache = async (statuses) => {
  const storage = createFakeKeyValueStorage();
  const cache = createSnapshotCache(storage);
  for (const snapshot of statuses.map(buildLargestSnapshot)) {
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
