import { act, screen, userEvent } from '@testing-library/react-native';

import { RoomDetail } from '@/components/rooms/detail/RoomDetail';
import { RoomPlaceholder } from '@/components/rooms/detail/RoomPlaceholder';
import { useRoomView } from '@/hooks/sync/useRoomView';
import { advanceTime } from '@/test/fakeServer/arrangeRoom';
import { renderWithServices } from '@/test/support/renderWithServices';

/** Under fake timers: runs `action`, then lets its writes and events arrive. */
export const runAndSync = (action = () => undefined, durationMs = 0) =>
  act(async () => {
    await action();
    await advanceTime(durationMs);
  });

/** Under fake timers: shows the room on `device`, and returns the fake services. */
export const renderRoom = async (device, roomId) => {
  const Room = () => {
    const view = useRoomView(roomId);
    return view ? <RoomDetail view={view} /> : <RoomPlaceholder />;
  };
  const services = renderWithServices(<Room />, { roomSync: device.roomSync });
  await runAndSync();
  return services;
};

/** Presses the last match, which is the one in the open sheet if there is one. */
export const pressControl = async (name, role = 'button') => {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await runAndSync();
};
