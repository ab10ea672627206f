import { expect, test } from '@/test/e2e/support/fixtures';
import { createRoom, joinRoom } from '@/test/e2e/support/rooms';
import {
  arrangeTasks,
  chooseMenuAction,
  createRange,
  getSheet,
  joinMembers,
  openRoom,
  pressInSheet,
  selectRoomTab,
} from '@/test/e2e/support/roomScreen';

const addPerson = async (device, name) => {
  await chooseMenuAction(device, 'Add a person without the app');
  await device.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressInSheet(device, 'Add a person', 'Add to the room');
  await expect(getSheet(device, 'Add a person')).toBeHidden();
};

const readSharedStatus = async (device) => {
  await chooseMenuAction(device, 'Share status');
  return device.page.evaluate(() => navigator.clipboard.readText());
};

test('a family runs its Ramadan hatim with a grandmother who has no phone', async ({
  openDevice,
}) => {
  const creator = await createRoom({ title: 'Ramazan hatmi' });
  const ayse = await openRoom(openDevice, creator, { time: '2027-02-08T09:00:00+03:00' });
  const mehmet = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));

  await chooseMenuAction(ayse, 'Edit room');
  await ayse.page.getByRole('textbox', { name: 'Dedication' }).fill('For our late grandfather');
  await ayse.getButton(/^Dua date/).click();
  await ayse.getButton('Next month').click();
  await ayse.getButton('Friday, 5 March').click();
  await pressInSheet(ayse, 'Edit room', 'Save');
  await expect(mehmet.getText('Dua on Fri 5 Mar')).toBeVisible();

  await selectRoomTab(mehmet, 'Parts');
  await mehmet.getButton('Part 30, Free').click();
  await expect(mehmet.getButton('Part 30, Being read, You')).toBeVisible();

  await addPerson(ayse, 'Babaanne');
  await chooseMenuAction(ayse, 'Split evenly');
  await expect(getSheet(ayse, 'Split evenly')).toContainText(
    'YouParts 1–10MehmetParts 11–20BabaanneParts 21–29',
  );
  await pressInSheet(ayse, 'Split evenly', 'Split');

  await ayse.getButton('Babaanne').click();
  await pressInSheet(ayse, 'Babaanne', /^Part 21/);
  await pressInSheet(ayse, 'Part 21', 'Mark done');
  await expect(mehmet.getButton('Part 21, Read, Babaanne')).toBeVisible();

  expect(await readSharedStatus(mehmet)).toContain(
    'Read\n21: Babaanne\n\nBeing read\n1–10: Ayşe\n11–20, 30: Mehmet\n22–29: Babaanne',
  );
});

test('a weekly Cevşen circle finishes and starts again, moved on by one', async ({
  openDevice,
}) => {
  const creator = await createRoom({ title: 'Haftalık Cevşen', type: 'cevsen' });
  const otherIndexes = [...createRange(1, 40), ...createRange(51, 100)];
  await arrangeTasks(await joinRoom(creator.code, 'Zeynep'), otherIndexes, otherIndexes);
  const mehmet = await openRoom(openDevice, await joinRoom(creator.code, 'Mehmet'));

  await selectRoomTab(mehmet, 'Sections');
  await mehmet.getButton('Select several').click();
  await mehmet.getButton('Section 41, Free').click();
  await mehmet.getButton('Section 50, Free').click();
  await mehmet.getButton('Take sections 41–50').click();
  await expect(mehmet.getButton(/^Section \d+, Being read, You$/)).toHaveCount(10);

  for (const index of createRange(41, 50)) await creator.write(`tasks/${index}/complete`);
  await expect(mehmet.getText('The Cevşen is complete')).toBeVisible();
  await expect(mehmet.getText('CLOSING PRAYER OF THE CEVŞEN')).toBeVisible();

  const ayse = await openRoom(openDevice, creator);
  await ayse.getButton('Start again').click();
  await ayse.page.getByRole('switch', { name: 'Move everyone on by one section' }).click();
  await pressInSheet(ayse, 'Start again', 'Start the new room');
  await expect(ayse.getText('0 of 100 read')).toBeVisible();

  await mehmet.getButton('Go to the new room').click();
  await expect(mehmet.getButton('Section 42, Being read, You')).toBeVisible();
  await expect(mehmet.getButton('Section 51, Being read, You')).toBeVisible();
  await expect(mehmet.getButton('Section 41, Being read, Zeynep')).toBeVisible();
});

test('200 people complete a tevhid of 70,000', async ({ openDevice }) => {
  const creator = await createRoom({
    title: 'Tevhid',
    type: 'zikir',
    zikirText: 'Lâ ilâhe illallah',
    target: 70_000,
  });
  const ayse = await openRoom(openDevice, creator);
  await addPerson(ayse, 'Babaanne');
  const members = await joinMembers(creator.code, 198);
  await expect(ayse.getText('200 people')).toBeVisible();
  await expect(ayse.getButton('You 0 / 350')).toBeVisible();

  for (const member of members) await member.write('zikir-deltas', { delta: 350 });
  await expect(ayse.getText('69,300')).toBeVisible();
  const zeynep = await openRoom(openDevice, members[0]);
  await expect(zeynep.getButton('You 350 / 350')).toBeVisible();

  await members[197].write('zikir-deltas', { delta: 350 });
  await expect(ayse.getText('69,650')).toBeVisible();
  await ayse.getButton('Babaanne 0 / 350').click();
  await ayse.page.getByRole('textbox', { name: 'Amount' }).fill('350');
  await pressInSheet(ayse, 'Babaanne', 'Add');
  await pressInSheet(ayse, 'Complete the room?', 'Complete');

  await expect(ayse.page.getByRole('dialog')).toHaveCount(0);
  await expect(zeynep.getText('The zikir is complete')).toBeVisible();
  await expect(zeynep.getButton('Open counter')).toBeDisabled();
});
