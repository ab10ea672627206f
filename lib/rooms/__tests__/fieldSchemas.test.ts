import {
  codeSchema,
  FIELD_LIMITS,
  nicknameSchema,
  noteSchema,
  targetSchema,
  titleSchema,
  zikirTextSchema,
} from '@/lib/rooms/fieldSchemas';
import { ROOM_CODE_ALPHABET } from '@/lib/rooms/roomCode';
import { MAX_DELTA } from '@/lib/sync/writeQueue';
import openapi from '@/server/openapi.json';

const SCHEMAS = {
  nickname: nicknameSchema,
  title: titleSchema,
  note: noteSchema,
  zikirText: zikirTextSchema,
  target: targetSchema,
  code: codeSchema,
};

it.each([
  ['nickname', '  Ayşe ', 'Ayşe'],
  ['nickname', '🌹'.repeat(24), '🌹'.repeat(24)],
  ['note', '   ', null],
  ['note', undefined, null],
  ['note', 'Dedem\niçin', 'Dedem\niçin'],
  ['target', '70.000', 70_000],
  ['target', '70,000', 70_000],
  ['target', '70 000', 70_000],
  ['target', '70\u202F000', 70_000],
  ['target', '1.000.000', 1_000_000],
  ['target', '٤٤٤٤', 4444],
  ['code', 'k7s-cu2', 'K7SCU2'],
])('%s: %j becomes %j', (field, input, expected) => {
  expect(SCHEMAS[field].validate(input)).toEqual({ value: expected });
});

it.each([
  ['nickname', undefined, 'nicknameTooShort'],
  ['nickname', '   ', 'nicknameTooShort'],
  ['nickname', '🌹', 'nicknameTooShort'],
  ['nickname', '\u200B\u200B', 'nicknameTooShort'],
  ['nickname', 'a'.repeat(25), 'nicknameTooLong'],
  ['nickname', 'Ali\u0000', 'textInvalidCharacter'],
  ['title', 'Hatim \uD83C', 'textInvalidCharacter'],
  ['title', '', 'titleRequired'],
  ['title', 'a'.repeat(61), 'titleTooLong'],
  ['note', 'a'.repeat(141), 'noteTooLong'],
  ['zikirText', '', 'zikirTextRequired'],
  ['zikirText', 'a'.repeat(1001), 'zikirTextTooLong'],
  ['target', '', 'targetRequired'],
  ['target', '1.5', 'targetNotWholeNumber'],
  ['target', '1.000,000', 'targetNotWholeNumber'],
  ['target', '-3', 'targetNotWholeNumber'],
  ['target', '0', 'targetOutOfRange'],
  ['target', '1000001', 'targetOutOfRange'],
  ['code', '', 'codeRequired'],
  ['code', 'K7S', 'codeWrongLength'],
  ['code', 'K7S C0İ', 'codeInvalidCharacter'],
])('%s: %j gives %s', (field, input, expected) => {
  expect(SCHEMAS[field].validate(input).error?.message).toBe(expected);
});

describe("the server's limits", () => {
  const { CreateRoom, JoinRoom, ZikirDelta } = openapi.components.schemas;

  it.each(['nickname', 'title', 'note', 'zikirText', 'target'])('match for %s', (field) => {
    const { minLength, maxLength, minimum, maximum } = CreateRoom.properties[field];

    expect(FIELD_LIMITS[field]).toEqual({ min: minLength ?? minimum, max: maxLength ?? maximum });
  });

  it('match for the code', () => {
    expect(JoinRoom.properties.code.pattern).toBe(`^[${ROOM_CODE_ALPHABET}]{6}$`);
  });

  it('match for a delta', () => {
    expect(ZikirDelta.properties.delta.maximum).toBe(MAX_DELTA);
  });
});
