import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoomDetail } from '@/components/rooms/detail/RoomDetail';
import { RoomPlaceholder } from '@/components/rooms/detail/RoomPlaceholder';
import { useRoomView } from '@/hooks/sync/useRoomView';
import { useWatchRoom } from '@/hooks/sync/useWatchRoom';

const RoomScreen = (): ReactElement => {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const view = useRoomView(roomId);
  useWatchRoom(roomId);

  return view ? <RoomDetail key={roomId} view={view} /> : <RoomPlaceholder />;
};

export default RoomScreen;
