import { io, type Socket } from 'socket.io-client';

import { isErrorBody, isObject } from '@/lib/api/responseGuards';
import { REQUEST_TIMEOUT_MS, type ServerAccess } from '@/lib/api/roomApi';
import { RoomError } from '@/lib/api/roomError';
import type { RoomSocket } from '@/lib/api/roomSocket';

const CHANGE_EVENTS = ['room:updated', 'member:joined', 'task:changed', 'zikir:changed'];

const waitForConnection = (socket: Socket): Promise<void> =>
  new Promise((resolve, reject) => {
    const rejectAttempt = (reason: unknown): void => {
      reject(new RoomError('unreachable', `Socket connection failed: ${String(reason)}`));
      socket.disconnect();
    };
    socket.once('connect_error', rejectAttempt);
    // A transport that closes during the handshake reports no `connect_error`.
    socket.io.once('close', rejectAttempt);
    socket.once('connect', () => {
      socket.io.off('close', rejectAttempt);
      resolve();
    });
  });

const subscribeToRoom = async (socket: Socket, roomId: string): Promise<void> => {
  const acknowledgement: unknown = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('room:subscribe', { roomId })
    .catch((cause: unknown) => {
      throw new RoomError('unreachable', `room:subscribe got no answer for ${roomId}`, { cause });
    });
  const error = isObject(acknowledgement) ? acknowledgement.error : undefined;
  if (isErrorBody(error)) throw new RoomError(error.code, error.message);
  if (error !== undefined)
    throw new RoomError('unreachable', 'room:subscribe got an unknown error');
};

export const createSocketIoRoomSocket = (access: ServerAccess): RoomSocket => ({
  connect: async (listener) => {
    const socket = io(access.serverUrl, {
      auth: { token: await access.getParticipantId() },
      // Without HTTP polling, a load balancer needs no sticky routing.
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      timeout: REQUEST_TIMEOUT_MS,
    });
    await waitForConnection(socket);

    for (const event of CHANGE_EVENTS) socket.on(event, listener.onChanges);
    socket.on('room:deleted', ({ roomId }: { roomId: string }) => listener.onRoomDeleted(roomId));
    socket.on('disconnect', () => listener.onDisconnect());

    return {
      subscribe: (roomId) => subscribeToRoom(socket, roomId),
      close: () => {
        socket.off();
        socket.disconnect();
      },
    };
  },
});
