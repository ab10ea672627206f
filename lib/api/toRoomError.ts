import { isErrorBody } from '@/lib/api/responseGuards';
import { RoomError } from '@/lib/api/roomError';

interface HttpResponse {
  status: number;
  data: unknown;
  headers: Record<string, unknown>;
}

/** Only our own error body yields a code. The status alone could be a proxy's. */
export const toRoomError = ({ status, data, headers }: HttpResponse): RoomError => {
  if (status < 400 || !isErrorBody(data)) {
    return new RoomError('unreachable', `Response with status ${status} has an unknown body`);
  }
  const retryAfterSeconds = Number(headers['retry-after']);
  return new RoomError(data.code, data.message, {
    field: data.field,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
};
