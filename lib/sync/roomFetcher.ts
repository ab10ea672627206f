import type { RoomApi } from '@/lib/api/roomApi';
import { isEviction, type EvictionCode } from '@/lib/api/roomError';
import { createRetryingTask, type RetryingTask } from '@/lib/sync/retryingTask';
import type { RoomReplica } from '@/lib/sync/roomReplica';

/** A task that fetches what changed since the last fetch, or everything when asked to. */
export interface RoomFetcher extends RetryingTask {
  requestFullFetch(): void;
  /** Whether the server's state has been seen since the app started. */
  hasFetched(): boolean;
}

interface Options {
  api: RoomApi;
  replica: RoomReplica;
  hasFetched: boolean;
  onEviction: (code: EvictionCode) => void;
}

export const createRoomFetcher = ({
  api,
  replica,
  onEviction,
  ...options
}: Options): RoomFetcher => {
  let { hasFetched } = options;
  let fullFetchRequestCount = 0;
  let servedRequestCount = 0;

  const fetchRoom = async (): Promise<void> => {
    const snapshot = replica.getSnapshot();
    const requestCount = fullFetchRequestCount;
    if (snapshot && requestCount === servedRequestCount) {
      // Never the revision of an event, which may have followed a lost one.
      replica.applyIncrementalFetch(await api.fetchRoom(replica.roomId, snapshot.fetchedRevision));
    } else {
      await replica.applyFullFetch(() => api.fetchRoom(replica.roomId));
      servedRequestCount = requestCount;
    }
    hasFetched = true;
    await replica.saveSnapshot();
  };

  const task = createRetryingTask(() =>
    fetchRoom().catch((error: unknown) => {
      if (!isEviction(error)) throw error;
      onEviction(error.code);
    }),
  );

  return {
    ...task,
    requestFullFetch: () => {
      fullFetchRequestCount += 1;
      void task.runNow();
    },
    hasFetched: () => hasFetched,
  };
};
