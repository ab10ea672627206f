import { findNextTaskIndex } from '@/lib/cevsen/nextTask';
import { getAdjacentSection, getSectionText, parseSectionId } from '@/lib/cevsen/sections';
import { readBuiltPack } from '@/test/fakes/packFiles';

test.each([
  ['1', 1],
  ['100', 100],
  ['closing', 'closing'],
  ['0', undefined],
  ['101', undefined],
  ['1e1', undefined],
  [null, undefined],
])('the ref %p is section %p', (ref, expected) => {
  expect(parseSectionId(ref)).toBe(expected);
});

test.each([
  [1, -1, undefined],
  [1, 1, 2],
  [100, 1, 'closing'],
  ['closing', -1, 100],
  ['closing', 1, undefined],
])('section %p, moved by %p, is %p', (sectionId, step, expected) => {
  expect(getAdjacentSection(sectionId, step)).toBe(expected);
});

test('a section with an opening line starts with it', () => {
  const { lines } = getSectionText(readBuiltPack('cevsen'), 1);
  expect(lines.slice(0, 2).map((line) => line.transliteration)).toEqual([
    "Allâhümme innî es'elüke biesmâike",
    'Yâ Allâh',
  ]);
});

describe('the next task', () => {
  const myTasks = [
    { index: 2, state: 'assigned' },
    { index: 5, state: 'assigned' },
    { index: 6, state: 'done' },
    { index: 9, state: 'assigned' },
  ];

  test('is the following unread one', () => expect(findNextTaskIndex(myTasks, 5)).toBe(9));

  test('wraps round to an earlier unread one', () => expect(findNextTaskIndex(myTasks, 9)).toBe(2));

  test('is absent after the only one', () =>
    expect(findNextTaskIndex(myTasks.slice(0, 1), 2)).toBeUndefined());
});
