import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { isRoomList, isRoomState, isZikirDeltaResult } from '@/lib/api/responseGuards';
import { REQUEST_TIMEOUT_MS, type RoomApi, type ServerAccess } from '@/lib/api/roomApi';
import { RoomError } from '@/lib/api/roomError';
import { toRoomError } from '@/lib/api/toRoomError';
import { getWriteRoute } from '@/lib/api/writeRoutes';

export const createHttpRoomApi = ({ serverUrl, getParticipantId }: ServerAccess): RoomApi => {
  const client = createAxios({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  const sendRequest = async (config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> => {
    const headers = { Authorization: `Bearer ${await getParticipantId()}` };
    try {
      return await client.request({ ...config, headers });
    } catch (error) {
      // The axios error holds the Authorization header, so only its text is passed on.
      throw new RoomError('unreachable', `Request to ${config.url} failed: ${String(error)}`);
    }
  };

  const requestBody = async <Body>(
    config: AxiosRequestConfig,
    isExpectedBody: (data: unknown) => data is Body,
  ): Promise<Body> => {
    const response = await sendRequest(config);
    if (response.status < 300 && isExpectedBody(response.data)) return response.data;
    throw toRoomError(response);
  };

  return {
    createRoom: (id, room) =>
      requestBody({ method: 'post', url: '/rooms', data: { id, ...room } }, isRoomState),

    joinRoom: (code, nickname) =>
      requestBody({ method: 'post', url: '/rooms/join', data: { code, nickname } }, isRoomState),

    listRooms: async () => (await requestBody({ url: '/rooms' }, isRoomList)).rooms,

    fetchRoom: (roomId, sinceRevision) =>
      requestBody({ url: `/rooms/${roomId}`, params: { sinceRevision } }, isRoomState),

    sendWrite: (roomId, sequence, write) => {
      const { path, body } = getWriteRoute(write);
      return requestBody(
        { method: 'post', url: `/rooms/${roomId}/${path}`, data: { ...body, sequence } },
        write.op === 'zikirDelta' ? isZikirDeltaResult : isRoomState,
      );
    },

    restartRoom: (roomId, id, rotateTasks) =>
      requestBody(
        { method: 'post', url: `/rooms/${roomId}/restart`, data: { id, rotateTasks } },
        isRoomState,
      ),

    deleteRoom: async (roomId) => {
      const response = await sendRequest({ method: 'delete', url: `/rooms/${roomId}` });
      if (response.status !== 204) throw toRoomError(response);
    },
  };
};
