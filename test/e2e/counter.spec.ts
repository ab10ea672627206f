import { getCounterPath, getRoomPath } from '@/lib/routes';
import { createZikirRoom, tapCounter } from '@/test/e2e/support/counter';
import { expect, test } from '@/test/e2e/support/fixtures';
import { joinRoom } from '@/test/e2e/support/rooms';

const openRoomCounter = (openDevice, member) =>
  openDevice({ ...member.deviceOptions, path: getCounterPath({ roomId: member.roomId }) });

test('acceptance 7: 10 counts made offline raise the total by exactly 10', async ({
  openDevice,
}) => {
  const creator = await createZikirRoom(100);
  const member = await joinRoom(creator.code, 'Mehmet');
  await creator.write('zikir-deltas', { delta: 5 });
  const creatorDevice = await openRoomCounter(openDevice, creator);
  const device = await openDevice({ ...member.deviceOptions, path: getRoomPath(member.roomId) });
  await device.getButton('Open counter').click();
  await device.setOffline(true);

  await tapCounter(device, 10);
  await device.page.reload();
  await expect(device.getText('Offline — changes will sync')).toBeVisible();
  await expect(device.getButton('Count. 10 of 50')).toBeVisible();
  await expect(creatorDevice.getText('This sitting: 0 · Room: 5 of 100')).toBeVisible();
  await device.setOffline(false);

  await expect(creatorDevice.getText('This sitting: 0 · Room: 15 of 100')).toBeVisible({
    timeout: 45_000,
  });
  await expect(device.getText('Offline — changes will sync')).toBeHidden();
  await expect(device.getText('This sitting: 10 · Room: 15 of 100')).toBeVisible();
});

test('200 rapid taps reach the server in a few requests', async ({ openDevice }) => {
  const creator = await createZikirRoom(1000);
  const device = await openRoomCounter(openDevice, creator);
  const deltas = [];
  device.page.on('response', async (response) => {
    const request = response.request();
    if (request.method() !== 'POST' || !request.url().endsWith('/zikir-deltas')) return;
    deltas.push((await response.json()).appliedDelta);
  });

  await tapCounter(device, 200);

  await expect(device.getButton('Count. 200 of 1,000')).toBeVisible();
  await expect.poll(() => deltas.reduce((total, delta) => total + delta, 0)).toBe(200);
  expect(deltas.length).toBeLessThanOrEqual(20);
});

test('a personal count survives a reload, with its undo and its history', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: '/read/duas' });
  await device.page.getByRole('searchbox', { name: 'Search duas' }).fill('salavat');
  await device.getText('Salawat').click();
  await device.getButton('Count').click();
  await tapCounter(device, 12);

  await device.page.reload();
  await expect(device.getButton('Count. 12 of 100')).toBeVisible();
  await device.getButton('Undo').click();
  await device.getButton('Counter options').click();
  await device.getText('Your history').click();

  await expect(device.page.getByRole('img', { name: /: 11$/ })).toBeVisible();
});

test('an added amount and a chosen dua apply through their sheets', async ({ openDevice }) => {
  const device = await openDevice({ path: getCounterPath(), phone: 'small' });
  await device.getButton('Counter options').click();
  await device.getText('Dua or zikir').click();
  await device.page.getByRole('searchbox', { name: 'Search duas' }).fill('tevhid');
  await device.getText('La ilaha illallah').click();

  await device.getButton('Add amount').click();
  await device.page.getByRole('textbox', { name: 'Amount' }).fill('1.000');
  await device.getButton('Add').click();

  await expect(device.getButton('Count. 1,000 of 100')).toBeVisible();
});
