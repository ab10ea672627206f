import { expect, test } from '@/test/e2e/support/fixtures';

test('a group dua starts a room with its customary target', async ({ openDevice }) => {
  const device = await openDevice({ path: '/read/duas' });
  await device.getText('Group zikirs').click();
  await device.getText('Salat al-Tafrijiyya').click();

  await device.getButton('Start a room').click();

  await expect(device.page.getByRole('textbox', { name: /target/i })).toHaveValue(/^4,?444$/);
});
