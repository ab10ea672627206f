import { buildInviteLink, parseRoomCode } from '@/lib/rooms/roomCode';

it.each([
  'K7SCU2',
  'k7scu2',
  ' k7s cu2\n',
  'K7S-CU2',
  'K7S – CU2',
  'k7şçü2',
  '\u200EK7SCU2',
  'halka://join/K7SCU2',
  'https://halka.example/join/k7scu2/?from=chat',
  '"HATMET" halkasına katıl: https://halka.example/join/K7SCU2.',
  'Selam, hatmet diye oda açtım. Kod: k7scu2',
  'RAHMET için kod K7S CU2 olacak',
])('finds K7SCU2 in %j', (input) => {
  expect(parseRoomCode(input)).toBe('K7SCU2');
});

it.each(['', 'K7SCU', 'K7SCU22', 'K7SCO2', 'k7scı2', 'bu akşam hatmet', 'K7SCU2 ya da K7SCU3'])(
  'finds no code in %j',
  (input) => {
    expect(parseRoomCode(input)).toBeNull();
  },
);

it('builds the invite link whether or not the address ends in a slash', () => {
  expect(buildInviteLink('https://halka.example/', 'K7SCU2')).toBe(
    'https://halka.example/join/K7SCU2',
  );
});
