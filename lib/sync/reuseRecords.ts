import type { RoomChanges } from '@/lib/api/types';

// zustand's `shallow` builds two maps for each comparison, too slow for thousands of records.
const isShallowEqual = <Value extends object>(a: Value, b: Value): boolean => {
  const keys = Object.keys(a) as (keyof Value)[];
  return keys.length === Object.keys(b).length && keys.every((key) => a[key] === b[key]);
};

/** `previous` if it equals `next` one level deep, so that a memoised component sees no change. */
export const reuseValue = <Value extends object>(
  previous: Value | undefined,
  next: Value,
): Value => (previous && (previous === next || isShallowEqual(previous, next)) ? previous : next);

const reuseList = <Item extends object>(
  previous: Item[],
  next: Item[],
  getKey: (record: Item) => string | number,
): Item[] => {
  if (previous === next) return next;
  // A tap moves no record, so only a changed order pays for the map.
  let recordsByKey: Map<string | number, Item> | undefined;
  const records = next.map((record, position) => {
    const candidate = previous[position];
    if (candidate === record) return record;
    if (candidate && getKey(candidate) === getKey(record)) return reuseValue(candidate, record);
    recordsByKey ??= new Map(previous.map((item) => [getKey(item), item]));
    return reuseValue(recordsByKey.get(getKey(record)), record);
  });
  const isUnchanged =
    records.length === previous.length && records.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : records;
};

/** The records of `next`, each replaced by the equal one of `previous` where there is one. */
export const reuseRecords = (previous: RoomChanges, next: RoomChanges): RoomChanges => ({
  room: reuseValue(previous.room, next.room),
  members: reuseList(previous.members, next.members, (member) => member.id),
  tasks: reuseList(previous.tasks, next.tasks, (task) => task.index),
  shares: reuseList(previous.shares, next.shares, (share) => share.memberId),
});
