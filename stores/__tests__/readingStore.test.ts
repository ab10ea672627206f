import { saveTaskPosition, toggleBookmark, useReadingStore } from '@/stores/readingStore';

beforeEach(() => useReadingStore.reset());

test('the newest bookmark comes first', () => {
  toggleBookmark('quran', '2:255');
  toggleBookmark('quran', '36:1');

  expect(useReadingStore.getState().quran.bookmarks).toEqual(['36:1', '2:255']);
});

test('toggling a bookmark again removes it', () => {
  toggleBookmark('cevsen', '7');
  toggleBookmark('cevsen', '7');

  expect(useReadingStore.getState().cevsen.bookmarks).toEqual([]);
});

test('only the 200 most recently read tasks keep a position', () => {
  for (let index = 1; index <= 201; index += 1) saveTaskPosition(`room/${index}`, '1:1');

  const taskKeys = Object.keys(useReadingStore.getState().taskRefs);
  expect([taskKeys.length, taskKeys[0]]).toEqual([200, 'room/2']);
});
