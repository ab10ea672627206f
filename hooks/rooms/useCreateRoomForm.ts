import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, type FieldErrors, type Resolver, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { useDuaReminderPermission } from '@/hooks/rooms/useDuaReminders';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import { getRoomErrorCode } from '@/lib/api/roomError';
import type { NewRoom, RoomType } from '@/lib/api/types';
import type { Dua } from '@/lib/content/types';
import type { DateKey } from '@/lib/dates/dateKey';
import { describeRoomError } from '@/lib/i18n/describeRoomError';
import {
  nicknameSchema,
  noteSchema,
  targetSchema,
  titleSchema,
  zikirTextSchema,
} from '@/lib/rooms/fieldSchemas';
import { useProfileStore } from '@/stores/profileStore';

export interface CreateRoomValues {
  type: RoomType;
  title: string;
  note: string;
  duaDate: DateKey | null;
  nickname: string;
  zikirText: string;
  target: string;
}

export type CreateRoomFormApi = UseFormReturn<CreateRoomValues, unknown, NewRoom>;

const restrictToZikir = (schema: Joi.Schema): Joi.Schema =>
  Joi.when('type', { is: 'zikir', then: schema, otherwise: Joi.any().strip() });

const resolver = joiResolver(
  Joi.object({
    type: Joi.string(),
    title: titleSchema,
    note: noteSchema,
    duaDate: Joi.string().allow(null),
    nickname: nicknameSchema,
    zikirText: restrictToZikir(zikirTextSchema),
    target: restrictToZikir(targetSchema),
  }),
);

/** In screen order. The library would focus in mount order, which puts the zikir fields last. */
const FOCUS_ORDER = ['zikirText', 'target', 'title', 'note', 'nickname'] as const;

export const getCustomaryTarget = (dua: Dua): number => dua.groupTarget ?? dua.defaultCount;

interface CreateRoomFormState {
  form: CreateRoomFormApi;
  submit(): Promise<void>;
  /** Set once the server has created the room. */
  createdRoomId: string | null;
}

/** With `initialDua`, the form starts as a zikir room for that dua. */
export const useCreateRoomForm = (initialDua: Dua | undefined): CreateRoomFormState => {
  const { roomSync } = useServices();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const nickname = useProfileStore((profile) => profile.nickname);
  const requestReminderPermission = useDuaReminderPermission();
  const [createdRoomId, setCreatedRoomId] = useState<string | null>(null);

  const form = useForm<CreateRoomValues, unknown, NewRoom>({
    resolver: resolver as Resolver<CreateRoomValues, unknown, NewRoom>,
    shouldFocusError: false,
    defaultValues: {
      type: initialDua ? 'zikir' : 'hatim',
      title: initialDua?.title[language] ?? '',
      note: '',
      duaDate: null,
      nickname: nickname ?? '',
      zikirText: initialDua?.arabic ?? '',
      target: initialDua ? formatNumber(getCustomaryTarget(initialDua)) : '',
    },
  });

  const createRoom = async (newRoom: NewRoom): Promise<void> => {
    try {
      const room = await roomSync.createRoom(newRoom);
      setCreatedRoomId(room.id);
      requestReminderPermission(room);
    } catch (error) {
      form.setError('root', { message: describeRoomError(getRoomErrorCode(error)) });
    }
  };

  const focusFirstError = (errors: FieldErrors<CreateRoomValues>): void => {
    const name = FOCUS_ORDER.find((fieldName) => fieldName in errors);
    if (name) form.setFocus(name);
  };

  return { form, submit: form.handleSubmit(createRoom, focusFirstError), createdRoomId };
};
