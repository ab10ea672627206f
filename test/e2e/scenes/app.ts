import { createRoom } from '@/test/e2e/support/rooms';

const FRIDAY_AFTERNOON = '2027-01-15T13:42:00Z';

const openSettingsSheet = (titleKey) => async (openDevice) => {
  const device = await openDevice({ path: '/(tabs)/(home)/settings' });
  await device.getButton(new RegExp(`^${device.t(titleKey)}`)).click();
  await device.page.getByRole('dialog').waitFor();
  return device;
};

const openPath =
  (path, textKey, options = {}) =>
  async (openDevice) => {
    const device = await openDevice({ path, ...options });
    await device.getText(device.t(textKey)).first().waitFor();
    return device;
  };

export const scenes = {
  onboarding: openPath('/', 'onboarding.begin', { nickname: null }),

  'onboarding-errors': async (openDevice) => {
    const device = await openDevice({ nickname: null });
    await device.getButton(device.t('onboarding.begin')).click();
    await device.getText(device.t('onboarding.cityRequired')).waitFor();
    return device;
  },

  'onboarding-method': async (openDevice) => {
    const device = await openDevice({ nickname: null });
    await device.page.getByRole('textbox').fill('Ayşe');
    await device.getButton(device.t('prayer.city.title')).click();
    await device
      .getButton(/^İstanbul/)
      .first()
      .click();
    await device.getButton(device.t('onboarding.begin')).scrollIntoViewIfNeeded();
    return device;
  },

  'home-empty': openPath('/', 'home.countedToday', { time: '2027-01-15T07:10:00Z' }),

  'home-no-city': openPath('/', 'prayer.city.missingMessage', { stores: { prayerSettings: {} } }),

  home: async (openDevice) => {
    const reader = await createRoom();
    await reader.write('tasks/claim', { index: 7 });
    const counter = await createRoom(
      { title: 'Perşembe tevhidi', type: 'zikir', zikirText: 'Lâ ilâhe illallah', target: 350 },
      reader.participantId,
    );
    await counter.write('zikir-deltas', { delta: 216 });
    const device = await openDevice({
      ...reader.deviceOptions,
      time: FRIDAY_AFTERNOON,
      stores: {
        reading: {
          quran: { ref: null, bookmarks: [] },
          cevsen: { ref: null, bookmarks: [] },
          taskRefs: { [`${reader.roomId}/7`]: '6:9' },
        },
        history: {
          countsByDay: { '2027-01-15': 412 },
          totalsByZikir: { tevhid: 412 },
          completedTaskCounts: { hatim: 0, cevsen: 0 },
        },
      },
    });
    await device.getText(/Aile hatmi/).waitFor();
    await device.getText(/Perşembe tevhidi/).waitFor();
    return device;
  },

  settings: openPath('/(tabs)/(home)/settings', 'settings.reset.title'),
  'settings-nickname': openSettingsSheet('settings.nickname'),
  'settings-appearance': openSettingsSheet('settings.appearance'),
  'settings-reset': openSettingsSheet('settings.reset.title'),
  'settings-content': async (openDevice) => {
    const device = await openDevice({ path: '/(tabs)/(home)/settings/content' });
    await device
      .getText(/Tanzil/)
      .nth(2)
      .waitFor();
    return device;
  },
  'settings-about': openPath('/(tabs)/(home)/settings/about', 'settings.about.intro'),
  'not-found': openPath('/no/such/page', 'common.notFound.title'),
};
