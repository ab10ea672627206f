import type { ErrorCode } from '@/lib/api/types';

/**
 * `unreachable`: no answer from our server (network error, timeout, a proxy's or portal's page).
 * `storage_failed`: the device could not read or write its keychain or storage.
 */
export type RoomErrorCode = ErrorCode | 'unreachable' | 'storage_failed';

export type EvictionCode = 'room_not_found' | 'member_removed' | 'not_member';

interface RoomErrorDetails {
  field?: string;
  retryAfterMs?: number;
  cause?: unknown;
}

export class RoomError extends Error {
  readonly code: RoomErrorCode;
  /** The request field that `validation_failed` is about. */
  readonly field: string | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(code: RoomErrorCode, message: string, details: RoomErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'RoomError';
    this.code = code;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs;
  }
}

/** A final code is the server's verdict on the request itself, so a retry would get it again. */
const IS_FINAL_BY_CODE: Record<ErrorCode, boolean> = {
  not_member: true,
  member_removed: true,
  creator_only: true,
  room_not_found: true,
  member_not_found: true,
  nickname_taken: true,
  task_taken: true,
  no_free_task: true,
  not_assignee: true,
  room_full: true,
  creator_cannot_leave: true,
  room_open: true,
  wrong_room_type: true,
  id_taken: true,
  room_closed: true,
  room_completed: true,
  payload_too_large: true,
  validation_failed: true,
  unauthorized: false,
  rate_limited: false,
  not_found: false,
  method_not_allowed: false,
  internal_error: false,
  unavailable: false,
};

export const isErrorCode = (value: unknown): value is ErrorCode =>
  typeof value === 'string' && Object.keys(IS_FINAL_BY_CODE).includes(value);

export const isRefusal = (error: unknown): error is RoomError & { code: ErrorCode } =>
  error instanceof RoomError && isErrorCode(error.code) && IS_FINAL_BY_CODE[error.code];

/** True when the caller has no access to the room any more. */
export const isEviction = (error: unknown): error is RoomError & { code: EvictionCode } =>
  error instanceof RoomError &&
  ['room_not_found', 'member_removed', 'not_member'].includes(error.code);

/** The code by which a screen chooses its text for a rejected create, join, restart or delete. */
export const getRoomErrorCode = (error: unknown): RoomErrorCode =>
  error instanceof RoomError ? error.code : 'internal_error';
