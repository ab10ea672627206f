import '@expo/metro-runtime';
import '@/dev/preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { SERVER_URL_STORAGE_KEY } from '@/dev/previewSettings';
import { createCompassStandIn } from '@/dev/standIns/compass';
import { createHapticsStandIn } from '@/dev/standIns/haptics';
import { createNotificationsStandIn } from '@/dev/standIns/notifications';
import { browserPackFiles } from '@/dev/standIns/packFiles';
import { browserSecureStorage } from '@/dev/standIns/secureStorage';
import { createSharingStandIn } from '@/dev/standIns/sharing';
import { createSystemSettingsStandIn } from '@/dev/standIns/systemSettings';
import { createServerContentLibrary } from '@/lib/content/serverContentLibrary';
import { DEVELOPMENT_SERVER_PORT } from '@/lib/serverUrl';
import type { Services } from '@/lib/services';
import { createServerRoomSync } from '@/lib/sync/createServerRoomSync';
import { Root } from '@/Root';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const serverUrl =
  localStorage.getItem(SERVER_URL_STORAGE_KEY) ??
  `http://${location.hostname}:${DEVELOPMENT_SERVER_PORT}`;

const services: Services = {
  serverUrl,
  roomSync: createServerRoomSync({
    serverUrl,
    secureStorage: browserSecureStorage,
    storage: AsyncStorage,
    createId: randomUUID,
  }),
  content: createServerContentLibrary({
    serverUrl,
    packFiles: browserPackFiles,
    storage: AsyncStorage,
  }),
  compass: createCompassStandIn(),
  haptics: createHapticsStandIn(),
  notifications: createNotificationsStandIn(),
  sharing: createSharingStandIn(),
  systemSettings: createSystemSettingsStandIn(),
};

registerRootComponent(() => <Root services={services} />);
