import { expect, test } from '@/test/e2e/support/fixtures';
import { createRoom, joinRoom } from '@/test/e2e/support/rooms';
import { arrangeTasks, openRoom } from '@/test/e2e/support/roomScreen';

const CEVSEN_ROOM = { type: 'cevsen', title: 'Haftalık Cevşen' };

test('acceptance 5: a Cevşen section is taken, marked done in the reader, and progress reads 1%', async ({
  openDevice,
}) => {
  const creator = await createRoom(CEVSEN_ROOM);
  const device = await openRoom(openDevice, creator);

  await device.getButton(/^Take a task/).click();
  await expect(device.getButton('Section 1, Being read, You')).toBeVisible();
  await device.getButton('Open').click();
  await expect(device.getText('Haftalık Cevşen · your share')).toBeVisible();
  await expect(device.getText('Yâ Allâh')).toBeVisible();
  await device.getButton('Mark done').click();

  await expect(device.getButton('Section 1, Read, You')).toBeVisible();
  await expect(device.getText('1%')).toBeVisible();
  const otherDevice = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));
  await expect(otherDevice.getText('1%')).toBeVisible();
});

test('"Mark done" goes on to the next section of the member, offline too', async ({
  openDevice,
}) => {
  const member = await createRoom(CEVSEN_ROOM);
  await arrangeTasks(member, [1, 2]);
  const device = await openRoom(openDevice, member);
  await device.setOffline(true);

  await device.getButton('Open').click();
  await expect(device.getText('Yâ Allâh')).toBeVisible();
  await device.getButton('Mark done').click();
  await expect(device.getText("Yâ seyyide's-sâdât")).toBeInViewport();
  await device.getButton('Mark done').click();

  await expect(device.getText('2%')).toBeVisible();
});

test('the Read tab offers the section that was read last', async ({ openDevice }) => {
  const device = await openDevice({ path: '/read' });
  await device.getText('Cevşen').click();
  await device.getButton('Section 1').click();
  await device.getButton('Next: Section 2').click();
  await expect(device.getText("Yâ seyyide's-sâdât")).toBeInViewport();

  await device.page.goto('/read');
  await device.getText('Section 2').click();

  await expect(device.getText("Yâ seyyide's-sâdât")).toBeInViewport();
});
