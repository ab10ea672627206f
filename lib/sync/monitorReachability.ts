import type { RoomApi } from '@/lib/api/roomApi';
import { RoomError } from '@/lib/api/roomError';

/**
 * Wraps `api` to report after each call whether the server could serve it. Writes travel over
 * HTTP, so this, and not the socket's state, decides whether the app is offline.
 */
export const monitorReachability = (
  api: RoomApi,
  onResult: (isReachable: boolean) => void,
): RoomApi => {
  const monitorCall =
    <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
    async (...args: Args): Promise<Result> => {
      try {
        const result = await call(...args);
        onResult(true);
        return result;
      } catch (error) {
        if (error instanceof RoomError && error.code !== 'storage_failed') {
          onResult(error.code !== 'unreachable' && error.code !== 'unavailable');
        }
        throw error;
      }
    };

  return {
    createRoom: monitorCall(api.createRoom),
    joinRoom: monitorCall(api.joinRoom),
    listRooms: monitorCall(api.listRooms),
    fetchRoom: monitorCall(api.fetchRoom),
    sendWrite: monitorCall(api.sendWrite),
    restartRoom: monitorCall(api.restartRoom),
    deleteRoom: monitorCall(api.deleteRoom),
  };
};
