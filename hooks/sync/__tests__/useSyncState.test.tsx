import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { IsScreenFocusedContext } from '@/contexts/IsScreenFocusedContext';
import { useIsOffline } from '@/hooks/sync/useIsOffline';
import { createFakeServices, createWrapper } from '@/test/support/renderWithServices';

const ConnectionLabel = () => <Text>{useIsOffline() ? 'offline' : 'online'}</Text>;

const createScreen = (isFocused) => (
  <IsScreenFocusedContext value={isFocused}>
    <ConnectionLabel />
  </IsScreenFocusedContext>
);

test('a covered screen shows a change only once it is focused again', () => {
  const services = createFakeServices();
  render(createScreen(false), { wrapper: createWrapper(services) });

  act(() => services.roomSync.store.setState({ isOffline: true }));
  expect(screen.getByText('online')).toBeOnTheScreen();

  screen.rerender(createScreen(true));
  expect(screen.getByText('offline')).toBeOnTheScreen();
});
