import { RoomError } from '@/lib/api/roomError';
import type { SecureStorage } from '@/lib/device/secureStorage';

const PARTICIPANT_ID_KEY = 'halka.participantId';

/**
 * The secret participantId. It is created by the first attempt to create or join a room, so its
 * absence marks a solo user, whose phone has nothing to ask the room API. Both methods reject
 * with `storage_failed` when the keychain fails, which never counts as a missing identity.
 */
export interface Identity {
  hasParticipantId(): Promise<boolean>;
  getOrCreateParticipantId(): Promise<string>;
}

export const createIdentity = (secureStorage: SecureStorage, createId: () => string): Identity => {
  // Shared between concurrent callers, which would otherwise each create an id.
  let participantId: Promise<string> | null = null;

  const throwStorageError = (cause: unknown): never => {
    throw new RoomError('storage_failed', `Cannot access ${PARTICIPANT_ID_KEY}`, { cause });
  };

  const readOrCreateId = async (): Promise<string> => {
    const storedId = await secureStorage.getItem(PARTICIPANT_ID_KEY);
    if (storedId !== null) return storedId;
    const newId = createId();
    await secureStorage.setItem(PARTICIPANT_ID_KEY, newId);
    return newId;
  };

  return {
    hasParticipantId: async () =>
      (await secureStorage.getItem(PARTICIPANT_ID_KEY).catch(throwStorageError)) !== null,

    getOrCreateParticipantId: () => {
      participantId ??= readOrCreateId().catch((cause: unknown) => {
        participantId = null;
        return throwStorageError(cause);
      });
      return participantId;
    },
  };
};
