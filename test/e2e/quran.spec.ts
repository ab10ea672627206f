import { expect, test } from '@/test/e2e/support/fixtures';
import {
  expectVerseAtTop,
  getVerse,
  LAYOUT_DURATION_MS,
  measureTopDistance,
  searchQuran,
} from '@/test/e2e/support/reader';
import { createRoom } from '@/test/e2e/support/rooms';
import { openRoom } from '@/test/e2e/support/roomScreen';

/** In flowing text a verse is placed by estimate, to within two lines. */
const MAX_FLOWING_TOP_DISTANCE = 120;

const readSavedRef = (device) =>
  device.page.evaluate(() => JSON.parse(localStorage.getItem('reading')).value.quran.ref);

const scrollBy = async (device, distance) => {
  await device.page.mouse.move(150, 350);
  await device.page.mouse.wheel(0, distance);
  await device.page.waitForTimeout(LAYOUT_DURATION_MS);
};

const scrollToEnd = (device, lastElement) =>
  expect(async () => {
    await scrollBy(device, 50_000);
    await expect(lastElement).toBeInViewport({ timeout: 100 });
  }).toPass();

test('a jump to 2:282 lands on it, with few verses rendered', async ({ openDevice }) => {
  const device = await openDevice({ path: '/read' });

  await searchQuran(device, '2:282');
  await device.getText('Al-Baqarah 282').click();

  await expectVerseAtTop(device, '2:282');
  await expect(device.getText('Part 3 · page 47')).toBeVisible();
  expect(await device.page.getByTestId(/^verse-/).count()).toBeLessThan(20);
});

test('a jump near the end of a surah shows the whole verse and keeps it as the position', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: '/quran/surah/96?verse=18' });
  await getVerse(device, '96:18').waitFor();

  await expect(device.getButton('Next: Al-Qadr')).toBeInViewport();
  await device.page.waitForTimeout(LAYOUT_DURATION_MS);
  await expect(getVerse(device, '96:18')).toBeInViewport({ ratio: 1 });
  expect(await readSavedRef(device)).toBe('96:18');
});

test('reopening the app returns to the same verse', async ({ openDevice }) => {
  const device = await openDevice({ path: '/quran/surah/2?verse=100' });
  await expectVerseAtTop(device, '2:100');
  await scrollBy(device, 1000);
  await expect.poll(() => readSavedRef(device)).toBe('2:102');

  await device.page.goto('/read');
  await device.getButton('Continue reading: Al-Baqarah 102').click();

  await expectVerseAtTop(device, '2:102');
});

test('a larger text size keeps the verse in position', async ({ openDevice }) => {
  const device = await openDevice({ path: '/quran/surah/2?verse=255' });
  await expectVerseAtTop(device, '2:255');

  await device.getButton('Reading options').click();
  await device.getButton('Increase: Text size').click();
  await device.getButton('Increase: Text size').click();

  await expectVerseAtTop(device, '2:255');
});

test('the Arabic-only view opens at a verse far down its page', async ({ openDevice }) => {
  const readerPreferences = { textSizePercent: 150, showsTranslation: true, quranLayout: 'pages' };
  const device = await openDevice({
    path: '/quran/surah/2?verse=176',
    stores: { readerPreferences },
  });
  await getVerse(device, '2:176').waitFor();
  await device.page.waitForTimeout(LAYOUT_DURATION_MS);

  expect(await measureTopDistance(getVerse(device, '2:176'))).toBeLessThan(250);
  expect(await readSavedRef(device)).toBe('2:176');
});

for (const [surah, verse] of [
  [2, 282],
  [2, 285],
  [3, 195],
  [26, 200],
]) {
  test(`the Arabic-only view lands on ${surah}:${verse}`, async ({ openDevice }) => {
    const readerPreferences = {
      textSizePercent: 100,
      showsTranslation: true,
      quranLayout: 'pages',
    };
    const device = await openDevice({
      path: `/quran/surah/${surah}?verse=${verse}`,
      stores: { readerPreferences },
    });

    await expectVerseAtTop(device, `${surah}:${verse}`, MAX_FLOWING_TOP_DISTANCE);
  });
}

test('"yasin" finds Yâsîn, which leads on to the next surah', async ({ openDevice }) => {
  const device = await openDevice({ path: '/read', language: 'tr' });

  await searchQuran(device, 'yasin');
  await device.getButton(/^36 Yâsîn/).click();
  await expect(getVerse(device, '36:1')).toBeInViewport();
  await scrollToEnd(device, device.getButton('Sonraki: Sâffât'));
  await device.getButton('Sonraki: Sâffât').click();

  await expect(getVerse(device, '37:1')).toBeInViewport();
});

test('words of the translation lead to their verse', async ({ openDevice }) => {
  const device = await openDevice({ path: '/read', language: 'tr' });

  await searchQuran(device, 'SUPHESIZ adaleti');
  await device.getText('Nahl 90').click();

  await expectVerseAtTop(device, '16:90');
});

test('a hatim part is taken, read from its first verse to its last and marked done', async ({
  openDevice,
}) => {
  const device = await openRoom(openDevice, await createRoom());

  await device.getButton(/^Take a task/).click();
  await expect(device.getButton('Part 1, Being read, You')).toBeVisible();
  await device.getButton('Open').click();
  await expect(getVerse(device, '1:1')).toBeInViewport();
  await scrollToEnd(device, device.getText('Part 1 ends here'));
  await expect(getVerse(device, '2:141')).toBeVisible();
  await expect(getVerse(device, '2:142')).toHaveCount(0);
  await device.getButton('Mark done').click();

  await expect(device.getButton('Part 1, Read, You')).toBeVisible();
  await expect(device.getText('3%')).toBeVisible();
});
