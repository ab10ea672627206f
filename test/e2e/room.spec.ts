import { expect, test } from '@/test/e2e/support/fixtures';
import { createRoom, joinRoom } from '@/test/e2e/support/rooms';
import {
  arrangeTasks,
  chooseMenuAction,
  createRange,
  disconnectDevice,
  joinMembers,
  openRoom,
  pressInSheet,
  selectRoomTab,
} from '@/test/e2e/support/roomScreen';

const OFFLINE_STRIP = 'Offline — changes will sync';

/** The retry backoff decides when a device notices that the server is back. */
const reconnectDevice = async (device) => {
  await device.setOffline(false);
  await expect(device.getText(OFFLINE_STRIP)).toBeHidden({ timeout: 45_000 });
};

test('acceptance 6: a zikir target of 100 gives 3 members shares of 34, 33 and 33', async ({
  openDevice,
}) => {
  const creator = await createRoom({ type: 'zikir', zikirText: 'Estağfirullah', target: 100 });
  const member = await joinRoom(creator.code, 'Mehmet');
  const creatorDevice = await openRoom(openDevice, creator);
  await joinRoom(creator.code, 'Zeynep');
  const memberDevice = await openRoom(openDevice, member);

  await expect(creatorDevice.getButton(/ 0 \/ \d+$/)).toHaveText([
    'You0 / 34',
    'Mehmet0 / 33',
    'Zeynep0 / 33',
  ]);
  await expect(memberDevice.getButton(/ 0 \/ \d+$/)).toHaveText([
    'You0 / 33',
    'Ayşe0 / 34',
    'Zeynep0 / 33',
  ]);
});

test('acceptance 8: after the last task is marked done, the room shows completed and its actions are disabled', async ({
  openDevice,
}) => {
  const member = await joinRoom((await createRoom()).code, 'Mehmet');
  await arrangeTasks(member, createRange(1, 30), createRange(1, 29));
  const device = await openRoom(openDevice, member);

  await device.getButton('Mark done').click();
  await pressInSheet(device, 'Complete the room?', 'Complete');

  await expect(device.getText('The hatim is complete')).toBeVisible();
  await expect(device.getButton('Take a task')).toBeDisabled();
  await expect(device.getButton('Invite')).toBeDisabled();
  await selectRoomTab(device, 'Parts');
  await device.getButton('Part 30, Read, You').click();
  await expect(device.getButton('Undo “done”')).toBeDisabled();
});

test('taking tasks on the board leaves the tiles where they are', async ({ openDevice }) => {
  const device = await openRoom(openDevice, await createRoom());
  await selectRoomTab(device, 'Parts');
  const getTileBox = () => device.getButton('Part 3, Free').boundingBox();
  const initialBox = await getTileBox();

  for (const index of [1, 2]) {
    await device.getButton(`Part ${index}, Free`).click();
    await expect(device.getButton(`Part ${index}, Being read, You`)).toBeVisible();
    expect(await getTileBox()).toEqual(initialBox);
  }
});

test('two devices complete a hatim together, one of them partly offline', async ({
  openDevice,
}) => {
  const creator = await createRoom({ note: 'For our late grandfather' });
  await arrangeTasks(creator, createRange(4, 30), createRange(4, 30));
  const ayse = await openRoom(openDevice, creator);
  const mehmet = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));

  await ayse.getButton('Take a task · part 1').click();
  await expect(mehmet.getButton('Part 1, Being read, Ayşe')).toBeVisible();
  await mehmet.getButton('Take a task · part 2').click();
  await expect(ayse.getButton('Part 2, Being read, Mehmet')).toBeVisible();

  await disconnectDevice(mehmet, creator.code);
  await mehmet.getButton('Mark done').click();
  await mehmet.getButton('Take a task · part 3').click();
  await mehmet.getButton('Mark done').click();
  await expect(mehmet.getButton('Part 3, Read, You, Waiting to sync')).toBeVisible();
  await expect(ayse.getText('27 of 30 read')).toBeVisible();

  await reconnectDevice(mehmet);
  await expect(ayse.getText('29 of 30 read')).toBeVisible();
  await ayse.getButton('Mark done').click();
  await pressInSheet(ayse, 'Complete the room?', 'Complete');

  await expect(ayse.getText('The hatim is complete')).toBeVisible();
  await expect(mehmet.getText('The hatim is complete')).toBeVisible();
  await expect(mehmet.getText('For our late grandfather')).toBeVisible();
  await expect(mehmet.getText(/^Rabbenâ tekabbel minnâ/)).toBeVisible();
});

