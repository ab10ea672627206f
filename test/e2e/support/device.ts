import type { Browser, BrowserContext, Locator, Page } from '@playwright/test';

import { SERVER_URL_STORAGE_KEY } from '@/dev/previewSettings';
import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@/lib/i18n/language';
import { createPrayerSettings } from '@/test/support/prayerSettings';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface DeviceOptions {
  /** The first screen. */
  path?: string;
  /** Null is a fresh install. */
  nickname?: string | null;
  /** Initial values of persisted stores, by store key. */
  stores?: Record<string, unknown>;
  /** Initial localStorage entries, which the stand-ins read. */
  localStorage?: Record<string, string>;
  /** The clock starts here and runs on. */
  time?: string;
  timezoneId?: string;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  phone?: keyof typeof PHONES;
  /** Runs before the first navigation, to route or record requests. */
  prepare?(context: BrowserContext): Promise<unknown> | void;
}

/** One phone: a browser context of its own, with its own storage and identity. */
export interface Device {
  page: Page;
  context: BrowserContext;
  /** Translates into the device's language. */
  t(key: string, values?: Record<string, unknown>): string;
  /** Screens below the top of a stack stay mounted, so these find only visible elements. */
  getButton(name: string | RegExp): Locator;
  getText(text: string | RegExp): Locator;
  openTab(tab: 'home' | 'adhan' | 'read' | 'rooms' | 'reflect'): Promise<void>;
  /** Airplane mode: requests fail and open sockets drop. */
  setOffline(isOffline: boolean): Promise<void>;
}

const createStorageEntries = ({
  nickname = 'Ayşe',
  stores,
  localStorage,
}: DeviceOptions): { name: string; value: string }[] => {
  const onboardedStores = nickname && {
    profile: { nickname, language: null, appearance: 'system' },
    prayerSettings: createPrayerSettings(),
  };
  const storeEntries = Object.entries({ ...onboardedStores, ...stores }).map(([key, value]) => [
    key,
    JSON.stringify({ version: 1, value }),
  ]);
  const entries: Record<string, string> = {
    [SERVER_URL_STORAGE_KEY]: process.env.E2E_SERVER_URL,
    ...Object.fromEntries(storeEntries),
    ...localStorage,
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
};

/** Chromium's offline emulation leaves open websockets connected, so they are routed here. */
const routeSockets = async (context: BrowserContext): Promise<Device['setOffline']> => {
  let isOffline = false;
  let openSockets: { close(): Promise<void> }[] = [];
  await context.routeWebSocket(/socket\.io/, async (socket) => {
    if (isOffline) await socket.close();
    else openSockets.push(socket, socket.connectToServer());
  });

  return async (nextIsOffline) => {
    isOffline = nextIsOffline;
    // Only the server becomes unreachable: on a phone the bundle and its assets are local.
    const serverPattern = `${process.env.E2E_SERVER_URL}/**`;
    if (!isOffline) return context.unroute(serverPattern);
    await context.route(serverPattern, (route) => route.abort('internetdisconnected'));
    await Promise.all(openSockets.map((socket) => socket.close()));
    openSockets = [];
  };
};

export const launchDevice = async (browser: Browser, options: DeviceOptions): Promise<Device> => {
  const { language = 'en', colorScheme = 'light', timezoneId = 'Europe/Istanbul' } = options;
  const { viewport, insets } = PHONES[options.phone ?? 'regular'];
  const origin = process.env.E2E_PREVIEW_URL ?? '';
  const context = await browser.newContext({
    baseURL: origin,
    viewport,
    colorScheme,
    timezoneId,
    locale: language === 'tr' ? 'tr-TR' : 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: createStorageEntries(options) }],
    },
  });
  const setOffline = await routeSockets(context);
  if (options.time) await context.clock.install({ time: options.time });
  await options.prepare?.(context);

  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(options.path ?? '/');

  const t = i18n.getFixedT(language) as Device['t'];
  return {
    page,
    context,
    t,
    setOffline,
    getButton: (name) => page.getByRole('button', { name, exact: true }).filter({ visible: true }),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    openTab: (tab) => page.getByRole('tab', { name: t(`common.tabs.${tab}`), exact: true }).click(),
  };
};
