import { expect, test } from '@/test/e2e/support/fixtures';
import { createRoom } from '@/test/e2e/support/rooms';

const getCodeField = (device) => device.page.getByRole('textbox', { name: 'Room code' });
const getNicknameField = (device) => device.page.getByRole('textbox', { name: 'Nickname' });

const submitJoinForm = async (device, code, nickname) => {
  await getCodeField(device).fill(code);
  await getNicknameField(device).fill(nickname);
  await device.getButton('Join room').click();
};

/** The preview has no URL scheme, but a notification tap reaches the router as a link does. */
const openPathInRunningApp = (device, path) =>
  device.page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('previewNotificationTap', { detail })),
    path,
  );

test('acceptance 3: joining with the code and a nickname adds a row on both devices', async ({
  openDevice,
}) => {
  const { roomId, code, deviceOptions } = await createRoom();
  const creator = await openDevice({ ...deviceOptions, path: `/(tabs)/(rooms)/room/${roomId}` });
  await expect(creator.getButton('You')).toBeVisible();
  const member = await openDevice({ nickname: 'Mehmet', path: '/rooms' });
  await member.getButton('Join').click();
  await expect(getNicknameField(member)).toHaveValue('Mehmet');

  await submitJoinForm(member, code.toLowerCase(), 'Mehmet');

  // The assertion's timeout is below the 30 s refetch, so only the socket can deliver the row.
  await expect(creator.getButton('Mehmet')).toBeVisible();
  await expect(member.getButton('You')).toBeVisible();
  await expect(member.getButton('Ayşe')).toBeVisible();
});

test('acceptance 4: joining with the same nickname in different case shows "Nickname taken"', async ({
  openDevice,
}) => {
  const { code } = await createRoom({ nickname: 'İsmail' });
  const device = await openDevice({ path: '/rooms/join' });
  await submitJoinForm(device, code, 'iSMAİL');
  await expect(device.getText('Nickname taken in this room')).toBeVisible();

  await submitJoinForm(device, code, 'İsmail Amca');
  await expect(device.getText('0 of 30 read')).toBeVisible();
});

test('an unknown code and a closed room each get their error', async ({ openDevice }) => {
  const creator = await createRoom();
  await creator.write('close');
  const device = await openDevice({ path: '/rooms/join' });
  await submitJoinForm(device, 'ZZZ222', 'Mehmet');
  await expect(device.getText('Room not found')).toBeVisible();

  await submitJoinForm(device, creator.code, 'Mehmet');
  await expect(device.getText('Room closed')).toBeVisible();
});

test('a shared invitation can be pasted whole on another device', async ({ openDevice }) => {
  const { roomId, code, deviceOptions } = await createRoom({ title: 'RAMAZAN 2027 HATMİ' });
  const creator = await openDevice({ ...deviceOptions, path: `/room/${roomId}/invite` });
  await creator.getButton('Share').click();
  const message = await creator.page.evaluate(() => navigator.clipboard.readText());

  const member = await openDevice({ nickname: 'Mehmet', path: '/rooms/join' });
  await getCodeField(member).fill(message);
  await expect(getCodeField(member)).toHaveValue(code);
});

test('a link that starts the app opens Join above the room list', async ({ openDevice }) => {
  const device = await openDevice({ path: '/join/k7m4qx' });
  await expect(getCodeField(device)).toHaveValue('K7M4QX');
  await device.getButton('Back').click();
  await expect(device.getText('Worship together')).toBeVisible();
});

test('links open Join in a running app, under one tab bar', async ({ openDevice }) => {
  const device = await openDevice();
  await expect(device.getButton('Join')).toBeVisible();
  await openPathInRunningApp(device, '/join/K7M4QX');
  await expect(getCodeField(device)).toHaveValue('K7M4QX');
  await openPathInRunningApp(device, '/join/B2C3D4');
  await expect(getCodeField(device)).toHaveValue('B2C3D4');

  await expect(device.page.getByRole('tab', { name: 'Rooms', includeHidden: true })).toHaveCount(1);
  await device.getButton('Back').click();
  await expect(device.getText('Worship together')).toBeVisible();
});

test('a link from before onboarding survives a restart, and opens Join once', async ({
  openDevice,
}) => {
  const { code } = await createRoom();
  const device = await openDevice({ nickname: null, path: `/join/${code}` });
  await expect(device.getButton('Begin')).toBeVisible();
  await device.page.goto('/');

  await getNicknameField(device).fill('Mehmet');
  await device.getButton(device.t('prayer.city.title')).click();
  await device.page.getByRole('searchbox').fill('konya');
  await device
    .getButton(/^Konya/)
    .first()
    .click();
  await device.getButton('Begin').click();

  await expect(getCodeField(device)).toHaveValue(code);
  await device.getButton('Join room').click();
  await expect(device.getText('0 of 30 read')).toBeVisible();
  await device.page.goto('/');
  await expect(device.getText('You have nothing left to read or count')).toBeVisible();
});
