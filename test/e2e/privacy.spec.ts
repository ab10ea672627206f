import { getCounterPath } from '@/lib/routes';
import { createZikirRoom, tapCounter } from '@/test/e2e/support/counter';
import { expect, test } from '@/test/e2e/support/fixtures';
import { joinRoom } from '@/test/e2e/support/rooms';

/** The headers that any HTTP client sends. */
const ORDINARY_HEADERS =
  /^(accept.*|cache-control|connection|host|if-none-match|origin|pragma|referer|sec-.*|user-agent)$/;

const completeOnboarding = async ({ page, getButton }) => {
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Ayşe');
  await getButton('Choose a city').click();
  await page.getByRole('searchbox').fill('koln');
  await getButton(/^Köln/).first().click();
  await getButton('Begin').click();
};

const visitAdhanFeatures = async ({ page, getButton, getText, openTab }) => {
  await openTab('adhan');
  await getButton(/^Reminders/).click();
  await page.getByRole('switch', { name: 'Maghrib', exact: true }).click();
  await getButton('Save').click();
  await getButton(/^Monthly timetable/).click();
  await getButton('Back').click();
  await getButton(/^Qibla/).click();
  await getText('from north').waitFor();
};

const visitReadFeatures = async (device) => {
  const { page, getButton, getText, openTab } = device;
  await openTab('read');
  await getButton('Search the Qur’an').click();
  await page.getByRole('searchbox').fill('2:255');
  await getButton(/Al-Baqarah 255/)
    .first()
    .click();
  await getButton('Add bookmark: Al-Baqarah 255').click();
  await page.goto('/cevsen/1');
  await getText('Yâ Rahmân').waitFor();
  await page.goto('/dua/salavat');
  await getButton('Count').click();
  await tapCounter(device, 5);
};

const visitRemainingFeatures = async ({ getButton, getText, openTab }) => {
  await openTab('rooms');
  await getButton('Join').first().waitFor();
  await openTab('reflect');
  await getButton('Share as text').click();
  await getButton('Do it').click();
  await openTab('home');
  await getButton(/^Counted today\s*5$/).click();
  await getButton('Back').click();
  await getButton('Settings').click();
  await getButton(/^Content and sources/).click();
  await getText('Cities').waitFor();
};

test('a solo user sends only anonymous content requests to our own server', async ({
  openDevice,
}) => {
  const requests = [];
  const socketUrls = [];
  const device = await openDevice({
    nickname: null,
    prepare: async (context) => {
      // On a phone the preview's own files are inside the app.
      context.on('request', (request) => {
        if (!request.url().startsWith(process.env.E2E_PREVIEW_URL)) requests.push(request);
      });
      await context.routeWebSocket(/./, (socket) => socketUrls.push(socket.url()));
    },
  });

  await completeOnboarding(device);
  await visitAdhanFeatures(device);
  await visitReadFeatures(device);
  await visitRemainingFeatures(device);

  const requestLines = requests.map((request) => `${request.method()} ${request.url()}`);
  const headerNames = requests.flatMap((request) => Object.keys(request.headers()));
  expect([...new Set(requestLines)]).toEqual([
    `GET ${process.env.E2E_SERVER_URL}/content/manifest`,
  ]);
  expect(headerNames.filter((name) => !ORDINARY_HEADERS.test(name))).toEqual([]);
  expect(socketUrls).toEqual([]);
});

test('after a reset the creator keeps their powers, and unsent counts arrive', async ({
  openDevice,
}) => {
  const creator = await createZikirRoom(100);
  const member = await joinRoom(creator.code, 'Mehmet');
  const path = getCounterPath({ roomId: creator.roomId });
  const memberDevice = await openDevice({ ...member.deviceOptions, path });
  const device = await openDevice({ ...creator.deviceOptions, path });
  await device.getButton('Count. 0 of 50').waitFor();
  await device.setOffline(true);
  await tapCounter(device, 10);

  await device.openTab('home');
  await device.getButton('Settings').click();
  await device.getButton('Reset local data').click();
  await device.getButton('Reset').click();
  await device.getText('Local data was reset.').waitFor();
  await device.setOffline(false);
  await device.page.goto('/');

  await expect(device.getButton(/^Counted today\s*0$/)).toBeVisible();
  await expect(memberDevice.getText(/Room: 10 of 100$/)).toBeVisible();
  await device.openTab('rooms');
  await device
    .getButton(/Perşembe tevhidi/)
    .last()
    .click();
  await device.getButton('Room menu').click();
  await device.getButton(/^Close room/).click();
  await device.page
    .getByRole('dialog', { name: /^Close/ })
    .getByRole('button', { name: 'Close room' })
    .click();
  await expect(memberDevice.getText('This room is closed.')).toBeVisible();
});
