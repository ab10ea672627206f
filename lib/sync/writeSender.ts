import type { RoomApi } from '@/lib/api/roomApi';
import { isEviction, isRefusal, RoomError, type EvictionCode } from '@/lib/api/roomError';
import type { RoomState } from '@/lib/api/types';
import { createRefusalNotice, type NoticeListener } from '@/lib/sync/notices';
import { createRetryingTask } from '@/lib/sync/retryingTask';
import type { RoomFetcher } from '@/lib/sync/roomFetcher';
import type { RoomReplica } from '@/lib/sync/roomReplica';
import {
  appendWrite,
  removeHead,
  removeRefusedHead,
  sealHead,
  type PendingWrite,
} from '@/lib/sync/writeQueue';

const DELTA_FLUSH_DELAY_MS = 2000;

/** Sends one room's queue in order, one write at a time. */
export interface WriteSender {
  enqueue(write: PendingWrite): void;
  /** Sends everything now. Resolves with null, or with the error that is being retried. */
  flush(): Promise<RoomError | null>;
  skipDelay(): void;
  stop(): void;
}

interface Options {
  api: RoomApi;
  replica: RoomReplica;
  fetcher: RoomFetcher;
  emitNotice: NoticeListener;
  onEviction: (code: EvictionCode) => void;
}

export const createWriteSender = (options: Options): WriteSender => {
  const { api, replica, fetcher, emitNotice, onEviction } = options;
  // While this timer runs, a delta at the tail stays unsent so that more taps merge into it.
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  const clearFlushTimer = (): void => {
    clearTimeout(flushTimer);
    flushTimer = undefined;
  };

  const hasSendableHead = (): boolean => {
    const [head, next] = replica.getQueue().writes;
    if (!head || replica.isClosed()) return false;
    const isCollectingTaps = head.op === 'zikirDelta' && head.sequence === null && !next;
    return !isCollectingTaps || flushTimer === undefined;
  };

  const sendWrite = async (
    write: PendingWrite,
    sequence: number,
    { room, memberId }: RoomState,
  ): Promise<void> => {
    try {
      const result = await api.sendWrite(room.id, sequence, write);
      replica.applyChanges(result);
      // Stored before the write is removed, or a kill in between would hide its effect.
      await replica.saveSnapshot();
      if (replica.isClosed()) return;
      const appliedDelta = 'appliedDelta' in result ? result.appliedDelta : 0;
      void replica.setQueue(removeHead(replica.getQueue(), memberId, appliedDelta));
      const count = write.op === 'zikirDelta' ? write.payload.delta - appliedDelta : 0;
      if (count > 0) emitNotice({ kind: 'countsNotAdded', room, count, reason: 'limit' });
    } catch (error) {
      if (replica.isClosed()) return;
      if (isEviction(error)) return onEviction(error.code);
      if (!isRefusal(error)) throw error;
      void replica.setQueue(removeRefusedHead(replica.getQueue()));
      emitNotice(createRefusalNotice(room, write, error.code));
      // A refusal means that the confirmed state is behind.
      fetcher.request();
    }
  };

  const sendHead = async (): Promise<void> => {
    if (!hasSendableHead()) return;
    // A stored sequence can be behind the server's (a restored backup, a corrupt queue), and the
    // server would then take a new write for a duplicate.
    const fetchError = fetcher.hasFetched() ? null : await fetcher.runNow();
    if (fetchError) throw fetchError;
    const confirmed = replica.getSnapshot()?.state;
    if (!confirmed || replica.isClosed()) return;

    const queue = sealHead(replica.getQueue(), confirmed);
    // A sequence that was sent but not stored would be assigned again after a kill.
    if (!(await replica.setQueue(queue))) {
      throw new RoomError('storage_failed', `Cannot store the queue of room ${replica.roomId}`);
    }
    const [head] = queue.writes;
    if (head && head.sequence !== null && !replica.isClosed()) {
      await sendWrite(head, head.sequence, confirmed);
    }
    task.request();
  };

  const task = createRetryingTask(sendHead);

  return {
    enqueue: (write) => {
      void replica.setQueue(appendWrite(replica.getQueue(), write));
      if (write.op !== 'zikirDelta') return task.request();
      flushTimer ??= setTimeout(() => {
        clearFlushTimer();
        task.request();
      }, DELTA_FLUSH_DELAY_MS);
    },
    flush: () => {
      clearFlushTimer();
      return task.runNow();
    },
    skipDelay: task.skipDelay,
    stop: () => {
      clearFlushTimer();
      task.stop();
    },
  };
};
