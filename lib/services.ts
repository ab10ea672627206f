import type { ContentLibrary } from '@/lib/content/contentLibrary';
import type { Compass } from '@/lib/device/compass';
import type { Haptics } from '@/lib/device/haptics';
import type { Notifications } from '@/lib/device/notifications';
import type { Sharing } from '@/lib/device/sharing';
import type { SystemSettings } from '@/lib/device/systemSettings';
import type { RoomSync } from '@/lib/sync/roomSync';

/** Everything outside the JavaScript runtime that the app uses. An entry point constructs it. */
export interface Services {
  serverUrl: string;
  roomSync: RoomSync;
  content: ContentLibrary;
  compass: Compass;
  haptics: Haptics;
  notifications: Notifications;
  sharing: Sharing;
  systemSettings: SystemSettings;
}
