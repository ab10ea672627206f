const REFETCH_INTERVAL_MS = 30_000;

/** Refetches the rooms that are on screen, since an event can be lost without a trace. */
export interface RoomWatcher {
  /** Returns the function that ends this watch. Watches of one room share a timer. */
  watchRoom(roomId: string): () => void;
  isWatched(roomId: string): boolean;
  stop(): void;
}

export const createRoomWatcher = (refetchRoom: (roomId: string) => void): RoomWatcher => {
  const watches = new Map<string, { count: number; timer: ReturnType<typeof setInterval> }>();

  return {
    watchRoom: (roomId) => {
      const watch = watches.get(roomId) ?? {
        count: 0,
        timer: setInterval(() => refetchRoom(roomId), REFETCH_INTERVAL_MS),
      };
      watches.set(roomId, watch);
      watch.count += 1;
      if (watch.count === 1) refetchRoom(roomId);
      return () => {
        watch.count -= 1;
        if (watch.count > 0) return;
        clearInterval(watch.timer);
        watches.delete(roomId);
      };
    },
    isWatched: (roomId) => watches.has(roomId),
    stop: () => watches.forEach(({ timer }) => clearInterval(timer)),
  };
};
