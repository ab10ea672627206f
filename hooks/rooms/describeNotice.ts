import type { Room, RoomWrite } from '@/lib/api/types';
import { describeRoomError } from '@/lib/i18n/describeRoomError';
import { i18n } from '@/lib/i18n/i18n';
import { formatIndexRuns } from '@/lib/rooms/indexRuns';
import { getTaskType } from '@/lib/roomStatus/roomTasks';
import type { SyncNotice } from '@/lib/sync/notices';

const describeFailure = (room: Room, { op, payload }: RoomWrite): string => {
  const formatTasks = (indexes: number[]): string =>
    i18n.t(`room.${getTaskType(room)}.list`, {
      count: indexes.length,
      indexes: formatIndexRuns(indexes),
    });

  switch (op) {
    case 'claim':
      return payload.index === undefined
        ? i18n.t('rooms.notices.failures.claimAny')
        : i18n.t('rooms.notices.failures.claim', { tasks: formatTasks([payload.index]) });
    case 'claimBatch':
      return i18n.t('rooms.notices.failures.claim', { tasks: formatTasks(payload.indexes) });
    case 'release':
    case 'complete':
    case 'reopen':
    case 'reassign':
      return i18n.t(`rooms.notices.failures.${op}`, { tasks: formatTasks([payload.index]) });
    case 'addMember':
      return i18n.t('rooms.notices.failures.addMember', { nickname: payload.nickname });
    default:
      return i18n.t(`rooms.notices.failures.${op}`);
  }
};

/** Names the room, since a notice about a queued write can arrive on any screen. */
export const describeNotice = (notice: SyncNotice): string => {
  if (notice.kind === 'storageFailed') return i18n.t('common.saveFailed');
  const { title } = notice.room;

  switch (notice.kind) {
    case 'writeRefused':
      return i18n.t('rooms.notices.refused', {
        title,
        failure: describeFailure(notice.room, notice.write),
        reason: describeRoomError(notice.code),
      });
    case 'countsNotAdded':
      return i18n.t(`rooms.notices.countsNotAdded.${notice.reason}`, {
        title,
        count: notice.count,
      });
    case 'roomEvicted':
      return i18n.t(`rooms.notices.evicted.${notice.code}`, { title });
  }
};
