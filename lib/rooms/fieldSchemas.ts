import Joi from 'joi';

import { getNicknameKey } from '@/lib/rooms/members';
import { parseCount } from '@/lib/rooms/parseCount';
import { normalizeRoomCode, parseRoomCode, ROOM_CODE_LENGTH } from '@/lib/rooms/roomCode';

/** Text lengths are in code points after trimming, as the server counts them. */
export const FIELD_LIMITS = {
  nickname: { min: 2, max: 24 },
  title: { min: 1, max: 60 },
  note: { min: 0, max: 140 },
  zikirText: { min: 1, max: 1000 },
  target: { min: 1, max: 1_000_000 },
} as const;

/** The `message` of every error that these schemas give. The interface translates it. */
export type FieldErrorId =
  | 'nicknameTooShort'
  | 'nicknameTooLong'
  | 'titleRequired'
  | 'titleTooLong'
  | 'noteTooLong'
  | 'zikirTextRequired'
  | 'zikirTextTooLong'
  | 'textInvalidCharacter'
  | 'targetRequired'
  | 'targetNotWholeNumber'
  | 'targetOutOfRange'
  | 'codeRequired'
  | 'codeWrongLength'
  | 'codeInvalidCharacter';

/** Control characters other than tab and line breaks, and halves of a surrogate pair. */
const INVALID_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

const countCodePoints = (text: string): number => [...text].length;

const createError = (helpers: Joi.CustomHelpers, id: FieldErrorId): Joi.ErrorReport =>
  helpers.message({ custom: id });

const createRequiredString = (id: FieldErrorId): Joi.StringSchema =>
  Joi.string()
    .trim()
    .required()
    .messages({ 'any.required': id, 'string.base': id, 'string.empty': id });

const limitLength =
  (
    { min, max }: { min: number; max: number },
    tooLongId: FieldErrorId,
    tooShortId?: FieldErrorId,
  ): Joi.CustomValidator<string> =>
  (text, helpers) => {
    if (INVALID_CHARACTER_PATTERN.test(text)) return createError(helpers, 'textInvalidCharacter');
    const length = countCodePoints(text);
    if (tooShortId && length < min) return createError(helpers, tooShortId);
    return length > max ? createError(helpers, tooLongId) : text;
  };

export const nicknameSchema = createRequiredString('nicknameTooShort')
  .custom(limitLength(FIELD_LIMITS.nickname, 'nicknameTooLong', 'nicknameTooShort'))
  .custom((text: string, helpers) =>
    getNicknameKey(text) === '' ? createError(helpers, 'nicknameTooShort') : text,
  );

export const titleSchema = createRequiredString('titleRequired').custom(
  limitLength(FIELD_LIMITS.title, 'titleTooLong'),
);

/** An empty note becomes null. */
export const noteSchema = Joi.string()
  .trim()
  .empty('')
  .allow(null)
  .default(null)
  .custom(limitLength(FIELD_LIMITS.note, 'noteTooLong'));

export const zikirTextSchema = createRequiredString('zikirTextRequired').custom(
  limitLength(FIELD_LIMITS.zikirText, 'zikirTextTooLong'),
);

/** Takes the typed text and gives a number. */
export const targetSchema = createRequiredString('targetRequired').custom(
  (text: string, helpers) => {
    const target = parseCount(text);
    if (target === null) return createError(helpers, 'targetNotWholeNumber');
    const { min, max } = FIELD_LIMITS.target;
    return target < min || target > max ? createError(helpers, 'targetOutOfRange') : target;
  },
);

/** Takes a typed code, an invite link or a pasted message, and gives the code. */
export const codeSchema = createRequiredString('codeRequired').custom((text: string, helpers) => {
  const code = parseRoomCode(text);
  if (code !== null) return code;
  const hasCodeLength = countCodePoints(normalizeRoomCode(text)) === ROOM_CODE_LENGTH;
  return createError(helpers, hasCodeLength ? 'codeInvalidCharacter' : 'codeWrongLength');
});
