import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenFocusProvider } from '@/components/navigation/ScreenFocusProvider';
import { useStackOptions } from '@/components/navigation/useStackOptions';

export const unstable_settings = {
  home: { anchor: 'index' },
  adhan: { anchor: 'adhan/index' },
  read: { anchor: 'read/index' },
  rooms: { anchor: 'rooms/index' },
  reflect: { anchor: 'reflect/index' },
};

/** Each tab gets its own copy of this stack, and of the screens in this directory. */
const TabStackLayout = (): ReactElement => (
  <Stack
    screenOptions={useStackOptions()}
    screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
  />
);

export default TabStackLayout;
