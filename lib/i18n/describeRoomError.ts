import type { RoomErrorCode } from '@/lib/api/roomError';
import { i18n } from '@/lib/i18n/i18n';

/** The user's text for `code`. Codes that only a fault of ours can cause share one message. */
export const describeRoomError = (code: RoomErrorCode): string =>
  i18n.t(`errors.room.${code}`, { defaultValue: i18n.t('errors.room.internal_error') });
