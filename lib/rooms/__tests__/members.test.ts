import { getNicknameKey, isNicknameTaken } from '@/lib/rooms/members';
import { buildMember } from '@/test/fakeServer/recordFactories';

it.each([
  ['İSMAİL', 'ismail'],
  ['IŞIK', 'işik'],
  ['ışık', 'işik'],
  ['ALI', 'ali'],
  ['GÜL', 'gül'],
  ['Gul', 'gul'],
  [' Ali \u00A0 Veli ', 'ali veli'],
  ['A\u200Bli', 'ali'],
  ['Straße', 'strasse'],
])('gives %j the key %j', (nickname, expected) => {
  expect(getNicknameKey(nickname)).toBe(expected);
});

it('frees the nickname of a removed member', () => {
  const members = [buildMember('Ali', { removed: true }), buildMember('Veli')];

  expect(['ALİ', 'VELİ'].map((nickname) => isNicknameTaken(members, nickname))).toEqual([
    false,
    true,
  ]);
});
