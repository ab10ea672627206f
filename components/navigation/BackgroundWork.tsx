import { useContentUpdates } from '@/hooks/content/useContentUpdates';
import { useReminderScheduling } from '@/hooks/prayer/useReminderScheduling';
import { useDuaReminders } from '@/hooks/rooms/useDuaReminders';
import { useRoomNotices } from '@/hooks/rooms/useRoomNotices';
import { useRoomSyncLifecycle } from '@/hooks/sync/useRoomSyncLifecycle';
import { useStorageErrorToast } from '@/hooks/useStorageErrorToast';

/** What runs for as long as the app is open. As a leaf, its updates re-render no screen. */
export const BackgroundWork = (): null => {
  useRoomNotices();
  useRoomSyncLifecycle();
  useContentUpdates();
  useReminderScheduling();
  useDuaReminders();
  useStorageErrorToast();
  return null;
};
