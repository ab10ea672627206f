import { queryDatabase } from '@/dev/scripts/database';
import { createZikirRoom, getCountButton, tapCounter } from '@/test/e2e/support/counter';
import { expect, test } from '@/test/e2e/support/fixtures';

const createHatim = async (device) => {
  await device.getButton('Create').click();
  await device.page.getByLabel('Title').fill('Aile hatmi');
  await device.getButton('Create room').click();
  await expect(device.getText('Room created')).toBeVisible();
};

const queryServerDatabase = (text, values) =>
  queryDatabase(process.env.E2E_DATABASE_URL, text, values);

/** Every row of every table that belongs to the room. */
const readRoomRows = (roomId) =>
  Promise.all([
    queryServerDatabase('SELECT * FROM room WHERE id = $1', [roomId]),
    ...['member', 'task', 'zikir_share'].map((table) =>
      queryServerDatabase(`SELECT * FROM ${table} WHERE room_id = $1`, [roomId]),
    ),
  ]);

test('acceptance 2: a new hatim has a 6-character code and 30 free columns', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: '/rooms' });
  await createHatim(device);
  await expect(device.page.getByRole('img', { name: /^Room code/ })).toHaveText(
    /^[A-HJ-NP-Z2-9]{6}$/,
  );
  await expect(device.page.getByText('Only this phone can manage the room.')).toBeVisible();

  await device.getButton('Go to room').click();
  await expect(device.getButton(/^Part \d+, Free$/)).toHaveCount(30);
});

test('a refused form focuses its topmost invalid field', async ({ openDevice }) => {
  const device = await openDevice({ path: '/rooms/create' });
  await device.getText('Zikir').click();
  await device.getButton(/^Dua or zikir:/).click();
  await device.getButton('Write my own').click();
  await device.getButton('Create room').click();
  await expect(device.page.getByRole('textbox', { name: 'Dua text' })).toBeFocused();
});

test('Back from the code screen skips the form', async ({ openDevice }) => {
  const device = await openDevice();
  await createHatim(device);
  await device.getButton('Back').click();
  await expect(device.getButton(/Aile hatmi.*30 parts are free/)).toBeVisible();
});

test('the invite screen returns to its room, and the room to the list', async ({ openDevice }) => {
  const device = await openDevice({ path: '/rooms' });
  await createHatim(device);
  await device.getButton('Go to room').click();
  await device.getButton('Invite').click();
  await device.getButton('Go to room').click();
  await expect(device.getText('0 of 30 read')).toBeVisible();
  await device.getButton('Back').click();
  await expect(device.getButton(/Aile hatmi.*30 parts are free/)).toBeVisible();
});

test('"All rooms" on Home returns to the list that is already open', async ({ openDevice }) => {
  const device = await openDevice({ path: '/rooms' });
  await createHatim(device);
  await device.openTab('home');
  await device.getButton('All rooms').click();
  await expect(device.getButton(/Aile hatmi.*30 parts are free/)).toBeVisible();
  await expect(device.page.getByText('30 parts are free')).toHaveCount(1);
});

test('a room with a dua date reminds its creator, and a tap opens it', async ({ openDevice }) => {
  const device = await openDevice({
    path: '/rooms/create?duaId=tevhid',
    time: '2031-03-10T12:00:00+03:00',
  });
  await device.getButton(/^Dua date/).click();
  await device.getButton(/20 March/).click();
  await device.getButton('Create room').click();

  const readReminders = () =>
    device.page.evaluate(() => JSON.parse(localStorage['previewNotifications.dua'] ?? '[]'));
  await expect
    .poll(readReminders)
    .toMatchObject([{ triggerAt: Date.parse('2031-03-19T10:00:00+03:00') }]);

  await device.openTab('home');
  const [{ path }] = await readReminders();
  await device.page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('previewNotificationTap', { detail })),
    path,
  );
  await expect(device.getButton('Open counter')).toBeVisible();
});

test('acceptance 11: the database holds room records and no counter history', async ({
  openDevice,
}) => {
  const { roomId, deviceOptions } = await createZikirRoom(100);
  const device = await openDevice({ ...deviceOptions, path: `/counter?roomId=${roomId}` });
  const readCount = async () => (await readRoomRows(roomId))[3][0].count;
  await tapCounter(device, 3);
  await expect.poll(readCount).toBe(3);
  await tapCounter(device, 2);
  await expect.poll(readCount).toBe(5);
  const rowsBeforePersonalCounts = await readRoomRows(roomId);

  await device.page.goto('/counter');
  await tapCounter(device, 7);
  await expect(getCountButton(device)).toHaveAccessibleName(/^Count\. 7 /);
  await device.openTab('home');
  await expect(device.getButton(/Counted today.*12/)).toBeVisible();

  const tables = await queryServerDatabase(
    `SELECT tablename FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`,
  );
  expect(tables.map(({ tablename }) => tablename)).toEqual([
    'alembic_version',
    'member',
    'room',
    'task',
    'zikir_share',
  ]);
  const rows = await readRoomRows(roomId);
  expect(rows).toEqual(rowsBeforePersonalCounts);
  // Two counter sessions left one running total, and no row for either of them.
  expect(rows.map((tableRows) => tableRows.length)).toEqual([1, 1, 0, 1]);
});
