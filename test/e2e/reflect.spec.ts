import { tapCounter } from '@/test/e2e/support/counter';
import { expect, test } from '@/test/e2e/support/fixtures';

test('"Do it" opens the counter, whose target completes the act', async ({ openDevice }) => {
  const device = await openDevice({ path: '/reflect', time: '2027-01-03T09:00:00+03:00' });
  await device.getButton('Do it').click();

  await tapCounter(device, 33);
  await expect(device.getButton('Count. 33 of 33')).toBeVisible();
  await device.getButton('Back').click();

  await expect(device.getText('Done')).toBeVisible();
  await device.page.reload();
  await expect(device.getText('Done')).toBeVisible();
});

test('"Do it" on an earlier day opens the reader at its verse', async ({ openDevice }) => {
  const device = await openDevice({ path: '/reflect', time: '2027-01-03T09:00:00+03:00' });
  await device.getButton('See all').click();
  await device.getText('1 January · Verse').click();

  await device.getButton('Do it').click();

  await expect(device.page).toHaveURL(/\/quran\/surah\/16\?verse=90$/);
  await expect(device.getText(/^Indeed, Allah orders justice and good conduct/)).toBeInViewport();
});
