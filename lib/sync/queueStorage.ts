import Joi from 'joi';

import { createVersionedStorage, type KeyValueStorage } from '@/lib/storage/versionedStorage';
import type { WriteQueue } from '@/lib/sync/writeQueue';

type QueuesByRoomId = Record<string, WriteQueue>;

const pendingWriteSchema = Joi.object({
  id: Joi.string(),
  op: Joi.string(),
  payload: Joi.object(),
  createdAt: Joi.string(),
  sequence: Joi.number().allow(null),
});

const queueSchema = Joi.object({
  writes: Joi.array().items(pendingWriteSchema.optional()),
  lastSequence: Joi.number(),
  undoHistories: Joi.object().pattern(Joi.string(), Joi.array()),
}).prefs({ presence: 'required' });

export interface QueueStorage {
  load(): Promise<QueuesByRoomId>;
  save(roomId: string, queue: WriteQueue): Promise<void>;
  remove(roomId: string): Promise<void>;
}

/** The queues share one small value, apart from the snapshots, so that a tap stores little. */
export const createQueueStorage = (storage: KeyValueStorage): QueueStorage => {
  const storedQueues = createVersionedStorage<QueuesByRoomId>({
    storage,
    key: 'halka.pendingWrites',
    version: 1,
    schema: Joi.object().pattern(Joi.string(), queueSchema),
  });
  let queues: QueuesByRoomId = {};

  const replaceQueues = (next: QueuesByRoomId): Promise<void> => {
    queues = next;
    return storedQueues.write(next);
  };

  return {
    load: async () => {
      queues = (await storedQueues.read()) ?? {};
      return queues;
    },
    save: (roomId, queue) => replaceQueues({ ...queues, [roomId]: queue }),
    remove: (roomId) =>
      replaceQueues(Object.fromEntries(Object.entries(queues).filter(([id]) => id !== roomId))),
  };
};
