import { randomUUID } from 'node:crypto';

import { createHttpRoomApi } from '@/lib/api/httpRoomApi';
import type { RoomApi } from '@/lib/api/roomApi';
import type { NewRoom, Room, RoomState, RoomWrite } from '@/lib/api/types';

/** A member who acts through the server's API. */
export interface DemoMember {
  /** The room as it was when the member entered it. */
  room: Room;
  sendWrite(write: RoomWrite): Promise<RoomState>;
}

const enterRoom = async (
  serverUrl: string,
  participantId: string,
  sendRequest: (api: RoomApi) => Promise<RoomState>,
): Promise<DemoMember> => {
  const api = createHttpRoomApi({ serverUrl, getParticipantId: async () => participantId });
  const { room } = await sendRequest(api);
  let sequence = 0;
  return { room, sendWrite: (write) => api.sendWrite(room.id, ++sequence, write) };
};

export const createDemoRoom = (
  serverUrl: string,
  participantId: string,
  room: NewRoom,
): Promise<DemoMember> =>
  enterRoom(serverUrl, participantId, (api) => api.createRoom(randomUUID(), room));

export const joinDemoRoom = (
  serverUrl: string,
  { code }: Room,
  nickname: string,
): Promise<DemoMember> => enterRoom(serverUrl, randomUUID(), (api) => api.joinRoom(code, nickname));
