import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { useDuaReminderPermission } from '@/hooks/rooms/useDuaReminders';
import { getRoomErrorCode, type RoomErrorCode } from '@/lib/api/roomError';
import { describeRoomError } from '@/lib/i18n/describeRoomError';
import { codeSchema, nicknameSchema } from '@/lib/rooms/fieldSchemas';
import { parseRoomCode } from '@/lib/rooms/roomCode';
import { useProfileStore } from '@/stores/profileStore';

interface JoinRoomValues {
  code: string;
  nickname: string;
}

/** Six characters with a separator after each. */
const MAX_TYPED_CODE_LENGTH = 12;

const resolver = joiResolver(Joi.object({ code: codeSchema, nickname: nicknameSchema }));

/** Other errors, such as a missing connection, belong to no field. */
const FIELD_BY_ERROR_CODE: Partial<Record<RoomErrorCode, keyof JoinRoomValues>> = {
  room_not_found: 'code',
  room_closed: 'code',
  room_completed: 'code',
  room_full: 'code',
  member_removed: 'code',
  nickname_taken: 'nickname',
};

interface JoinRoomFormState {
  form: UseFormReturn<JoinRoomValues>;
  submit(): Promise<void>;
  /** Set once the server has accepted the join. */
  joinedRoomId: string | null;
}

export const useJoinRoomForm = (initialCode: string): JoinRoomFormState => {
  const { roomSync } = useServices();
  const profileNickname = useProfileStore((profile) => profile.nickname);
  const requestReminderPermission = useDuaReminderPermission();
  const [joinedRoomId, setJoinedRoomId] = useState<string | null>(null);
  const form = useForm<JoinRoomValues>({
    resolver,
    defaultValues: { code: initialCode, nickname: profileNickname ?? '' },
  });

  // A pasted link or message is reduced to its code, so that the user sees what will be sent.
  const codeText = useWatch({ control: form.control, name: 'code' });
  useEffect(() => {
    const code = codeText.length > MAX_TYPED_CODE_LENGTH && parseRoomCode(codeText);
    if (code) form.setValue('code', code, { shouldValidate: true });
  }, [codeText, form]);

  const submit = form.handleSubmit(async ({ code, nickname }) => {
    try {
      const room = await roomSync.joinRoom(code, nickname);
      setJoinedRoomId(room.id);
      requestReminderPermission(room);
    } catch (error) {
      const errorCode = getRoomErrorCode(error);
      form.setError(
        FIELD_BY_ERROR_CODE[errorCode] ?? 'root',
        {
          type: 'server',
          message: describeRoomError(errorCode),
        },
        { shouldFocus: true },
      );
    }
  });

  return { form, submit, joinedRoomId };
};
