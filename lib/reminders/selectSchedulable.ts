import type { NotificationGroupId, PlannedNotification } from '@/lib/device/notifications';

/** iOS keeps 64 pending notifications per app, so the limits must not add up to more. */
const PENDING_LIMITS: Record<NotificationGroupId, number> = { prayer: 35, dua: 29 };

/** Returns the earliest future notifications that fit the group's limit, one per key. */
export const selectSchedulable = (
  groupId: NotificationGroupId,
  planned: readonly PlannedNotification[],
  now: number,
): PlannedNotification[] =>
  [...new Map(planned.map((notification) => [notification.key, notification])).values()]
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, PENDING_LIMITS[groupId]);
