import { randomUUID } from 'node:crypto';

import axios from 'axios';

import type { RoomState } from '@/lib/api/types';
import type { DeviceOptions } from '@/test/e2e/support/device';

const post = async (participantId: string, path: string, body: object): Promise<RoomState> => {
  const headers = { Authorization: `Bearer ${participantId}` };
  return (await axios.post(`${process.env.E2E_SERVER_URL}${path}`, body, { headers })).data;
};

/** A member who acts through the real server's API, to arrange a room without tapping. */
export interface ApiMember {
  roomId: string;
  code: string;
  memberId: string;
  participantId: string;
  /** Posts a write such as `tasks/claim` under the member's next sequence. */
  write(path: string, body?: object): Promise<RoomState>;
  /** Makes a device this member's phone. */
  deviceOptions: DeviceOptions;
}

const enterRoom = async (
  path: string,
  body: { nickname: string } & Record<string, unknown>,
  participantId: string = randomUUID(),
): Promise<ApiMember> => {
  const { room, memberId } = await post(participantId, path, body);
  let sequence = 0;
  return {
    roomId: room.id,
    code: room.code,
    memberId,
    participantId,
    write: (writePath, writeBody) =>
      post(participantId, `/rooms/${room.id}/${writePath}`, { sequence: ++sequence, ...writeBody }),
    deviceOptions: {
      nickname: body.nickname,
      localStorage: { 'secure:halka.participantId': participantId },
    },
  };
};

export const createRoom = (fields: object = {}, participantId?: string): Promise<ApiMember> =>
  enterRoom(
    '/rooms',
    { id: randomUUID(), title: 'Aile hatmi', type: 'hatim', nickname: 'Ayşe', ...fields },
    participantId,
  );

export const joinRoom = (
  code: string,
  nickname: string,
  participantId?: string,
): Promise<ApiMember> => enterRoom('/rooms/join', { code, nickname }, participantId);
