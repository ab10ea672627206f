import type { NewRoom, Room, RoomState, RoomWrite, WriteResult } from '@/lib/api/types';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The room calls of the server. Every method rejects with a `RoomError`. */
export interface RoomApi {
  createRoom(id: string, room: NewRoom): Promise<RoomState>;
  joinRoom(code: string, nickname: string): Promise<RoomState>;
  listRooms(): Promise<Room[]>;
  /** The full snapshot, or only the records changed after `sinceRevision`. */
  fetchRoom(roomId: string, sinceRevision?: number): Promise<RoomState>;
  sendWrite(roomId: string, sequence: number, write: RoomWrite): Promise<WriteResult>;
  restartRoom(roomId: string, nextRoomId: string, rotateTasks: boolean): Promise<RoomState>;
  deleteRoom(roomId: string): Promise<void>;
}

export interface ServerAccess {
  serverUrl: string;
  getParticipantId: () => Promise<string>;
}