test('a claim lost while offline shows a toast and reverts', async ({ openDevice }) => {
  const creator = await createRoom();
  const device = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));
  await disconnectDevice(device, creator.code);
  await device.getButton('Take a task · part 1').click();
  await expect(device.getButton('Part 1, Being read, You, Waiting to sync')).toBeVisible();
  await creator.write('tasks/claim');

  await device.setOffline(false);

  await expect(device.getText(/Part 1 could not be taken/)).toBeVisible({ timeout: 45_000 });
  await expect(device.getButton('Part 1, Being read, Ayşe')).toBeVisible();
  await expect(device.getText('No task yet')).toBeVisible();
});

test('writes queued offline survive a reload and reach the other device', async ({
  openDevice,
}) => {
  const creator = await createRoom();
  const mehmet = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));
  await disconnectDevice(mehmet, creator.code);
  await mehmet.getButton('Take a task · part 1').click();
  await mehmet.getButton('Mark done').click();
  await expect(mehmet.getButton('Part 1, Read, You, Waiting to sync')).toBeVisible();

  await mehmet.page.reload();

  await expect(mehmet.getButton('Part 1, Read, You, Waiting to sync')).toBeVisible();
  await expect(mehmet.getText(OFFLINE_STRIP)).toBeVisible();
  await reconnectDevice(mehmet);
  const ayse = await openRoom(openDevice, creator);
  await expect(ayse.getButton('Part 1, Read, Mehmet')).toBeVisible();
});

test('with 200 members, names and numbers stay pinned while the cells scroll', async ({
  openDevice,
}) => {
  const creator = await createRoom({ type: 'cevsen' });
  const members = await joinMembers(creator.code, 199);
  await arrangeTasks(members[198], [100]);
  const device = await openRoom(openDevice, creator);
  await device.getButton('Zeynep A.').waitFor();
  await expect(device.getButton('Meryem J.')).toHaveCount(0);

  await device.page.mouse.move(250, 600);
  await device.page.mouse.wheel(0, 20_000);
  await device.getButton('Section 100, Being read, Meryem J.').scrollIntoViewIfNeeded();

  await expect(device.getButton('Meryem J.')).toBeInViewport();
  await expect(device.getButton('Section 100')).toBeInViewport();
  await expect(device.getButton('Section 1, Free')).not.toBeInViewport();
});

test('deleting a room returns its creator to the list, and closes the sheet that a member has open', async ({
  openDevice,
}) => {
  const creator = await createRoom();
  const mehmet = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));
  await mehmet.getButton('Part 2, Free').click();
  const ayse = await openDevice({ ...creator.deviceOptions, path: '/rooms' });
  await ayse.getButton(/Aile hatmi/).click();

  await chooseMenuAction(ayse, 'Delete room');
  await pressInSheet(ayse, 'Delete this room?', 'Delete room');

  await expect(ayse.getButton('Create')).toBeVisible();
  await expect(ayse.page.getByRole('dialog')).toHaveCount(0);
  await expect(mehmet.getText('Room not found')).toBeVisible();
  await expect(mehmet.page.getByRole('dialog')).toHaveCount(0);
  await mehmet.getButton('Go to Rooms').click();
  await expect(mehmet.getButton('Join')).toBeVisible();
});
