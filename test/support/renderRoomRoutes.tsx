import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import InviteScreen from '@/app/(tabs)/(home,adhan,read,rooms,reflect)/room/[roomId]/invite';
import CreateRoomScreen from '@/app/(tabs)/(rooms)/rooms/create';
import RoomsScreen from '@/app/(tabs)/(rooms)/rooms/index';
import JoinRoomScreen from '@/app/(tabs)/(rooms)/rooms/join';
import { OpenShares } from '@/components/rooms/shares/OpenShares';
import { useProfileStore } from '@/stores/profileStore';
import { advanceTime } from '@/test/fakeServer/arrangeRoom';
import { createFakeServices, createWrapper } from '@/test/support/renderWithServices';

const EmptyScreen = () => null;
const StackLayout = () => <Stack screenOptions={{ headerShown: false }} />;

const ROUTES = {
  _layout: StackLayout,
  index: OpenShares,
  '(rooms)/_layout': StackLayout,
  '(rooms)/rooms/index': RoomsScreen,
  '(rooms)/rooms/create': CreateRoomScreen,
  '(rooms)/rooms/join': JoinRoomScreen,
  '(rooms)/room/[roomId]/invite': InviteScreen,
  '(rooms)/room/[roomId]/index': EmptyScreen,
  'quran/part/[part]': EmptyScreen,
  counter: EmptyScreen,
};

export const flushUpdates = () => act(() => advanceTime(100));

/** Renders the Rooms screens on `device`, under fake timers. `/` shows the open shares. */
export const renderRoomRoutes = async (initialUrl, device) => {
  useProfileStore.setState({ nickname: 'Zeynep' });
  const services = createFakeServices({ roomSync: device.roomSync });
  await Promise.all(['duas', 'quran-index'].map((name) => services.content.loadPack(name)));
  renderRouter(ROUTES, { initialUrl, wrapper: createWrapper(services) });
  await flushUpdates();
  return services;
};

export const pressButton = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
};

export const fillField = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
};
