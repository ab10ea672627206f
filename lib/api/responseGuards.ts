import { isErrorCode } from '@/lib/api/roomError';
import type { ErrorBody, Room, RoomChanges, RoomState, ZikirDeltaResult } from '@/lib/api/types';

// These tell our server's bodies from a proxy's or a captive portal's. They check the envelope
// only: a body that has it comes from the server, whose schemas guarantee the records.

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isRoom = (value: unknown): value is Room =>
  isObject(value) && typeof value.id === 'string' && typeof value.revision === 'number';

const isRoomChanges = (value: unknown): value is RoomChanges =>
  isObject(value) &&
  isRoom(value.room) &&
  [value.members, value.tasks, value.shares].every(Array.isArray);

export const isRoomState = (value: unknown): value is RoomState =>
  isObject(value) &&
  typeof value.memberId === 'string' &&
  typeof value.lastSequence === 'number' &&
  isRoomChanges(value);

export const isZikirDeltaResult = (value: unknown): value is ZikirDeltaResult =>
  isObject(value) && typeof value.appliedDelta === 'number' && isRoomState(value);

export const isRoomList = (value: unknown): value is { rooms: Room[] } =>
  isObject(value) && Array.isArray(value.rooms) && value.rooms.every(isRoom);

export const isErrorBody = (value: unknown): value is ErrorBody =>
  isObject(value) && isErrorCode(value.code) && typeof value.message === 'string';
