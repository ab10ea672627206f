import { renderHook, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { useKeepAwakeWhileFocused } from '@/hooks/reader/useKeepAwakeWhileFocused';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

beforeEach(() => jest.clearAllMocks());

test('the lock is released when the screen loses focus', async () => {
  renderHook(useKeepAwakeWhileFocused).unmount();
  const [tag] = activateKeepAwakeAsync.mock.calls[0];
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('a refused lock is logged and not released', async () => {
  const logInfo = jest.spyOn(console, 'info').mockImplementation();
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Refused'));
  renderHook(useKeepAwakeWhileFocused).unmount();
  await waitFor(() => expect(logInfo).toHaveBeenCalled());
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
