import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PersonalCounter } from '@/components/counter/PersonalCounter';
import { EarlierDayScreen } from '@/components/reflect/EarlierDayScreen';
import { ReflectScreen } from '@/components/reflect/ReflectScreen';
import { TodayReflectionCard } from '@/components/reflect/TodayReflectionCard';
import { recordRecentDays } from '@/stores/reflectionStore';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { navigation } from '@/test/fakes/expoRouter';
import { renderWithServices } from '@/test/support/renderWithServices';

jest.mock('expo-router', () => jest.requireActual('@/test/fakes/expoRouter'));

const VERSE_TEXT = 'And We have not sent you, [O Muhammad], except as a mercy to the worlds.';
const OLD_ITEM = {
  id: 'removed',
  kind: 'hadith',
  text: { tr: 'Eski metin', en: 'Text of an older pack' },
  source: { tr: 'Buhârî 1', en: 'Bukhari 1' },
  act: { type: 'zikir', ref: 'subhanallah', count: 33 },
};

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderOnDay = async (dayOfJanuary, element, overrides?) => {
  jest.useFakeTimers({ now: new Date(2027, 0, dayOfJanuary, 23, 59) });
  const services = renderWithServices(element, overrides);
  await advanceTime();
  await advanceTime();
  return services;
};

test("the tab shows today's kind, text, source, act and preparation", async () => {
  await renderOnDay(3, <ReflectScreen />);

  for (const text of ['VERSE', VERSE_TEXT, 'Surah Al-Anbiya, 21:107', /not reviewed/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText('Say 33 × “Salawat”')).toBeOnTheScreen();
});

test('the item changes at midnight, and the old one moves to the earlier days', async () => {
  await renderOnDay(2, <ReflectScreen />);

  await advanceTime(60_000);

  expect(screen.getByText(VERSE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('2 January · Parable')).toBeOnTheScreen();
});

test('"Do it" opens the reader at the first verse of a passage', async () => {
  await renderOnDay(1, <ReflectScreen />);

  pressButton('Do it');

  expect(screen.getByText('Read An-Nahl 16:90–91')).toBeOnTheScreen();
  expect(router.push).toHaveBeenLastCalledWith('/quran/surah/16?verse=90');
});

test('a passage can be marked done', async () => {
  await renderOnDay(1, <ReflectScreen />);

  pressButton('Mark done');

  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('an item is shared with its source', async () => {
  const { sharing } = await renderOnDay(3, <ReflectScreen />);

  pressButton('Share as text');

  expect(sharing.shareText.mock.lastCall[0].split('\n\n').slice(1)).toEqual([
    VERSE_TEXT,
    '— Surah Al-Anbiya, 21:107',
  ]);
});

test('a past day shows the item of the pack that it had', async () => {
  recordRecentDays([OLD_ITEM], '2027-01-02');

  await renderOnDay(3, <EarlierDayScreen date="2027-01-02" />);

  expect(screen.getByText('Text of an older pack')).toBeOnTheScreen();
  expect(screen.getByText('Say 33 × Subhanallah')).toBeOnTheScreen();
});

test('the target completes the act, and undoing that count reopens it', async () => {
  await renderOnDay(
    3,
    <>
      <TodayReflectionCard />
      <PersonalCounter params={{ duaId: 'salavat', target: 1, reflectionDate: '2027-01-03' }} />
    </>,
  );

  pressButton('Count. 0 of 1');
  expect(screen.getByText('Done')).toBeOnTheScreen();
  pressButton('Undo');

  expect(screen.queryByText('Done')).toBeNull();
});

test("the text on Home's card opens the tab", async () => {
  await renderOnDay(3, <TodayReflectionCard />);

  pressButton(VERSE_TEXT);

  expect(navigation.navigate).toHaveBeenLastCalledWith('(reflect)', {
    screen: 'reflect/index',
    pop: true,
  });
});

test("Home's card offers a retry when the pack cannot be read", async () => {
  const content = createFakeContentLibrary();
  jest.spyOn(content, 'loadPack').mockRejectedValueOnce(new Error('Read failed'));
  await renderOnDay(3, <TodayReflectionCard />, { content });

  pressButton('Try again');
  await advanceTime();

  expect(screen.getByText(VERSE_TEXT)).toBeOnTheScreen();
});
