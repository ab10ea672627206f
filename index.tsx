import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { createServerContentLibrary } from '@/lib/content/serverContentLibrary';
import { createBackgroundTasks } from '@/lib/device/expo/backgroundTasks';
import { createCompass } from '@/lib/device/expo/compass';
import { createHaptics } from '@/lib/device/expo/haptics';
import { createNotifications } from '@/lib/device/expo/notifications';
import { expoPackFiles } from '@/lib/device/expo/packFiles';
import { expoSecureStorage } from '@/lib/device/expo/secureStorage';
import { createSharing } from '@/lib/device/expo/sharing';
import { createSystemSettings } from '@/lib/device/expo/systemSettings';
import { resolveServerUrl } from '@/lib/serverUrl';
import type { Services } from '@/lib/services';
import { createServerRoomSync } from '@/lib/sync/createServerRoomSync';
import { Root } from '@/Root';
import { registerDailyReminderTask } from '@/stores/schedulePrayerReminders';

const serverUrl = resolveServerUrl({
  configuredUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  bundlerHostUri: Constants.expoConfig?.hostUri,
});

const services: Services = {
  serverUrl,
  roomSync: createServerRoomSync({
    serverUrl,
    secureStorage: expoSecureStorage,
    storage: AsyncStorage,
    createId: randomUUID,
  }),
  content: createServerContentLibrary({
    serverUrl,
    packFiles: expoPackFiles,
    storage: AsyncStorage,
  }),
  compass: createCompass(),
  haptics: createHaptics(),
  notifications: createNotifications(),
  sharing: createSharing(),
  systemSettings: createSystemSettings(),
};

void SplashScreen.preventAutoHideAsync();
void registerDailyReminderTask(createBackgroundTasks(), services.notifications);
registerRootComponent(() => <Root services={services} />);
