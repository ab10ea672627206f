import { expect, type Locator } from '@playwright/test';

import type { Device } from '@/test/e2e/support/device';

/** A page marker may stand between the top of the list and the verse. */
const MAX_TOP_DISTANCE = 40;
/** The list measures more items after its first paint, which must not move the verse. */
export const LAYOUT_DURATION_MS = 1000;

export const getVerse = (device: Device, ref: string): Locator =>
  device.page.getByTestId(`verse-${ref}`).filter({ visible: true });

/** The distance in pixels between the start of the verse and the top of its list. */
export const measureTopDistance = (verse: Locator): Promise<number> =>
  verse.evaluate((element) => {
    let list: Element = element;
    while (list.parentElement && getComputedStyle(list).overflowY !== 'auto')
      list = list.parentElement;
    return Math.abs(element.getBoundingClientRect().top - list.getBoundingClientRect().top);
  });

export const expectVerseAtTop = async (
  device: Device,
  ref: string,
  maxDistance = MAX_TOP_DISTANCE,
): Promise<void> => {
  const verse = getVerse(device, ref);
  await verse.waitFor();
  await device.page.waitForTimeout(LAYOUT_DURATION_MS);
  await expect
    .poll(() => measureTopDistance(verse), `Verse ${ref} is at the top of the list`)
    .toBeLessThan(maxDistance);
};

export const searchQuran = async (device: Device, query: string): Promise<void> => {
  await device.getButton(device.t('quran.search.title')).click();
  await device.page.getByRole('searchbox').fill(query);
};
