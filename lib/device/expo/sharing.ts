import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import type { Sharing } from '@/lib/device/sharing';

export const createSharing = (): Sharing => ({
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  copyText: async (text) => {
    await Clipboard.setStringAsync(text);
  },
});
