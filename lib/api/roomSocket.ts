import type { RoomChanges } from '@/lib/api/types';

export interface RoomSocketListener {
  onChanges(changes: RoomChanges): void;
  onRoomDeleted(roomId: string): void;
  /** The connection was lost. Not called after `close`. */
  onDisconnect(): void;
}

export interface RoomConnection {
  /** Resolves on the server's acknowledgement; rejects with a `RoomError`. */
  subscribe(roomId: string): Promise<void>;
  close(): void;
}

export interface RoomSocket {
  /** Makes one attempt, and rejects with a `RoomError`. Reconnecting is the caller's job. */
  connect(listener: RoomSocketListener): Promise<RoomConnection>;
}
