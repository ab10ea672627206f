import type { RoomChanges } from '@/lib/api/types';

const mergeRecords = <Item extends { revision: number }>(
  current: Item[],
  incoming: Item[],
  getKey: (record: Item) => string | number,
): Item[] => {
  if (incoming.length === 0) return current;
  const recordsByKey = new Map(current.map((record) => [getKey(record), record]));
  for (const record of incoming) {
    const known = recordsByKey.get(getKey(record));
    if (!known || known.revision < record.revision) recordsByKey.set(getKey(record), record);
  }
  return [...recordsByKey.values()];
};

/** Keeps the newest revision of every record, so changes may arrive in any order, or twice. */
export const mergeChanges = <State extends RoomChanges>(
  state: State,
  changes: RoomChanges,
): State => {
  const members = mergeRecords(state.members, changes.members, (member) => member.id);
  if (members !== state.members) {
    // The zikir split and the grid both depend on the order of joining.
    members.sort((a, b) => Number(a.joinedAt > b.joinedAt) - Number(a.joinedAt < b.joinedAt));
  }
  return {
    ...state,
    room: changes.room.revision > state.room.revision ? changes.room : state.room,
    members,
    tasks: mergeRecords(state.tasks, changes.tasks, (task) => task.index),
    shares: mergeRecords(state.shares, changes.shares, (share) => share.memberId),
  };
};
