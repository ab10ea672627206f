import { expect, test } from '@/test/e2e/support/fixtures';

test('acceptance 1: onboarding leads to an empty Home with the next prayer', async ({
  openDevice,
}) => {
  const { page, getButton, getText } = await openDevice({
    nickname: null,
    time: '2027-01-15T13:42:00Z',
  });

  await page.getByRole('textbox', { name: 'Nickname' }).fill('Ayşe');
  await getButton('Choose a city').click();
  await page.getByRole('searchbox').fill('ISTANBUL');
  await getButton(/^İstanbul/)
    .first()
    .click();
  await getButton('Begin').click();

  await expect(getText('No active rooms — create or join one.')).toBeVisible();
  await expect(getText('Maghrib')).toBeVisible();
  await expect(getText('18:00 · İstanbul')).toBeVisible();
});

test('Back from a shared screen returns to the tab that opened it', async ({ openDevice }) => {
  const { page, getButton, openTab } = await openDevice();
  await openTab('reflect');

  await getButton('Settings').click();
  await getButton('Back').click();

  await expect(page.getByRole('heading', { name: 'Reflect', exact: true })).toBeVisible();
});

test('the chosen language replaces the device’s and survives a restart', async ({ openDevice }) => {
  const { page, getButton, getText } = await openDevice();
  await getButton('Settings').click();
  await getButton(/^Content language/).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(getText('Ayarlar')).toBeVisible();

  await page.goto('/');

  await expect(getText('Bugünkü zikir')).toBeVisible();
});

test('a tapped reminder opens its screen and closes the open sheet', async ({ openDevice }) => {
  const { page, getButton } = await openDevice();
  await getButton('Settings').click();
  await getButton(/^Appearance/).click();
  await page.getByRole('dialog').waitFor();

  await page.evaluate(() =>
    dispatchEvent(new CustomEvent('previewNotificationTap', { detail: '/adhan' })),
  );

  await expect(page.getByRole('heading', { name: 'Adhan', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a corrupt store is set aside and the app opens', async ({ openDevice }) => {
  const { page, getButton } = await openDevice({ localStorage: { history: '{"version":1,"val' } });

  await expect(getButton(/^Counted today\s*0$/)).toBeVisible();
  expect(await page.evaluate(() => localStorage['history.corrupt'])).toBe('{"version":1,"val');
});

test('a crashed screen offers a way back to Home', async ({ openDevice }) => {
  const { getButton, getText } = await openDevice({
    prepare: (context) => context.route(/cevsen.*\.pack/, (route) => route.fulfill({ json: {} })),
  });
  await getButton('Settings').click();
  await getButton(/^Content and sources/).click();
  await expect(getText('This screen stopped working')).toBeVisible();

  await getButton('Go to Home').click();

  await expect(getText('Counted today')).toBeVisible();
});
