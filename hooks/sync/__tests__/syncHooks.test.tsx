import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { useIsOffline } from '@/hooks/sync/useIsOffline';
import { useRoomSyncLifecycle } from '@/hooks/sync/useRoomSyncLifecycle';
import { useRoomSelector, useRoomView } from '@/hooks/sync/useRoomView';
import { useRoomViews } from '@/hooks/sync/useRoomViews';
import { useSyncNotices } from '@/hooks/sync/useSyncNotices';
import { useWatchRoom } from '@/hooks/sync/useWatchRoom';
import { advanceTime, arrangeRoom, buildZikirRoom } from '@/test/fakeServer/arrangeRoom';

jest.useFakeTimers();

// Without a navigator, a screen is focused for as long as it is mounted.
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const renderOnDevice = ({ roomSync }, useHook) =>
  renderHook(useHook, {
    wrapper: ({ children }) => <ServicesContext value={{ roomSync }}>{children}</ServicesContext>,
  });

it("shows another member's write in the room list", async () => {
  const { creator, member, roomId } = await arrangeRoom();
  const { result } = renderOnDevice(member, useRoomViews);

  creator.roomSync.completeTask(roomId, 1);
  await act(advanceTime);

  expect(result.current).toMatchObject([{ progress: { doneCount: 1 } }]);
});

it('has no view after an eviction', async () => {
  const { creator, member, roomId, memberId } = await arrangeRoom();
  const { result } = renderOnDevice(member, () => useRoomView(roomId));

  creator.roomSync.removeMember(roomId, memberId);
  await act(advanceTime);

  expect(result.current).toBeUndefined();
});

it('does not re-render a selector for a change outside its selection', async () => {
  const { member, roomId } = await arrangeRoom(buildZikirRoom(1000));
  const useTitle = jest.fn(() => useRoomSelector(roomId, ({ room }) => ({ title: room.title })));
  renderOnDevice(member, useTitle);

  member.roomSync.countZikir(roomId);
  await act(() => advanceTime(2000));

  expect(useTitle).toHaveBeenCalledTimes(1);
});

it('reports going offline', async () => {
  const { member } = await arrangeRoom();
  const { result } = renderOnDevice(member, useIsOffline);

  member.network.setOffline(true);
  await act(advanceTime);

  expect(result.current).toBe(true);
});

it('passes on notices until it is unmounted', async () => {
  const { member, roomId } = await arrangeRoom();
  const listener = jest.fn();
  const { unmount } = renderOnDevice(member, () => useSyncNotices(listener));

  member.roomSync.closeRoom(roomId);
  unmount();
  member.roomSync.closeRoom(roomId);

  expect(listener.mock.calls).toMatchObject([[{ code: 'creator_only' }]]);
});

it('flushes the taps when the watching screen is left', async () => {
  const { member, roomId, getRecords } = await arrangeRoom(buildZikirRoom(1000));
  const { unmount } = renderOnDevice(member, () => useWatchRoom(roomId));
  member.roomSync.countZikir(roomId, 3);

  unmount();
  await advanceTime();

  expect(getRecords().shares[1].count).toBe(3);
});

it.each([
  ['inactive', 1],
  ['background', 0],
])('when the app is %s, leaves %d sockets open', async (appState, expected) => {
  const { member } = await arrangeRoom();
  renderOnDevice(member, useRoomSyncLifecycle);
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleAppState(appState);
  await advanceTime();

  expect(member.network.openSockets.size).toBe(expected);
});
